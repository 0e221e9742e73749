import { useNavigation } from '@react-navigation/native';
import Swords from 'lucide-react-native/icons/swords';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/display/IconTile';
import { ListCard } from '@/components/layout/Card';
import { ListRow } from '@/components/lists/ListRow';
import { listOwnMatchesOfPlayer, type PlayerRole } from '@/domain/matches/participants';
import { isTeamMatch, type MatchRecord, type Player } from '@/domain/records';
import { summarizeResults } from '@/domain/statistics/winLossRecord';
import { useFormatters } from '@/i18n/FormattersContext';
import { joinDetails } from '@/i18n/textFormatters';
import { useJournal } from '@/stores/hooks';

/** Links to the match's tournament, and to the partner of a doubles or the opponent of a singles. */
export function RelatedRecords({ match }: { match: MatchRecord }): ReactNode {
  const navigation = useNavigation();
  const { formatDateRange } = useFormatters();
  const ownMatch = isTeamMatch(match) ? undefined : match;
  const tournament = useJournal('tournaments').get(match.tournamentId ?? '');
  const player = useJournal('players').get(ownMatch?.partnerId ?? ownMatch?.opponentIds[0] ?? '');
  if (!tournament && !player) {
    return null;
  }
  return (
    <ListCard>
      {tournament && (
        <ListRow
          title={tournament.name}
          subtitle={joinDetails(
            formatDateRange({ start: tournament.startDate, end: tournament.endDate }),
            tournament.location,
          )}
          leading={<IconTile icon={Trophy} tone="tertiary" />}
          onPress={() => navigation.navigate('TournamentDetail', { tournamentId: tournament.id })}
        />
      )}
      {player && (
        <PlayerRecordRow player={player} role={ownMatch?.partnerId ? 'partner' : 'opponent'} />
      )}
    </ListCard>
  );
}

function PlayerRecordRow({
  player: { id, name },
  role,
}: {
  player: Player;
  role: PlayerRole;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const matches = useJournal('matches');
  const { wins, losses } = useMemo(
    () => summarizeResults(listOwnMatchesOfPlayer(matches, id, role)),
    [matches, id, role],
  );
  const isPartner = role === 'partner';
  return (
    <ListRow
      title={t(isPartner ? 'matches.detail.withPartner' : 'matches.detail.againstOpponent', {
        name,
      })}
      subtitle={t(`matches.detail.${role}Record`, { wins, losses })}
      leading={
        <IconTile icon={isPartner ? Users : Swords} tone={isPartner ? 'success' : 'secondary'} />
      }
      onPress={() => navigation.navigate('PlayerDetail', { playerId: id })}
    />
  );
}
