import type { ReactNode } from 'react';

import { useFormatter } from '@/hooks/use-session';
import { Banner } from '@/ui/components/banner';

/** Renders nothing if `count` is 0. */
export function MissingAttachmentBanner({ count }: { count: number }): ReactNode {
  const { formatCount } = useFormatter();
  if (count === 0) return null;
  const subject = formatCount(count, 'document has', 'documents have');
  return (
    <Banner
      icon="warning"
      message={`${subject} no file in this back-up, because none was on the phone. Everything else is included.`}
    />
  );
}
