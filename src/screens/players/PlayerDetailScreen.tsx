import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddMatchButton } from '@/components/controls/AddButtons';
import { TextButton } from '@/components/controls/TextButton';
import { IconTile } from '@/components/display/IconTile';
import { UserNotes } from '@/components/display/StickyNote';
import { ListCard } from '@/components/layout/Card';
import { DeletedRecordScreen } from '@/components/layout/DeletedRecordScreen';
import { DetailLayout } from '@/components/layout/DetailLayout';
import { Section } from '@/components/layout/Section';
import { GroupedList } from '@/components/lists/GroupedList';
import { ListRow } from '@/components/lists/ListRow';
import { KindFilterChips } from '@/components/matches/KindFilterControls';
import { MatchRow } from '@/components/matches/MatchRow';
import type { KindFilter } from '@/domain/matches/matchFilter';
import { isSubMatch, listPlayerMatches } from '@/domain/matches/participants';
import { buildPlayerProfile } from '@/domain/players/playerProfile';
import { hasPlayingDetails, hasRubbers } from '@/domain/players/players';
import type { StackScreenProps } from '@/navigation/routes';
import { useJournal } from '@/stores/hooks';
import { SPACING } from '@/theme';

import { PlayerHeader } from './PlayerHeader';
import { PlayerRecordCard } from './PlayerRecordCard';
import { RubbersCard } from './RubbersCard';
import { usePlayerDeletion } from './usePlayerDeletion';

const RECENT_MATCH_COUNT = 5;

export function PlayerDetailScreen({
  navigation,
  route,
}: StackScreenProps<'PlayerDetail'>): ReactNode {
  const { t } = useTranslation();
  const deletePlayer = usePlayerDeletion();
  const { playerId } = route.params;
  const player = useJournal('players').get(playerId);
  const matches = useJournal('matches');
  const [kind, setKind] = useState<KindFilter>('all');
  const [showsAllMatches, setShowsAllMatches] = useState(false);
  const allPlayerMatches = useMemo(() => listPlayerMatches(matches, playerId), [matches, playerId]);
  const profile = useMemo(
    () => buildPlayerProfile(allPlayerMatches, kind),
    [allPlayerMatches, kind],
  );
  if (!player) {
    return <DeletedRecordScreen title={t('players.detail.title')} />;
  }

  const { playerMatches } = profile;
  const openForm = (): void => navigation.navigate('PlayerForm', { playerId });

  const header = (
    <>
      <PlayerHeader player={player} />
      {allPlayerMatches.length > 0 && <KindFilterChips value={kind} onChange={setKind} />}
      <PlayerRecordCard profile={profile} />
      <UserNotes notes={player.notes} />
      {hasRubbers(player) && <RubbersCard player={player} />}
      {!hasPlayingDetails(player) && (
        <ListCard>
          <ListRow
            title={t('players.detail.addDetails')}
            subtitle={t('players.detail.addDetailsHint')}
            leading={<IconTile icon={NotebookPen} />}
            onPress={openForm}
          />
        </ListCard>
      )}
      {playerMatches.length > 0 && (
        <View style={styles.listHeading}>
          <Section
            title={t(showsAllMatches ? 'matches.allMatches' : 'players.detail.recentMatches')}
            accessory={
              playerMatches.length > RECENT_MATCH_COUNT && (
                <TextButton
                  label={t(showsAllMatches ? 'players.detail.showRecent' : 'common.seeAll')}
                  onPress={() => setShowsAllMatches(!showsAllMatches)}
                />
              )
            }
          />
        </View>
      )}
    </>
  );

  return (
    <DetailLayout
      title={t('players.detail.title')}
      onEdit={openForm}
      onDelete={() => deletePlayer(player, navigation.goBack)}
      footerButton={<AddMatchButton hasShortLabel prefill={{ opponentId: playerId }} />}
      hasOwnScroll
    >
      <GroupedList
        header={header}
        items={showsAllMatches ? playerMatches : playerMatches.slice(0, RECENT_MATCH_COUNT)}
        renderRow={({ match, ownMatch }) => (
          <MatchRow
            match={match}
            subMatch={isSubMatch(ownMatch) ? ownMatch : undefined}
            showsDate
          />
        )}
      />
    </DetailLayout>
  );
}

const styles = StyleSheet.create({
  // Cancels the gap below the list's header, because the rows are this section's content.
  listHeading: { marginBottom: -SPACING.md },
});
