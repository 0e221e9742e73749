import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddMatchButton, AddPracticeButton } from '@/components/controls/AddButtons';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { EmptyState } from '@/components/layout/EmptyState';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { TabLayout } from '@/components/layout/TabLayout';
import { KindFilterChips } from '@/components/matches/KindFilterControls';
import type { LocalDate } from '@/domain/dates';
import type { KindFilter } from '@/domain/matches/matchFilter';
import { getLastDate, PERIOD_UNITS, type PeriodUnit } from '@/domain/statistics/periods';
import { useJournal, useToday } from '@/stores/hooks';
import { SPACING } from '@/theme';

import { PeriodNavigation } from './PeriodNavigation';
import { StatsCards } from './StatsCards';

export function StatsScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const matches = useJournal('matches');
  const practices = useJournal('practices');
  const [kind, setKind] = useState<KindFilter>('all');
  const [unit, setUnit] = useState<PeriodUnit>('month');
  // Undefined until the user steps, so that the period follows `today` into a new month.
  const [steppedDate, setSteppedDate] = useState<LocalDate>();
  const period = useMemo(() => ({ unit, date: steppedDate ?? today }), [unit, steppedDate, today]);

  function resetFilters(): void {
    setKind('all');
    setUnit('all');
  }

  if (matches.length + practices.length === 0) {
    return (
      <TabLayout title={t('common.tabs.Stats')}>
        <ScrollContent>
          <EmptyState
            illustration="chart"
            title={t('stats.firstUse.title')}
            message={t('stats.firstUse.message')}
          >
            <AddMatchButton />
            <AddPracticeButton />
          </EmptyState>
        </ScrollContent>
      </TabLayout>
    );
  }

  return (
    <TabLayout
      title={t('common.tabs.Stats')}
      actions={
        <PeriodNavigation
          period={period}
          lastDate={getLastDate({ matches, practices }, today)}
          onChange={({ date }) => setSteppedDate(date)}
        />
      }
    >
      <ScrollContent>
        <View style={styles.filters}>
          <SegmentedControl
            label={t('stats.periodLabel')}
            options={PERIOD_UNITS.map((value) => ({ value, label: t(`stats.period.${value}`) }))}
            value={unit}
            onChange={setUnit}
          />
          {matches.length > 0 && <KindFilterChips value={kind} onChange={setKind} />}
        </View>
        <StatsCards period={period} kind={kind} onResetFilters={resetFilters} />
      </ScrollContent>
    </TabLayout>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACING.sm, marginBottom: -SPACING.xs },
});
