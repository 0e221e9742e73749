import type { stats as source } from '../en/stats';
import type { Translation } from '../types';

export const stats: Translation<typeof source> = {
  periodLabel: 'Zeitraum',
  period: { month: 'Monat', year: 'Jahr', all: 'Gesamt' },
  chartSummary: '{{title}}. {{values}}',
  overallRecord: 'Insgesamt {{record}}',
  teamDrawCount_one: '{{count}} Unentschieden mit der Mannschaft',
  teamDrawCount_other: '{{count}} Unentschieden mit der Mannschaft',
  matchCount_one: '{{count}} Spiel',
  matchCount_other: '{{count}} Spiele',
  ownMatches: {
    title: 'Deine eigenen Spiele',
    description: 'Einzel und Doppel, auch für die Mannschaft',
  },
  styles: {
    title: 'Nach Spielertyp',
    weakest: {
      attacker: 'Gegen Angriffsspieler tust du dich am schwersten.',
      'all-round': 'Gegen Allrounder tust du dich am schwersten.',
      defender: 'Gegen Abwehrspieler tust du dich am schwersten.',
      'pips-hitter': 'Gegen Noppen-Angreifer tust du dich am schwersten.',
    },
    noWeakest:
      'Noch keine Schwäche erkennbar. Dafür braucht es fünf Spiele gegen denselben Spielertyp.',
    noKnownStyle: 'Trage bei deinen Gegnern den Spielertyp ein, um zu sehen, wer dir nicht liegt.',
  },
  trend: { month: 'Siegquote pro Monat', year: 'Siegquote pro Jahr' },
  closeGames: {
    title: 'Wenn es eng wird',
    deciding: 'Entscheidungssätze',
    deuce: 'Verlängerungen',
    none: 'Keine gespielt',
  },
  weeklyHours: {
    title: 'Training pro Woche',
    sessionCount_one: '{{count}} Training',
    sessionCount_other: '{{count}} Trainings',
    average: 'Ø {{hours}} pro Woche',
    barMeaning: {
      month: 'Jeder Balken zeigt den Wochenschnitt eines Monats.',
      year: 'Jeder Balken zeigt den Wochenschnitt eines Jahres.',
    },
  },
  categories: {
    title: 'Stunden nach Übung',
    total: 'insgesamt',
    more: '{{categoryCount}} weitere',
    other: 'Sonstiges',
    showAll: 'Alle Übungen anzeigen',
    showFewer: 'Weniger anzeigen',
  },
  opponent: { title: 'Gegner', seeAll: 'Alle Gegner anzeigen' },
  partner: { title: 'Doppelpartner', seeAll: 'Alle Doppelpartner anzeigen' },
  firstUse: {
    title: 'Noch keine Statistik',
    message: 'Trage ein Spiel oder ein Training ein, dann siehst du hier Siegquoten und Stunden.',
  },
  noMatches: {
    title: 'Noch keine Spiele',
    inPeriod: {
      all: 'Keine Spiele in diesem Zeitraum',
      official: 'Keine Wettkämpfe in diesem Zeitraum',
      practice: 'Keine Trainingsspiele in diesem Zeitraum',
    },
    message: 'Trage ein Spiel ein, dann siehst du deine Siegquote und wer dir nicht liegt.',
    showAll: 'Alle Spiele anzeigen',
  },
  noPractice: {
    title: 'Kein Training in diesem Zeitraum',
    message: 'Trage ein Training ein, dann siehst du, wofür du deine Zeit nutzt.',
  },
};
