import type { reminders as source } from '../en/reminders';
import type { Translation } from '../types';

export const reminders: Translation<typeof source> = {
  title: 'Rappels',
  label: 'Rappel',
  defaultOffset: 'Pour les nouveaux événements',
  defaultOffsetHint: 'Modifiable pour chaque événement. Ceux déjà planifiés gardent leur rappel.',
  untimedHint: 'Sans heure de début, le rappel est calculé par rapport à {{time}}.',
  offset: {
    none: 'Aucun rappel',
    atStart: 'Au début',
    minutes_one: '{{count}} minute avant',
    minutes_other: '{{count}} minutes avant',
    hours_one: '{{count}} heure avant',
    hours_other: '{{count}} heures avant',
    days_one: '{{count}} jour avant',
    days_other: '{{count}} jours avant',
  },
  permission: {
    granted: {
      title: 'Notifications activées',
      message: 'Les rappels viennent de ce téléphone, même hors ligne.',
    },
    undetermined: {
      title: 'Recevez vos rappels',
      message: 'Rallybook a besoin de votre autorisation pour vous prévenir.',
      action: 'Autoriser les notifications',
    },
    denied: {
      title: 'Notifications désactivées',
      message:
        'Vous pouvez planifier normalement, mais les rappels n’apparaîtront qu’une fois les notifications autorisées dans les réglages.',
      action: 'Ouvrir les réglages',
    },
  },
};
