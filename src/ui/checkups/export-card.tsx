import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { AppText } from '@/ui/components/app-text';
import { Button } from '@/ui/components/button';
import { Card } from '@/ui/components/card';
import { useColors } from '@/ui/theme';
import { SPACING } from '@/ui/tokens/layout';

interface Props {
  /** False where the screen has another primary button. */
  isPrimary: boolean;
  onExport: () => void;
}

export function ExportCard({ isPrimary, onExport }: Props): ReactElement {
  const colors = useColors();
  return (
    <Card tint="accent">
      <View style={styles.row}>
        <View aria-hidden>
          <Svg width={58} height={66} viewBox="0 0 58 66" strokeLinecap="round" fill="none">
            <Rect
              x={12}
              y={4}
              width={41}
              height={53}
              rx={7}
              fill={colors.accent}
              transform="rotate(8 32 30)"
            />
            <Rect x={2} y={9} width={43} height={55} rx={7} fill={colors.raised} />
            <Path d="M11 20H32M11 27H25" stroke={colors.skipped} strokeWidth={3} />
            <Path d="M11 39L18 48L26 53L36 54" stroke={colors.primary} strokeWidth={3} />
          </Svg>
        </View>
        <View style={styles.texts}>
          <AppText role="heading" variant="headline">
            Ready for your visit
          </AppText>
          <AppText variant="caption" color="textMuted">
            Your medicines, adherence and results in one PDF for your doctor.
          </AppText>
        </View>
      </View>
      <Button
        label="Export PDF"
        icon="document"
        variant={isPrimary ? 'primary' : 'text'}
        size="medium"
        onPress={onExport}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
