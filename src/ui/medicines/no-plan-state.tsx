import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { EmptyState } from '@/ui/components/empty-state';
import { SproutIllustration } from '@/ui/illustrations/sprout-illustration';

export function NoPlanState({ children }: { children?: ReactNode }): ReactElement {
  return (
    <EmptyState
      illustration={<SproutIllustration />}
      title="No medication plan yet"
      message={'Add a medicine and its times.\nEach day’s doses will appear on Today.'}
      action={{ label: 'Add medicine', icon: 'add', onPress: () => router.push('/medicine/new') }}
    >
      {children}
    </EmptyState>
  );
}
