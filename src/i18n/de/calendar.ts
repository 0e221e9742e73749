import type { calendar as source } from '../en/calendar';
import type { Translation } from '../types';

export const calendar: Translation<typeof source> = {
  schedule: 'Planen',
  scheduleEvent: 'Termin planen',
  logIt: 'Eintragen',
  dateAndTime: '{{date}}, {{time}}',
  monthPractice: 'Training im {{month}}',
  monthRecord: 'Bilanz im {{month}}',
  openTournament: 'Spiele und Ergebnisse',
  eventType: {
    training: 'Training',
    tournament: 'Turnier',
  },
  legend: {
    practice: 'Training',
    match: 'Spiel',
    training: 'Geplant',
    tournament: 'Turnier',
  },
  markerCount: {
    practice_one: '{{count}} Training',
    practice_other: '{{count}} Trainings',
    match_one: '{{count}} Spiel',
    match_other: '{{count}} Spiele',
    training_one: '{{count}} geplantes Training',
    training_other: '{{count}} geplante Trainings',
    tournament_one: '{{count}} Turnier',
    tournament_other: '{{count}} Turniere',
  },
  day: {
    nothingLogged: 'An diesem Tag ist nichts eingetragen.',
    nothingPlanned: 'Dieser Tag ist noch frei.',
    nothingForFilter: 'An diesem Tag passt nichts zum Filter.',
    showMore: 'Mehr anzeigen',
  },
  status: {
    logged: 'Eingetragen',
    notLogged: 'Noch offen',
  },
  upcoming: {
    title: 'Demnächst',
    thisWeek: 'Diese Woche',
    nextWeek: 'Nächste Woche',
    emptyTitle: 'Noch nichts geplant',
    emptyMessage: 'Plane deine Trainings und Turniere und lass dich rechtzeitig erinnern.',
    invitation: 'Plane ein Training oder ein Turnier',
  },
  form: {
    newTitle: 'Neuer Termin',
    editTitle: 'Termin ändern',
    type: 'Art des Termins',
    title: 'Titel',
    notesPlaceholder: {
      training: 'Woran willst du arbeiten?',
      tournament: 'Meldeschluss, Anfahrt, Packliste',
    },
    saved: 'Im Kalender gespeichert',
  },
  repeat: {
    label: 'Wiederholung',
    none: 'Einmalig',
    weekly: 'Jede Woche',
    change: 'Anpassen',
    until: 'Bis',
    everyWeek: 'Jeden {{weekdays}}',
    untilDate: 'Bis {{date}}',
    occurrenceCount_one: '{{count}} Termin',
    occurrenceCount_other: '{{count}} Termine',
  },
  series: {
    question: {
      edit: 'Welche Termine willst du ändern?',
      changeRepeat: 'Wiederholung ab hier ändern?',
      delete: 'Welche Termine willst du löschen?',
    },
    followingCount_one: 'Dieses Training wiederholt sich noch einmal.',
    followingCount_other: 'Dieses Training wiederholt sich noch {{count}}-mal.',
    scope: {
      single: 'Nur diesen',
      following: 'Diesen und folgende',
    },
  },
  deletion: {
    title: 'Diesen Termin löschen?',
    message:
      'Er verschwindet samt Erinnerung aus dem Kalender. Das lässt sich nicht rückgängig machen.',
    tournamentMessage:
      'Uhrzeit, Erinnerung und Notizen werden gelöscht. Das Turnier und seine Spiele bleiben.',
    done_one: 'Termin gelöscht',
    done_other: '{{count}} Termine gelöscht',
  },
};
