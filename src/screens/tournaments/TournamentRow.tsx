import { useNavigation } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Caption } from '@/components/display/Caption';
import { IconTile } from '@/components/display/IconTile';
import { Text } from '@/components/display/Text';
import { ListRow } from '@/components/lists/ListRow';
import type { Tournament } from '@/domain/records';
import type { WinLossRecord } from '@/domain/statistics/winLossRecord';
import { getTournamentRange } from '@/domain/tournaments/tournamentList';
import { useFormatters } from '@/i18n/FormattersContext';
import { joinDetails } from '@/i18n/textFormatters';

interface TournamentRowProps {
  tournament: Tournament;
  record: WinLossRecord | undefined;
}

export function TournamentRow({ tournament, record }: TournamentRowProps): ReactNode {
  const navigation = useNavigation();
  const { formatDateRange } = useFormatters();
  return (
    <ListRow
      title={tournament.name}
      subtitle={joinDetails(formatDateRange(getTournamentRange(tournament)), tournament.location)}
      leading={<IconTile icon={Trophy} tone="tertiary" />}
      trailing={record && <RecordSummary record={record} />}
      onPress={() => navigation.navigate('TournamentDetail', { tournamentId: tournament.id })}
    />
  );
}

function RecordSummary({ record }: { record: WinLossRecord }): ReactNode {
  const { t } = useTranslation();
  const { formatRecord } = useFormatters();
  const { wins, losses, draws } = record;
  return (
    <View>
      <Text
        variant="rowScore"
        align="right"
        aria-label={t('tournaments.recordLabel', { wins, losses })}
      >
        {formatRecord(record)}
      </Text>
      {draws > 0 && <Caption align="right">{t('matches.drawCount', { count: draws })}</Caption>}
    </View>
  );
}
