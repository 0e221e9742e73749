import { useMemo, type ReactNode } from 'react';

import type { KindFilter } from '@/domain/matches/matchFilter';
import { computeMatchStatistics } from '@/domain/statistics/matchStatistics';
import type { Period } from '@/domain/statistics/periods';
import { computePracticeStatistics } from '@/domain/statistics/practiceStatistics';
import { useFirstWeekday, useJournal, useToday } from '@/stores/hooks';

import { CategoryHoursCard } from './CategoryHoursCard';
import { CloseGamesCard } from './CloseGamesCard';
import { NoMatchesCard, NoPracticeCard } from './EmptyCards';
import { OverallCard } from './OverallCard';
import { PlayerRecordsSection } from './PlayerRecordsSection';
import { StylesCard } from './StylesCard';
import { TrendCard } from './TrendCard';
import { WeeklyHoursCard } from './WeeklyHoursCard';

interface StatsCardsProps {
  period: Period;
  /** Filters the match cards only. */
  kind: KindFilter;
  onResetFilters: () => void;
}

export function StatsCards({ period, kind, onResetFilters }: StatsCardsProps): ReactNode {
  const today = useToday();
  const firstWeekday = useFirstWeekday();
  const matches = useJournal('matches');
  const players = useJournal('players');
  const practices = useJournal('practices');
  const matchStatistics = useMemo(
    () => computeMatchStatistics({ matches, players }, { period, kind, today }),
    [matches, players, period, kind, today],
  );
  const practiceStatistics = useMemo(
    () => computePracticeStatistics(practices, { period, today, firstWeekday }),
    [practices, period, today, firstWeekday],
  );
  const { own } = matchStatistics;

  return (
    <>
      {matchStatistics.matchCount > 0 ? (
        <>
          <OverallCard statistics={matchStatistics} />
          <StylesCard records={own.styles} />
          <TrendCard trend={matchStatistics.trend} />
          <CloseGamesCard statistics={own} />
        </>
      ) : (
        <NoMatchesCard
          kind={kind}
          onResetFilters={matches.length > 0 ? onResetFilters : undefined}
        />
      )}
      {practiceStatistics.totalMinutes > 0 ? (
        <>
          <WeeklyHoursCard statistics={practiceStatistics} />
          <CategoryHoursCard statistics={practiceStatistics} />
        </>
      ) : (
        <NoPracticeCard />
      )}
      <PlayerRecordsSection playerRole="opponent" records={own.opponents} />
      <PlayerRecordsSection playerRole="partner" records={own.partners} />
    </>
  );
}
