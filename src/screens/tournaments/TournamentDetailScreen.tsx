import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddMatchButton } from '@/components/controls/AddButtons';
import { DeletedRecordScreen } from '@/components/layout/DeletedRecordScreen';
import { DetailLayout } from '@/components/layout/DetailLayout';
import { EmptyState } from '@/components/layout/EmptyState';
import { GroupedList } from '@/components/lists/GroupedList';
import { NoResults } from '@/components/lists/NoResults';
import { KindFilterChips } from '@/components/matches/KindFilterControls';
import { MatchRow } from '@/components/matches/MatchRow';
import { filterByKind, type KindFilter } from '@/domain/matches/matchFilter';
import type { Tournament } from '@/domain/records';
import {
  createRoundIndexes,
  getDefaultMatchDate,
  listTournamentMatches,
  sortByDayAndRound,
} from '@/domain/tournaments/tournamentMatches';
import { TRANSLATIONS } from '@/i18n/createI18n';
import { useFormatters } from '@/i18n/FormattersContext';
import type { StackScreenProps } from '@/navigation/routes';
import { useJournal, useToday } from '@/stores/hooks';

import { TournamentHeader } from './TournamentHeader';
import { TournamentPlan } from './TournamentPlan';
import { TournamentResults } from './TournamentResults';
import { useTournamentDeletion } from './useTournamentDeletion';

/** A round is stored as text, in the language that the app had when the match was entered. */
const ROUND_INDEXES = createRoundIndexes(
  Object.values(TRANSLATIONS).map(({ matchForm }) => Object.values(matchForm.round.suggestions)),
);

export function TournamentDetailScreen({
  navigation,
  route,
}: StackScreenProps<'TournamentDetail'>): ReactNode {
  const { t } = useTranslation();
  const deleteTournament = useTournamentDeletion();
  const today = useToday();
  const { tournamentId } = route.params;
  const tournament = useJournal('tournaments').get(tournamentId);
  if (!tournament) {
    return <DeletedRecordScreen title={t('matches.tournament')} />;
  }

  const date = getDefaultMatchDate(tournament, today);
  return (
    <DetailLayout
      title={t('matches.tournament')}
      hasOwnScroll
      onEdit={() => navigation.navigate('TournamentForm', { tournamentId })}
      onDelete={() => deleteTournament(tournament, navigation.goBack)}
      footerButton={<AddMatchButton hasShortLabel prefill={{ tournamentId, date }} />}
    >
      <TournamentContent tournament={tournament} />
    </DetailLayout>
  );
}

function TournamentContent({ tournament }: { tournament: Tournament }): ReactNode {
  const { t } = useTranslation();
  const { formatDayHeading } = useFormatters();
  const matches = useJournal('matches');
  const [kind, setKind] = useState<KindFilter>('all');
  const linkedMatches = useMemo(
    () => sortByDayAndRound(listTournamentMatches(matches, tournament.id), ROUND_INDEXES),
    [matches, tournament.id],
  );
  const shownMatches = useMemo(() => filterByKind(linkedMatches, kind), [linkedMatches, kind]);
  const hasMatches = linkedMatches.length > 0;

  return (
    <GroupedList
      items={shownMatches}
      getHeading={({ date }) => formatDayHeading(date)}
      renderRow={(match) => <MatchRow match={match} hidesTournament />}
      header={
        <>
          <TournamentHeader tournament={tournament} />
          <TournamentPlan tournament={tournament} />
          {hasMatches && <KindFilterChips value={kind} onChange={setKind} />}
          {hasMatches && <TournamentResults matches={shownMatches} />}
        </>
      }
      emptyState={
        hasMatches ? (
          <NoResults onReset={() => setKind('all')} />
        ) : (
          <EmptyState
            illustration="rackets"
            title={t('tournaments.detail.noMatches.title')}
            message={t('tournaments.detail.noMatches.message')}
          />
        )
      }
    />
  );
}
