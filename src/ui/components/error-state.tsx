import type { ReactElement } from 'react';

import { ErrorIllustration } from '@/ui/illustrations/error-illustration';

import { EmptyState } from './empty-state';

interface Props {
  /** What failed, such as "Your results could not be loaded". */
  title: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  title,
  message = 'Your data is safe on this phone.',
  onRetry,
}: Props): ReactElement {
  return (
    <EmptyState
      illustration={<ErrorIllustration />}
      title={title}
      message={message}
      action={{ label: 'Retry', icon: 'retry', onPress: onRetry }}
    />
  );
}
