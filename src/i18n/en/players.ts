export const players = {
  style: {
    attacker: 'Attacker',
    'all-round': 'All-round',
    defender: 'Defender',
    'pips-hitter': 'Pips hitter',
    unknown: 'Unknown',
  },
};
