import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Swords from 'lucide-react-native/icons/swords';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '@/components/overlays/MenuSheet';
import type { LocalDate } from '@/domain/dates';

type DayActions = Record<'addPractice' | 'addMatch' | 'scheduleEvent', MenuAction>;

/** Each action opens its form with `date` filled in. */
export function useDayActions(date: LocalDate, tournamentId: string | undefined): DayActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    addPractice: {
      label: t('common.addPractice'),
      icon: Timer,
      onPress: () => navigation.navigate('PracticeForm', { date }),
    },
    addMatch: {
      label: t('common.addMatch'),
      icon: Swords,
      tone: 'secondary',
      onPress: () => navigation.navigate('MatchForm', { date, tournamentId }),
    },
    scheduleEvent: {
      label: t('calendar.scheduleEvent'),
      icon: CalendarClock,
      tone: 'tertiary',
      onPress: () => navigation.navigate('PlannedEventForm', { date }),
    },
  };
}
