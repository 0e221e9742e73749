import type { stats as source } from '../en/stats';
import type { Translation } from '../types';

export const stats: Translation<typeof source> = {
  periodLabel: 'Période',
  period: { month: 'Mois', year: 'Année', all: 'Depuis le début' },
  chartSummary: '{{title}}. {{values}}',
  overallRecord: '{{record}} au total',
  teamDrawCount_one: '{{count}} rencontre nulle',
  teamDrawCount_other: '{{count}} rencontres nulles',
  matchCount_one: '{{count}} match',
  matchCount_other: '{{count}} matchs',
  ownMatches: {
    title: 'Vos propres matchs',
    description: 'Simples et doubles, y compris par équipes',
  },
  styles: {
    title: 'Face à chaque style',
    weakest: {
      attacker: 'Les attaquants vous posent le plus de problèmes.',
      'all-round': 'Les joueurs allround vous posent le plus de problèmes.',
      defender: 'Les défenseurs vous posent le plus de problèmes.',
      'pips-hitter': 'Les attaquants à picots vous posent le plus de problèmes.',
    },
    noWeakest: 'Pas encore de point faible. Il faut cinq matchs contre un style pour en juger.',
    noKnownStyle: 'Indiquez le style de jeu de vos adversaires pour voir lequel vous gêne le plus.',
  },
  trend: { month: 'Taux de victoire par mois', year: 'Taux de victoire par année' },
  closeGames: {
    title: 'Quand c’est serré',
    deciding: 'À la belle',
    deuce: 'Aux avantages',
    none: 'Aucune manche',
  },
  weeklyHours: {
    title: 'Entraînement par semaine',
    sessionCount_one: '{{count}} séance',
    sessionCount_other: '{{count}} séances',
    average: '{{hours}} par semaine en moyenne',
    barMeaning: {
      month: 'Chaque barre montre la semaine moyenne d’un mois.',
      year: 'Chaque barre montre la semaine moyenne d’une année.',
    },
  },
  categories: {
    title: 'Heures par exercice',
    total: 'au total',
    more: '{{categoryCount}} autres exercices',
    other: 'Autre',
    showAll: 'Voir tous les exercices',
    showFewer: 'Voir moins',
  },
  opponent: { title: 'Adversaires', seeAll: 'Voir tous les adversaires' },
  partner: { title: 'Partenaires de double', seeAll: 'Voir tous les partenaires' },
  firstUse: {
    title: 'Pas encore de stats',
    message: 'Notez un match ou une séance pour voir ici vos taux de victoire et vos heures.',
  },
  noMatches: {
    title: 'Pas encore de match',
    inPeriod: {
      all: 'Aucun match sur cette période',
      official: 'Aucun match officiel sur cette période',
      practice: 'Aucun match d’entraînement sur cette période',
    },
    message: 'Notez un match pour voir votre taux de victoire et les styles qui vous gênent.',
    showAll: 'Voir tous les matchs',
  },
  noPractice: {
    title: 'Aucune séance sur cette période',
    message: 'Notez une séance pour voir à quoi vous consacrez vos heures.',
  },
};
