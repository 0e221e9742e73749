import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADIUS, SPACING } from '@/theme';

import { List } from './List';
import { Text } from '../display/Text';
import { Divider } from '../layout/Divider';

interface GroupedListProps<Item> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactNode;
  /** Adjacent items with the same heading share a card. Without it, the list is one card. */
  getHeading?: (item: Item) => string;
  header?: ReactElement;
  emptyState?: ReactElement;
}

interface GroupedRowProps<Item> extends Pick<GroupedListProps<Item>, 'renderRow'> {
  item: Item;
  heading: string;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
}

function GroupedRow<Item>({
  item,
  renderRow,
  heading,
  isFirstInGroup,
  isLastInGroup,
}: GroupedRowProps<Item>): ReactNode {
  const styles = useStyles();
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

// The cast keeps the type parameter, which `memo` drops.
const MemoizedRow = memo(GroupedRow) as typeof GroupedRow;

/** A virtualized list that looks like a series of cards. */
export function GroupedList<Item extends { id: string }>({
  items,
  renderRow,
  getHeading = () => '',
  header,
  emptyState,
}: GroupedListProps<Item>): ReactNode {
  const styles = useStyles();

  function hasHeading(item: Item | undefined, heading: string): boolean {
    return item !== undefined && getHeading(item) === heading;
  }

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    const heading = getHeading(item);
    return (
      <MemoizedRow
        item={item}
        renderRow={renderRow}
        heading={heading}
        isFirstInGroup={!hasHeading(items[index - 1], heading)}
        isLastInGroup={!hasHeading(items[index + 1], heading)}
      />
    );
  }

  return (
    <List
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.id}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      keyboardDismissMode="on-drag"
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
