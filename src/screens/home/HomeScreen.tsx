import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddMatchButton, AddPracticeButton } from '@/components/controls/AddButtons';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { TabLayout } from '@/components/layout/TabLayout';
import { KindFilterSelect } from '@/components/matches/KindFilterControls';
import { ResultSummaryCard } from '@/components/matches/ResultSummaryCard';
import type { KindFilter } from '@/domain/matches/matchFilter';
import { summarizeMonth } from '@/domain/statistics/monthSummary';
import { useFormatters } from '@/i18n/FormattersContext';
import { useJournal, useToday } from '@/stores/hooks';
import { useIsNarrowScreen } from '@/theme';

import { GoalsSection } from './GoalsSection';
import { PracticeFigures } from './PracticeFigures';
import { UpcomingSection } from './UpcomingSection';
import { ReturningUserOptions, WelcomeCard } from './Welcome';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDayHeading } = useFormatters();
  const isNarrow = useIsNarrowScreen();
  const today = useToday();
  const matches = useJournal('matches');
  const practices = useJournal('practices');
  const [kind, setKind] = useState<KindFilter>('all');
  const summary = useMemo(
    () => summarizeMonth({ matches, practices }, today, kind),
    [matches, practices, today, kind],
  );
  const hasActivity = matches.length + practices.length > 0;

  return (
    <TabLayout
      overline={formatDayHeading(today)}
      title={
        hasActivity
          ? t('home.title', { month: formatDate(today, 'month') })
          : t('home.welcome.title')
      }
      actions={hasActivity && <KindFilterSelect value={kind} onChange={setKind} />}
    >
      <ScrollContent>
        {hasActivity ? (
          <>
            <ResultSummaryCard
              title={t('home.record')}
              summary={summary.results}
              emptyMessage={t('home.noMatches')}
            />
            <PracticeFigures summary={summary} />
            <ButtonRow>
              <AddPracticeButton hasShortLabel={isNarrow} />
              <AddMatchButton hasShortLabel={isNarrow} />
            </ButtonRow>
          </>
        ) : (
          <WelcomeCard />
        )}
        <UpcomingSection />
        <GoalsSection />
        {!hasActivity && <ReturningUserOptions />}
      </ScrollContent>
    </TabLayout>
  );
}
