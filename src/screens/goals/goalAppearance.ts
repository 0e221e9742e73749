import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Medal from 'lucide-react-native/icons/medal';
import Swords from 'lucide-react-native/icons/swords';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';

import { isPracticeMetric, type GoalMetric } from '@/domain/goals/goalMetrics';
import type { GoalStatus } from '@/domain/goals/goalProgress';
import type { ColorName } from '@/theme';

export const METRIC_ICONS: Record<GoalMetric, LucideIcon> = {
  matches: Swords,
  wins: Medal,
  officialMatches: Trophy,
  practiceSessions: CalendarCheck,
  practiceHours: Timer,
};

export function getProgressColor(metric: GoalMetric, status: GoalStatus): ColorName {
  if (status === 'active') {
    return isPracticeMetric(metric) ? 'primary' : 'secondary';
  }
  return status === 'achieved' ? 'success' : 'outline';
}
