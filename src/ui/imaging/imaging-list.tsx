import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import type { ImagingExam } from '@/models/imaging-exam';
import type { WithAttachments } from '@/models/record-views';
import { EmptyState } from '@/ui/components/empty-state';
import { SCREEN_CONTENT_STYLE } from '@/ui/components/screen-body';
import { ImagingIllustration } from '@/ui/illustrations/imaging-illustration';

import { ImagingCard } from './imaging-card';

interface Props {
  exams: readonly WithAttachments<ImagingExam>[];
  onAdd: () => void;
  onEndReached: () => void;
  onOpen: (id: string) => void;
}

export function ImagingList({ exams, onAdd, onEndReached, onOpen }: Props): ReactElement {
  return (
    <FlatList
      data={exams}
      initialNumToRender={4}
      windowSize={5}
      onEndReached={onEndReached}
      contentContainerStyle={SCREEN_CONTENT_STYLE}
      renderItem={({ item }) => <ImagingCard exam={item} onPress={() => onOpen(item.id)} />}
      ListEmptyComponent={
        <EmptyState
          illustration={<ImagingIllustration />}
          title="No imaging yet"
          message="File each ultrasound, FibroScan, CT or MRI with its findings and a photo of the report."
          action={{ label: 'Add your first examination', icon: 'add', onPress: onAdd }}
        />
      }
    />
  );
}
