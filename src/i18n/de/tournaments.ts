import type { tournaments as source } from '../en/tournaments';
import type { Translation } from '../types';

export const tournaments: Translation<typeof source> = {
  title: 'Turniere',
  add: 'Neues Turnier',
  search: 'Name oder Ort',
  status: { running: 'Läuft gerade', upcoming: 'Demnächst', past: 'Beendet' },
  recordLabel: '{{wins}} gewonnen, {{losses}} verloren',
  summary: {
    next: 'Als Nächstes: {{name}}, {{date}}',
    total_one: '{{count}} Turnier',
    total_other: '{{count}} Turniere',
  },
  empty: {
    title: 'Noch keine Turniere',
    message: 'Lege ein Turnier oder eine Saison an, dann stehen alle Spiele dazu an einem Ort.',
    action: 'Erstes Turnier anlegen',
  },
  detail: {
    startsIn: 'In {{dayCount}} Tagen',
    record: 'Siege : Niederlagen',
    ownRecord: 'Deine eigenen Spiele',
    noResult: 'Noch kein Ergebnis',
    noMatches: {
      title: 'Noch keine Spiele',
      message: 'Trage deine Spiele Runde für Runde ein, dann siehst du hier deine Bilanz.',
    },
  },
  plan: {
    title: 'Beginn und Erinnerung',
    add: 'Beginn und Erinnerung festlegen',
    withReminder: 'Mit Erinnerung',
    withoutReminder: 'Keine Erinnerung',
  },
  form: {
    newTitle: 'Neues Turnier',
    editTitle: 'Turnier ändern',
    name: 'Name',
    startDate: 'Erster Tag',
    endDate: 'Letzter Tag',
    locationPlaceholder: 'Halle oder Stadt',
    level: 'Ebene',
    levelPlaceholder: 'Unten wählen oder eintippen',
    levels: {
      club: 'Verein',
      local: 'Kreis / Bezirk',
      regional: 'Verband',
      national: 'National',
      international: 'International',
    },
    saved: 'Turnier gespeichert',
  },
  deletion: {
    title: '„{{name}}“ löschen?',
    message:
      'Es verschwindet samt Erinnerung aus dem Kalender. Das lässt sich nicht rückgängig machen.',
    messageWithMatches_one:
      'Das Spiel bleibt in deinem Tagebuch. Das Turnier verschwindet samt Erinnerung aus dem Kalender.',
    messageWithMatches_other:
      'Die {{count}} Spiele bleiben in deinem Tagebuch. Das Turnier verschwindet samt Erinnerung aus dem Kalender.',
    done: 'Turnier gelöscht',
  },
};
