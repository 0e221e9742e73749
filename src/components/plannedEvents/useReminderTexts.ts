import { useTranslation } from 'react-i18next';

import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/domain/dates';
import { REMINDER_OFFSETS_MIN } from '@/domain/plannedEvents/reminders';

import type { Option } from '../controls/options';

/** Minutes before an event. Null means no reminder. */
type ReminderOffset = number | null;

interface ReminderTexts {
  describeOffset: (offsetMin: ReminderOffset) => string;
  /** Includes `selectedOffsetMin`, which a restored or synced event can set to any value. */
  listOffsetOptions: (selectedOffsetMin: ReminderOffset) => Option<ReminderOffset>[];
}

export function useReminderTexts(): ReminderTexts {
  const { t } = useTranslation();

  function describeOffset(offsetMin: ReminderOffset): string {
    if (offsetMin === null) {
      return t('reminders.offset.none');
    }
    if (offsetMin === 0) {
      return t('reminders.offset.atStart');
    }
    if (offsetMin % MINUTES_PER_DAY === 0) {
      return t('reminders.offset.days', { count: offsetMin / MINUTES_PER_DAY });
    }
    return offsetMin % MINUTES_PER_HOUR === 0
      ? t('reminders.offset.hours', { count: offsetMin / MINUTES_PER_HOUR })
      : t('reminders.offset.minutes', { count: offsetMin });
  }

  return {
    describeOffset,
    listOffsetOptions: (selectedOffsetMin) =>
      [...new Set([null, ...REMINDER_OFFSETS_MIN, selectedOffsetMin])].map((value) => ({
        value,
        label: describeOffset(value),
      })),
  };
}
