import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLayoutNarrow } from '@/hooks/use-is-layout-narrow';
import type { ColorName, Tint } from '@/ui/tokens/colors';
import { SPACING } from '@/ui/tokens/layout';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { Touchable, type TouchableProps } from './touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  subtitle?: string;
  /** Shown at the end of the row. It wraps below the title when space runs out. */
  value?: string;
  /** Shows `value` in the text colour and semibold, as for a value that the user has set. */
  isValueEmphasized?: boolean;
  titleColor?: ColorName;
  icon?: IconName;
  tint?: Tint;
  /** Replaces the icon tile. Both give way to the text when it is large. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. Pass null for none. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  value,
  isValueEmphasized = false,
  titleColor,
  icon,
  tint,
  leading,
  trailing,
  ...touchableProps
}: ListRowProps): ReactElement {
  const isPressable = touchableProps.onPress !== undefined;
  const isNarrow = useIsLayoutNarrow();
  const content = (
    <>
      {!isNarrow && (leading ?? (icon && <IconTile icon={icon} tint={tint} />))}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <AppText color={titleColor} weight={subtitle ? 'semibold' : 'regular'}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="textMuted">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText
            color={isValueEmphasized ? 'text' : 'textMuted'}
            weight={isValueEmphasized ? 'semibold' : 'regular'}
            style={styles.value}
          >
            {value}
          </AppText>
        ) : null}
      </View>
      {trailing === undefined && isPressable ? (
        <Icon name="forward" size={18} color="textMuted" />
      ) : (
        trailing
      )}
    </>
  );
  if (!isPressable) return <View style={styles.row}>{content}</View>;
  const label = [title, subtitle, value].filter(Boolean).join(', ');
  return (
    <Touchable aria-label={label} style={styles.row} {...touchableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  titles: { flexShrink: 1 },
  value: { flexShrink: 1 },
});
