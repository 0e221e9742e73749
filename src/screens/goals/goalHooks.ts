import { useMemo } from 'react';

import { listCurrentGoals, type GoalEntry } from '@/domain/goals/goalList';
import type { CountedRecords } from '@/domain/goals/goalMetrics';
import { useJournal, useToday } from '@/stores/hooks';

export function useCountedRecords(): CountedRecords {
  const matches = useJournal('matches');
  const practices = useJournal('practices');
  return useMemo(() => ({ matches, practices }), [matches, practices]);
}

export function useCurrentGoals(): GoalEntry[] {
  const records = useCountedRecords();
  const goals = useJournal('goals');
  const today = useToday();
  return useMemo(() => listCurrentGoals({ ...records, goals }, today), [records, goals, today]);
}
