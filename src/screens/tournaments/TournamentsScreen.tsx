import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { SearchField } from '@/components/forms/SearchField';
import { EmptyState } from '@/components/layout/EmptyState';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { StackLayout } from '@/components/layout/StackLayout';
import { GroupedList } from '@/components/lists/GroupedList';
import { NoResults } from '@/components/lists/NoResults';
import { SwipeToDelete } from '@/components/lists/SwipeToDelete';
import { searchTournaments } from '@/domain/tournaments/tournamentChoices';
import {
  countResultsByTournament,
  getTournamentStatus,
  listTournaments,
} from '@/domain/tournaments/tournamentList';
import type { StackScreenProps } from '@/navigation/routes';
import { useJournal, useToday } from '@/stores/hooks';

import { TournamentRow } from './TournamentRow';
import { useTournamentDeletion } from './useTournamentDeletion';

export function TournamentsScreen({ navigation }: StackScreenProps<'Tournaments'>): ReactNode {
  const { t } = useTranslation();
  const hasTournaments = useJournal('tournaments').size > 0;
  const openForm = (): void => navigation.navigate('TournamentForm');

  return (
    <StackLayout
      title={t('tournaments.title')}
      action={{
        label: t('common.add'),
        accessibilityLabel: t('tournaments.add'),
        onPress: openForm,
      }}
    >
      {hasTournaments ? (
        <TournamentList />
      ) : (
        <ScrollContent>
          <EmptyState
            illustration="trophy"
            title={t('tournaments.empty.title')}
            message={t('tournaments.empty.message')}
          >
            <Button label={t('tournaments.empty.action')} icon={Plus} onPress={openForm} />
          </EmptyState>
        </ScrollContent>
      )}
    </StackLayout>
  );
}

function TournamentList(): ReactNode {
  const { t } = useTranslation();
  const deleteTournament = useTournamentDeletion();
  const today = useToday();
  const tournaments = useJournal('tournaments');
  const matches = useJournal('matches');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const records = useMemo(() => countResultsByTournament(matches), [matches]);
  const allTournaments = useMemo(() => listTournaments(tournaments, today), [tournaments, today]);
  const shownTournaments = useMemo(() => {
    // The search orders by relevance, which would split the status groups.
    const searchResults = new Set(searchTournaments(allTournaments, deferredQuery));
    return allTournaments.filter((tournament) => searchResults.has(tournament));
  }, [allTournaments, deferredQuery]);

  return (
    <GroupedList
      items={shownTournaments}
      getHeading={(tournament) => t(`tournaments.status.${getTournamentStatus(tournament, today)}`)}
      renderRow={(tournament) => (
        <SwipeToDelete onDelete={() => deleteTournament(tournament)}>
          <TournamentRow tournament={tournament} record={records.get(tournament.id)} />
        </SwipeToDelete>
      )}
      header={<SearchField label={t('tournaments.search')} value={query} onChangeText={setQuery} />}
      emptyState={<NoResults onReset={() => setQuery('')} />}
    />
  );
}
