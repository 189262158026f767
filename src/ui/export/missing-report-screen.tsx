import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/ui/components/empty-state';
import { StackScreen } from '@/ui/components/stack-screen';
import { ErrorIllustration } from '@/ui/illustrations/error-illustration';

export function MissingReportScreen(): ReactElement {
  return (
    <StackScreen title="Preview">
      <EmptyState
        illustration={<ErrorIllustration />}
        title="This PDF is no longer here"
        message="Jadewell keeps a PDF only for a short time. Your records are safe."
        action={{
          label: 'Make a new PDF',
          icon: 'document',
          onPress: () => router.dismissTo('/export'),
        }}
      />
    </StackScreen>
  );
}
