import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/ui/components/app-text';
import { Card } from '@/ui/components/card';

interface Props {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function PanelCard({ title, hint, children }: Props): ReactElement {
  return (
    <Card>
      <View>
        <AppText role="heading" variant="headline">
          {title}
        </AppText>
        {hint ? (
          <AppText variant="caption" color="textMuted">
            {hint}
          </AppText>
        ) : null}
      </View>
      {children}
    </Card>
  );
}
