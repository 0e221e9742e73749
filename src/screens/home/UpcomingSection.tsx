import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/controls/TextButton';
import { IconTile } from '@/components/display/IconTile';
import { ListCard } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { ListRow } from '@/components/lists/ListRow';
import { EventRow } from '@/components/plannedEvents/EventRow';
import { useUpcomingEvents } from '@/components/plannedEvents/useEventSources';
import { useJournal } from '@/stores/hooks';

const SHOWN_EVENT_COUNT = 2;

/** The next events. Without any, it invites to schedule one, except under the welcome card. */
export function UpcomingSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const events = useUpcomingEvents();
  const activityCount = useJournal('matches').length + useJournal('practices').length;
  if (events.length === 0 && activityCount === 0) {
    return null;
  }

  const title = t('calendar.upcoming.title');
  return (
    <Section
      title={title}
      accessory={
        events.length > 0 && (
          <TextButton
            label={t('common.seeAll')}
            accessibilityLabel={t('format.labeledValue', {
              label: title,
              value: t('common.seeAll'),
            })}
            onPress={() => navigation.navigate('Upcoming')}
          />
        )
      }
    >
      <ListCard>
        {events.slice(0, SHOWN_EVENT_COUNT).map((event) => (
          <EventRow key={event.id} event={event} showsDate />
        ))}
        {events.length === 0 && (
          <ListRow
            title={t('calendar.upcoming.emptyTitle')}
            subtitle={t('calendar.upcoming.invitation')}
            leading={<IconTile icon={CalendarPlus} />}
            onPress={() => navigation.navigate('PlannedEventForm')}
          />
        )}
      </ListCard>
    </Section>
  );
}
