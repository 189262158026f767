import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { goBack } from '@/hooks/navigation';
import type { Editor } from '@/hooks/use-editor';
import { EmptyState } from '@/ui/components/empty-state';
import { QueryView } from '@/ui/components/query-view';
import { StackScreen } from '@/ui/components/stack-screen';
import { ErrorIllustration } from '@/ui/illustrations/error-illustration';

interface Props<Data> {
  title: string;
  query: UseQueryResult<Data | null | undefined>;
  /** After it has deleted the record, the screen stays blank while it closes. */
  editor?: Editor;
  /** Renders the whole screen. */
  children: (data: Data) => ReactNode;
}

/** Renders a record's screen, or a screen with its loading, error or not-found state. */
export function RecordQueryView<Data>({ title, query, editor, children }: Props<Data>): ReactNode {
  if (query.data) return children(query.data);
  return (
    <StackScreen title={title}>
      <QueryView query={query} errorTitle="This record could not be loaded">
        {() => !editor?.isCommitted() && <MissingRecordState />}
      </QueryView>
    </StackScreen>
  );
}

function MissingRecordState(): ReactNode {
  return (
    <EmptyState
      illustration={<ErrorIllustration />}
      title="Record not found"
      message="It may have been deleted. Your other records are unchanged."
      action={{ label: 'Go back', onPress: goBack }}
    />
  );
}
