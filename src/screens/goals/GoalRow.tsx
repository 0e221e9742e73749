import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { useRowActions } from '@/components/lists/SwipeToDelete';
import type { GoalEntry } from '@/domain/goals/goalList';
import { SPACING } from '@/theme';

import { GoalSummary } from './GoalSummary';

export const GoalRow = memo(function GoalRow({ entry }: { entry: GoalEntry }): ReactNode {
  const navigation = useNavigation();
  const rowActions = useRowActions();
  return (
    <Touchable
      onPress={() => navigation.navigate('GoalDetail', { goalId: entry.id })}
      style={styles.row}
      {...rowActions}
    >
      <GoalSummary goal={entry.goal} progress={entry.progress} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
});
