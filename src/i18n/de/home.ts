import type { home as source } from '../en/home';
import type { Translation } from '../types';

export const home: Translation<typeof source> = {
  title: 'Dein {{month}}',
  record: 'Siege : Niederlagen',
  noMatches: 'Noch kein Ergebnis in diesem Monat',
  practiceTime: 'Trainingszeit',
  sessions: 'Trainings',
  sessionCount: '{{sessionCount}}',
  welcome: {
    title: 'Willkommen bei Rallybook',
    heading: 'Deine erste Seite wartet',
    message: 'Trage ein Training oder ein Spiel ein, dann siehst du hier deinen Monat.',
    privacy: 'Kein Konto nötig.\nDein Tagebuch bleibt auf diesem Handy.',
    returning: 'Du hast Rallybook schon genutzt?',
    restore: 'Importieren',
    signIn: 'Anmelden',
  },
};
