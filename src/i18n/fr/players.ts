import type { players as source } from '../en/players';
import type { Translation } from '../types';

export const players: Translation<typeof source> = {
  title: 'Joueurs',
  description: 'Adversaires et partenaires',
  count_one: '{{count}} joueur',
  count_other: '{{count, number}} joueurs',
  style: {
    attacker: 'Attaquant',
    'all-round': 'Allround',
    defender: 'Défenseur',
    'pips-hitter': 'Attaquant picots',
    unknown: 'Inconnu',
  },
};
