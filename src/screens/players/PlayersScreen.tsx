import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { SearchField } from '@/components/forms/SearchField';
import { EmptyState } from '@/components/layout/EmptyState';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { StackLayout } from '@/components/layout/StackLayout';
import { GroupedList } from '@/components/lists/GroupedList';
import { NoResults } from '@/components/lists/NoResults';
import { SwipeToDelete } from '@/components/lists/SwipeToDelete';
import { computeHeadToHeadRecords } from '@/domain/players/playerProfile';
import { listOtherPlayers, searchPlayers } from '@/domain/players/players';
import type { StackScreenProps } from '@/navigation/routes';
import { useJournal } from '@/stores/hooks';
import { SPACING } from '@/theme';

import { PlayerRow } from './PlayerRow';
import { usePlayerDeletion } from './usePlayerDeletion';

export function PlayersScreen({ navigation }: StackScreenProps<'Players'>): ReactNode {
  const { t } = useTranslation();
  const deletePlayer = usePlayerDeletion();
  const players = useJournal('players');
  const matches = useJournal('matches');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const otherPlayers = useMemo(() => listOtherPlayers(players), [players]);
  const shownPlayers = useMemo(
    () => searchPlayers(otherPlayers, deferredQuery),
    [otherPlayers, deferredQuery],
  );
  const records = useMemo(() => computeHeadToHeadRecords(matches), [matches]);
  const openForm = (): void => navigation.navigate('PlayerForm');

  if (otherPlayers.length === 0) {
    return (
      <StackLayout title={t('players.title')}>
        <ScrollContent>
          <EmptyState
            illustration="rackets"
            title={t('players.empty.title')}
            message={t('players.empty.message')}
          >
            <Button label={t('players.add')} icon={Plus} onPress={openForm} />
          </EmptyState>
        </ScrollContent>
      </StackLayout>
    );
  }

  return (
    <StackLayout
      title={t('players.title')}
      action={{ label: t('common.add'), accessibilityLabel: t('players.add'), onPress: openForm }}
    >
      <SearchField
        label={t('players.search')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <GroupedList
        items={shownPlayers}
        renderRow={(player) => (
          <SwipeToDelete onDelete={() => deletePlayer(player)}>
            <PlayerRow player={player} headToHead={records.get(player.id)} />
          </SwipeToDelete>
        )}
        emptyState={<NoResults onReset={() => setQuery('')} />}
      />
    </StackLayout>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
