import type { players as source } from '../en/players';
import type { Translation } from '../types';

export const players: Translation<typeof source> = {
  style: {
    attacker: 'Angriffsspieler',
    'all-round': 'Allrounder',
    defender: 'Abwehrspieler',
    'pips-hitter': 'Noppen-Angreifer',
    unknown: 'Unbekannt',
  },
};
