import type { ReactElement } from 'react';

import { AppText } from '@/ui/components/app-text';
import { Card } from '@/ui/components/card';
import { SectionHeading } from '@/ui/components/section-heading';

export function TextSection({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <>
      <SectionHeading title={title} />
      <Card>
        <AppText selectable>{text}</AppText>
      </Card>
    </>
  );
}
