import type { reminders as source } from '../en/reminders';
import type { Translation } from '../types';

export const reminders: Translation<typeof source> = {
  title: 'Erinnerungen',
  label: 'Erinnerung',
  defaultOffset: 'Für neue Termine',
  defaultOffsetHint:
    'Du kannst das für jeden Termin ändern. Schon geplante Termine behalten ihre Erinnerung.',
  untimedHint: 'Ohne Uhrzeit richtet sich die Erinnerung nach {{time}}.',
  offset: {
    none: 'Keine Erinnerung',
    atStart: 'Zu Beginn',
    minutes_one: '{{count}} Minute vorher',
    minutes_other: '{{count}} Minuten vorher',
    hours_one: '{{count}} Stunde vorher',
    hours_other: '{{count}} Stunden vorher',
    days_one: '{{count}} Tag vorher',
    days_other: '{{count}} Tage vorher',
  },
  permission: {
    granted: {
      title: 'Mitteilungen sind an',
      message: 'Erinnerungen kommen von diesem Handy, auch offline.',
    },
    undetermined: {
      title: 'Lass dich erinnern',
      message: 'Dafür braucht Rallybook deine Erlaubnis.',
      action: 'Mitteilungen erlauben',
    },
    denied: {
      title: 'Mitteilungen sind aus',
      message:
        'Du kannst wie gewohnt planen. Erinnerungen kommen aber erst, wenn du Mitteilungen in den Einstellungen erlaubst.',
      action: 'Einstellungen öffnen',
    },
  },
};
