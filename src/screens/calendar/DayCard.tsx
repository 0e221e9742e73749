import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/controls/Chip';
import { TextButton } from '@/components/controls/TextButton';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { DividedRows } from '@/components/lists/DividedRows';
import { MatchRow } from '@/components/matches/MatchRow';
import { MenuSheet } from '@/components/overlays/MenuSheet';
import { EventRow } from '@/components/plannedEvents/EventRow';
import { PracticeRow } from '@/components/practice/PracticeRow';
import { findSoleTournamentId, type DayItem } from '@/domain/calendar/dayItems';
import type { LocalDate } from '@/domain/dates';
import { useFormatters } from '@/i18n/FormattersContext';
import { useToday } from '@/stores/hooks';
import { SPACING } from '@/theme';

import { useDayActions } from './useDayActions';

const PAGE_SIZE = 20;

interface DayCardProps {
  date: LocalDate;
  items: readonly DayItem[];
  /** Whether a match filter is active. */
  isFiltered: boolean;
}

export function DayCard({ date, items, isFiltered }: DayCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayHeading } = useFormatters();
  const isFuture = date > useToday();
  const actions = useDayActions(date, findSoleTournamentId(items));
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [itemLimit, setItemLimit] = useState(PAGE_SIZE);
  const suggestedActions = isFuture
    ? [actions.scheduleEvent]
    : [actions.addPractice, actions.addMatch];
  const emptyMessage = t(isFuture ? 'calendar.day.nothingPlanned' : 'calendar.day.nothingLogged');

  return (
    <Card hasTape style={styles.card}>
      <View style={styles.header}>
        <Text variant="scriptHeading" role="heading" style={styles.heading}>
          {formatDayHeading(date)}
        </Text>
        <TextButton label={t('common.add')} icon={Plus} onPress={() => setIsMenuOpen(true)} />
      </View>
      <DividedRows>
        {items.slice(0, itemLimit).map((item) => (
          <DayItemRow key={item.value.id} item={item} />
        ))}
        {items.length > itemLimit && (
          <TextButton
            label={t('calendar.day.showMore')}
            onPress={() => setItemLimit(itemLimit + PAGE_SIZE)}
          />
        )}
      </DividedRows>
      {items.length === 0 && (
        <View style={styles.emptyState}>
          <Text color="onSurfaceVariant">
            {isFiltered ? t('calendar.day.nothingForFilter') : emptyMessage}
          </Text>
          <ChipRow>
            {suggestedActions.map(({ label, icon, onPress }) => (
              <Chip key={label} label={label} icon={icon} variant="tonal" onPress={onPress} />
            ))}
          </ChipRow>
        </View>
      )}
      {isMenuOpen && (
        <MenuSheet
          title={formatDayHeading(date)}
          actions={Object.values(actions)}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Card>
  );
}

function DayItemRow({ item: { type, value } }: { item: DayItem }): ReactNode {
  switch (type) {
    case 'event':
      return <EventRow event={value} />;
    case 'practice':
      return <PracticeRow practice={value} />;
    case 'match':
      return <MatchRow match={value} />;
  }
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.sm, paddingBottom: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: -SPACING.xs,
  },
  heading: { flex: 1 },
  emptyState: { gap: SPACING.xs, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
