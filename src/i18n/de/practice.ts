import type { practice as source } from '../en/practice';
import type { Translation } from '../types';

export const practice: Translation<typeof source> = {
  title: 'Training',
  startTime: 'Beginn',
  endTime: 'Ende',
  duration: 'Dauer',
  otherDuration: 'Andere',
  durationInMinutes: 'Dauer in Minuten',
  minuteUnit: 'Min.',
  locationPlaceholder: 'Halle oder Verein',
  form: {
    newTitle: 'Neues Training',
    editTitle: 'Training ändern',
    repeatLast: 'Wie beim letzten Training',
    activities: 'Was hast du geübt?',
    showAll: 'Alle Übungen anzeigen',
    showFewer: 'Weniger anzeigen',
    itemMinutes: 'Minuten pro Übung',
    optional: 'Optional',
    itemTotal: '{{enteredMin}} von {{durationMin}} Min.',
    minutesOf: '{{name}}, Minuten',
    notesPlaceholder: 'Was lief gut? Was steht als Nächstes an?',
    saved: 'Training gespeichert',
  },
  longDuration: {
    title: 'Hast du {{duration}} trainiert?',
    message: 'Das sind mehr als 12 Stunden. Prüfe die Dauer vor dem Speichern.',
    confirm: 'Trotzdem speichern',
  },
  detail: {
    activities: 'Übungen',
    from: 'Ab {{start}}',
    until: 'Bis {{end}}',
    share: 'Anteil am Training',
  },
  empty: {
    title: 'Noch kein Training',
    message: 'Trage Dauer und Übungen ein, Rallybook zählt deine Stunden zusammen.',
    action: 'Erstes Training eintragen',
  },
  deletion: {
    title: 'Dieses Training löschen?',
    message:
      'Es zählt dann nicht mehr für deine Stunden und Ziele. Das lässt sich nicht rückgängig machen.',
    done: 'Training gelöscht',
  },
};
