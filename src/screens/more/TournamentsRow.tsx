import { useNavigation } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/display/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import { findNextTournament } from '@/domain/tournaments/tournamentList';
import { useFormatters } from '@/i18n/FormattersContext';
import { useJournal, useToday } from '@/stores/hooks';

export function TournamentsRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const tournaments = useJournal('tournaments');
  const nextTournament = useMemo(
    () => findNextTournament(tournaments, today),
    [tournaments, today],
  );

  function describeTournaments(): string {
    if (nextTournament) {
      const date = formatDate(nextTournament.startDate, 'short');
      return t('tournaments.summary.next', { name: nextTournament.name, date });
    }
    return tournaments.size === 0
      ? t('tournaments.empty.title')
      : t('tournaments.summary.total', { count: tournaments.size });
  }

  return (
    <ListRow
      title={t('tournaments.title')}
      subtitle={describeTournaments()}
      leading={<IconTile icon={Trophy} tone="tertiary" />}
      onPress={() => navigation.navigate('Tournaments')}
    />
  );
}
