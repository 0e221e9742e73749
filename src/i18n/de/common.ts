import type { common as source } from '../en/common';
import type { Translation } from '../types';

export const common: Translation<typeof source> = {
  today: 'Heute',
  yesterday: 'Gestern',
  tomorrow: 'Morgen',
  date: 'Datum',
  location: 'Ort',
  name: 'Name',
  notes: 'Notizen',
  loading: 'Wird geladen',
  tryAgain: 'Erneut versuchen',
  back: 'Zurück',
  close: 'Schließen',
  goBack: 'Zurückgehen',
  add: 'Neu',
  edit: 'Ändern',
  delete: 'Löschen',
  cancel: 'Abbrechen',
  save: 'Speichern',
  done: 'Fertig',
  seeAll: 'Alle ansehen',
  addMatch: 'Neues Spiel',
  addPractice: 'Neues Training',
  addMatchShort: 'Spiel',
  addPracticeShort: 'Training',
  saveFailed:
    'Speichern fehlgeschlagen. Deine Eingabe ist noch da. Prüfe den freien Speicher und versuche es erneut.',
  deleteFailed: 'Löschen fehlgeschlagen. Es wurde nichts geändert.',
  clearSearch: 'Suche leeren',
  searchOrAdd: 'Namen suchen oder anlegen',
  addNamed: '„{{name}}“ anlegen',
  chooseMonth: 'Monat wählen',
  hour: 'Stunde',
  minute: 'Minute',
  noTime: 'Ohne Uhrzeit',
  increase: '{{label}}: eins mehr',
  decrease: '{{label}}: eins weniger',
  previous: { month: 'Voriger Monat', year: 'Voriges Jahr' },
  next: { month: 'Nächster Monat', year: 'Nächstes Jahr' },
  tabs: { Home: 'Start', Calendar: 'Kalender', Log: 'Einträge', Stats: 'Statistik', More: 'Mehr' },
  failure: {
    database: {
      title: 'Dein Tagebuch lässt sich nicht öffnen',
      message: 'Es wurde nichts gelöscht. Prüfe den freien Speicher und versuche es erneut.',
    },
    newerDatabase: {
      title: 'Bitte aktualisiere Rallybook',
      message:
        'Dieses Tagebuch stammt aus einer neueren Version. Aktualisiere die App, um es zu öffnen.',
    },
    render: {
      title: 'Der ging ins Netz',
      message: 'Hier ist etwas schiefgegangen. Alles Gespeicherte ist sicher.',
    },
  },
  deletedRecord: {
    title: 'Diesen Eintrag gibt es nicht mehr',
    message: 'Er wurde hier oder auf einem anderen Handy gelöscht.',
  },
  noResults: {
    title: 'Nichts gefunden',
    message: 'Kein Eintrag passt zu dieser Suche oder diesem Filter.',
    reset: 'Alles anzeigen',
  },
  discard: {
    title: 'Änderungen verwerfen?',
    message: 'Deine Eingaben sind noch nicht gespeichert.',
    confirm: 'Verwerfen',
    keepEditing: 'Weiter bearbeiten',
  },
};
