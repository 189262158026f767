import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { Divider } from '@/ui/components/divider';
import { SCREEN_CONTENT_STYLE } from '@/ui/components/screen-body';
import { createStylesHook } from '@/ui/theme';
import { RADII, SPACING } from '@/ui/tokens/layout';

interface Props<Item> {
  items: readonly Item[];
  /** How many rows fit below the header on a large phone. */
  initialRowCount: number;
  header: ReactElement;
  onEndReached?: () => void;
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
}

/** A virtualized `ListGroup` that scrolls together with its header. */
export function CardList<Item>({
  items,
  initialRowCount,
  header,
  onEndReached,
  getKey,
  renderRow,
}: Props<Item>): ReactElement {
  const styles = useStyles();
  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      initialNumToRender={initialRowCount}
      windowSize={5}
      onEndReached={onEndReached}
      contentContainerStyle={[SCREEN_CONTENT_STYLE, styles.content]}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.firstRow,
            index === items.length - 1 && styles.lastRow,
          ]}
        >
          {index > 0 && <Divider />}
          {renderRow(item)}
        </View>
      )}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { gap: 0 },
  header: { gap: SPACING.md, marginBottom: SPACING.md },
  row: { paddingHorizontal: SPACING.lg, backgroundColor: colors.card },
  firstRow: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastRow: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
}));
