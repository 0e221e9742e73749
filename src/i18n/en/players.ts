export const players = {
  title: 'Players',
  description: 'Opponents and partners',
  count_one: '{{count}} player',
  count_other: '{{count, number}} players',
  style: {
    attacker: 'Attacker',
    'all-round': 'All-round',
    defender: 'Defender',
    'pips-hitter': 'Pips hitter',
    unknown: 'Unknown',
  },
};
