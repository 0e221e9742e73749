import type { backup as source } from '../en/backup';
import type { Translation } from '../types';

export const backup: Translation<typeof source> = {
  title: 'Export und Import',
  systemBackupNote:
    'Das Backup deines Handys (iCloud oder Google) enthält dein Tagebuch nicht. Sichere es per Synchronisierung oder Export.',
  export: {
    title: 'Exportieren',
    last: 'Letzter Export: {{date}}',
    never: 'Noch kein Export',
    description:
      'Speichere dein ganzes Tagebuch in einer Datei, als Sicherung oder für ein neues Handy.',
    action: 'Tagebuch exportieren',
    progress: 'Datei wird erstellt',
    failedTitle: 'Export fehlgeschlagen',
    failedMessage:
      'Dein Tagebuch ist unverändert. Prüfe den freien Speicher und versuche es erneut.',
    oversizedTitle: 'Zu groß für den Import',
    oversizedMessage:
      'Die Datei enthält dein ganzes Tagebuch, aber Rallybook kann sie nicht importieren: Die Grenze liegt bei {{MAX_BACKUP_MEGABYTES}} MB und {{MAX_BACKUP_RECORD_COUNT, number}} Einträgen.',
    oversizedAction: 'Trotzdem exportieren',
  },
  restore: {
    title: 'Importieren',
    subtitle: 'Es wird nichts gelöscht',
    description: 'Übernimm einen Export in dieses Tagebuch. Du siehst vorher, was sich ändert.',
    emptyTitle: 'Hol dein Tagebuch zurück',
    emptyMessage:
      'Wähle die Datei, die du aus Rallybook exportiert hast. Ihr Name beginnt mit „rallybook“.',
    chooseFile: 'Datei auswählen',
    checking: 'Datei wird geprüft',
    action_one: '{{count, number}} Eintrag importieren',
    action_other: '{{count, number}} Einträge importieren',
    progress: 'Import läuft',
    done_one: '{{count, number}} Eintrag importiert',
    done_other: '{{count, number}} Einträge importiert',
    failed:
      'Import fehlgeschlagen. Es wurde nichts geändert. Prüfe den freien Speicher und versuche es erneut.',
    nothingChanged: 'Dein Tagebuch wurde nicht geändert.',
  },
  preview: {
    title: 'Datei importieren?',
    upToDateTitle: 'Alles schon da',
    exportedOn: 'Exportiert am {{date}}',
    added_one: '{{count, number}} neuer Eintrag',
    added_other: '{{count, number}} neue Einträge',
    updated_one: '{{count, number}} aktualisierter Eintrag',
    updated_other: '{{count, number}} aktualisierte Einträge',
    deleted_one: '{{count, number}} gelöschten Eintrag zurückholen',
    deleted_other: '{{count, number}} gelöschte Einträge zurückholen',
    unchanged_one: '{{count, number}} Eintrag unverändert',
    unchanged_other: '{{count, number}} Einträge unverändert',
    unchangedReason: 'Dieses Handy hat denselben oder einen neueren Stand.',
  },
  counts: {
    Match_one: '{{count, number}} Spiel',
    Match_other: '{{count, number}} Spiele',
    Practice_one: '{{count, number}} Training',
    Practice_other: '{{count, number}} Trainings',
    Player_one: '{{count, number}} Spieler',
    Player_other: '{{count, number}} Spieler',
    Tournament_one: '{{count, number}} Turnier',
    Tournament_other: '{{count, number}} Turniere',
    PlannedEvent_one: '{{count, number}} Termin',
    PlannedEvent_other: '{{count, number}} Termine',
    Goal_one: '{{count, number}} Ziel',
    Goal_other: '{{count, number}} Ziele',
    Category_one: '{{count, number}} Übung',
    Category_other: '{{count, number}} Übungen',
    OwnProfile: 'dein Profil',
  },
  recordTypes: {
    Match: 'Spiel',
    TeamMatch: 'Mannschaftskampf',
    Practice: 'Training',
    Player: 'Spieler',
    Tournament: 'Turnier',
    PlannedEvent: 'Termin',
    Goal: 'Ziel',
    Category: 'Übung',
  },
  entryNumber: 'Eintrag {{number}}',
  failures: {
    unreadable: {
      title: 'Datei nicht lesbar',
      message:
        'Prüfe, ob es ein Rallybook-Export ist. Liegt die Datei in einer Cloud, lade sie zuerst auf dieses Handy.',
    },
    tooLarge: {
      title: 'Die Datei ist zu groß',
      message: 'Rallybook importiert Dateien bis {{MAX_BACKUP_MEGABYTES}} MB.',
    },
    tooManyRecords: {
      title: 'Zu viele Einträge',
      message:
        'Rallybook importiert Dateien mit bis zu {{MAX_BACKUP_RECORD_COUNT, number}} Einträgen.',
    },
    empty: {
      title: 'Die Datei ist leer',
      message: 'Sie enthält keine Einträge. Wähle einen anderen Export.',
    },
    foreign: {
      title: 'Kein Rallybook-Export',
      message:
        'Wähle die Datei so, wie Rallybook sie gespeichert hat (JSON in UTF-8). Ihr Name beginnt mit „rallybook“.',
    },
    damaged: {
      title: 'Die Datei ist beschädigt',
      message:
        'Sie ist unvollständig oder wurde verändert. Kopiere sie noch einmal auf dieses Handy oder exportiere neu.',
    },
    newer: {
      title: 'Bitte aktualisiere Rallybook',
      message:
        'Diese Datei stammt aus einer neueren Version der App. Aktualisiere die App und versuche es erneut.',
    },
    invalidEntry: {
      title: 'Ein Eintrag der Datei ist fehlerhaft',
    },
  },
  entryErrors: {
    missingField: 'Das Feld „{{field}}“ fehlt.',
    invalidField: 'Das Feld „{{field}}“ hat einen ungültigen Wert.',
    textTooLong: 'Das Feld „{{field}}“ hat mehr als {{limit, number}} Zeichen.',
    aboveLimit: 'Das Feld „{{field}}“ überschreitet die Grenze von {{limit, number}}.',
    recordTooLarge:
      'Er ist größer als {{MAX_RECORD_KILOBYTES}} KB oder tiefer als {{MAX_RECORD_DEPTH}} Ebenen verschachtelt.',
  },
};
