import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/display/Avatar';
import { Tag } from '@/components/display/Tag';
import { Text } from '@/components/display/Text';
import { countDaysBetween } from '@/domain/dates';
import type { Tournament } from '@/domain/records';
import { getTournamentRange, getTournamentStatus } from '@/domain/tournaments/tournamentList';
import { useFormatters } from '@/i18n/FormattersContext';
import { joinDetails } from '@/i18n/textFormatters';
import { useToday } from '@/stores/hooks';
import { SPACING } from '@/theme';

/** A longer name, such as "Vereinsmeisterschaften", breaks inside a word at full size. */
const MAX_LARGE_NAME_LENGTH = 18;

export function TournamentHeader({ tournament }: { tournament: Tournament }): ReactNode {
  const { formatDateRange } = useFormatters();
  return (
    <View style={styles.header}>
      <Avatar icon={Trophy} tone="tertiary" size="large" />
      <View style={styles.texts}>
        <Text
          variant={tournament.name.length > MAX_LARGE_NAME_LENGTH ? 'section' : 'header'}
          role="heading"
        >
          {tournament.name}
        </Text>
        <Text variant="label" color="onSurfaceVariant">
          {joinDetails(formatDateRange(getTournamentRange(tournament)), tournament.location)}
        </Text>
        <View style={styles.tags}>
          <StatusTag tournament={tournament} />
          {tournament.level ? <Tag label={tournament.level} tone="tertiary" /> : null}
        </View>
      </View>
    </View>
  );
}

function StatusTag({ tournament }: { tournament: Tournament }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const status = getTournamentStatus(tournament, today);
  if (status !== 'upcoming') {
    return status === 'running' && <Tag label={t('tournaments.status.running')} tone="success" />;
  }
  const dayCount = countDaysBetween(today, tournament.startDate);
  const label =
    dayCount === 1 ? t('common.tomorrow') : t('tournaments.detail.startsIn', { dayCount });
  return <Tag label={label} tone="secondary" />;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: 2 },
});
