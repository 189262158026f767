import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/ui/theme';
import { SPACING } from '@/ui/tokens/layout';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';

interface Tab {
  routeName: string;
  label: string;
  icon: 'today' | 'trends' | 'records' | 'checkups' | 'settings';
}

interface Props {
  tabs: readonly Tab[];
  selectedRouteName: string | undefined;
  onSelect: (routeName: string) => void;
}

export function TabBar({ tabs, selectedRouteName, onSelect }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ routeName, label, icon }) => {
        const isSelected = routeName === selectedRouteName;
        const color = isSelected ? 'primary' : 'textMuted';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => onSelect(routeName)}
            style={styles.tab}
          >
            <Icon name={isSelected ? `${icon}Selected` : icon} size={24} color={color} />
            <AppText
              weight="semibold"
              color={color}
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.label}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, height: 56, alignItems: 'center', justifyContent: 'center', gap: 2 },
  label: { fontSize: 11, lineHeight: 14 },
}));
