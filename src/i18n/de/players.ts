import type { players as source } from '../en/players';
import type { Translation } from '../types';

export const players: Translation<typeof source> = {
  title: 'Spieler',
  description: 'Gegner und Doppelpartner',
  count_one: '{{count}} Spieler',
  count_other: '{{count, number}} Spieler',
  style: {
    attacker: 'Angriffsspieler',
    'all-round': 'Allrounder',
    defender: 'Abwehrspieler',
    'pips-hitter': 'Noppen-Angreifer',
    unknown: 'Unbekannt',
  },
};
