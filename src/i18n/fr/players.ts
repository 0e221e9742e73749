import type { players as source } from '../en/players';
import type { Translation } from '../types';

export const players: Translation<typeof source> = {
  style: {
    attacker: 'Attaquant',
    'all-round': 'Allround',
    defender: 'Défenseur',
    'pips-hitter': 'Attaquant picots',
    unknown: 'Inconnu',
  },
};
