import type { ReactNode } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

/** In screen heights: the visible rows and two screens on either side. */
const WINDOW_SIZE = 5;

/**
 * A virtualized list that fills its parent. FlashList 2.3 is no substitute: it can throw when its
 * data shrinks, as it does during a search.
 */
export function List<Item>(props: FlatListProps<Item>): ReactNode {
  return (
    <FlatList
      windowSize={WINDOW_SIZE}
      // Android would otherwise detach a focused field in the header when it scrolls away.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
