import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADIUS, SPACING } from '@/theme';

import { Text } from '../display/Text';
import { Divider } from '../layout/Divider';

/** FlashList keeps a layout for every item that it is given, so items are added as they near. */
const PAGE_SIZE = 100;

interface GroupedListProps<Item> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactNode;
  /** Adjacent items with the same heading share a card. Without it, the list is one card. */
  getHeading?: (item: Item) => string;
  header?: ReactElement;
  emptyState?: ReactElement;
}

/** A virtualized list that looks like a series of cards. */
export function GroupedList<Item extends { id: string }>({
  items,
  renderRow,
  getHeading = () => '',
  header,
  emptyState,
}: GroupedListProps<Item>): ReactNode {
  const styles = useStyles();
  const [itemLimit, setItemLimit] = useState(PAGE_SIZE);
  const loadedItems = useMemo(() => items.slice(0, itemLimit), [items, itemLimit]);

  function hasHeading(item: Item | undefined, heading: string): boolean {
    return item !== undefined && getHeading(item) === heading;
  }

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    const heading = getHeading(item);
    const isFirstInGroup = !hasHeading(items[index - 1], heading);
    const isLastInGroup = !hasHeading(items[index + 1], heading);
    return (
      <>
        {isFirstInGroup && heading !== '' && (
          <Text variant="script" role="heading" style={styles.heading}>
            {heading}
          </Text>
        )}
        <View
          style={[styles.row, isFirstInGroup && styles.firstRow, isLastInGroup && styles.lastRow]}
        >
          {!isFirstInGroup && <Divider />}
          {renderRow(item)}
        </View>
      </>
    );
  }

  return (
    <FlashList
      data={loadedItems}
      renderItem={renderItem}
      keyExtractor={(item) => item.id}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      onEndReached={() => setItemLimit(Math.max(itemLimit, loadedItems.length + PAGE_SIZE))}
      onEndReachedThreshold={3}
      // Otherwise a record added at the top would be inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  header: { gap: SPACING.md, marginBottom: SPACING.md },
  heading: { marginBottom: SPACING.xs },
  row: {
    overflow: 'hidden',
    paddingHorizontal: SPACING.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: {
    marginBottom: SPACING.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    boxShadow: `0 5px 6px -2px ${colors.shadow}`,
  },
}));
