import { createPlayer, OWN_PLAYER_ID } from '@/domain/players/players';
import type { Player, Unsaved } from '@/domain/records';

import type { Random } from './random';

export type SamplePlayer = Unsaved<Player>;

export const OWN_CLUB = 'Northside TTC';
export const OTHER_CLUBS = [
  'Riverside TTC',
  'Harbour TTC',
  'TTC Blau-Weiß',
  'AS Montreuil',
  'Old Town Spinners',
];

const FIRST_NAMES = [
  'Anna',
  'Mateo',
  'Haruto',
  'Chloé',
  'Piotr',
  'Mei',
  'Omar',
  'Sören',
  'Inès',
  'David',
  'Sakura',
  'Liam',
  'Nina',
];
const LAST_NAMES = [
  'Müller',
  'Dubois',
  'Tanaka',
  'Novák',
  'Silva',
  'Kowalski',
  'Chen',
  'O’Neill',
  'Schneider-Lindqvist',
  'Rossi',
  'Haddad',
];
const INVERTED_RUBBERS = ['Tenergy 05', 'Rakza 7', 'Hurricane 3', 'Evolution MX-P', 'Fastarc G-1'];
const STYLES = [
  'attacker',
  'attacker',
  'all-round',
  'all-round',
  'defender',
  'pips-hitter',
  'unknown',
] as const;

/** The first is the user's doubles partner. */
const REGULAR_PLAYERS: readonly Partial<SamplePlayer>[] = [
  { name: 'Yui Sato', club: OWN_CLUB, style: 'all-round', hand: 'left' },
  { name: 'Jonas Weber', club: OWN_CLUB, style: 'attacker' },
  {
    name: 'Kenji Mori',
    club: 'Harbour TTC',
    style: 'defender',
    hand: 'left',
    notes: 'Long pips on the backhand. Be patient, then attack the middle.',
  },
  { name: 'Luc Martin', club: 'Riverside TTC', style: 'attacker' },
  {
    name: 'Emma Roy',
    club: 'Riverside TTC',
    style: 'pips-hitter',
    notes: 'Hits flat and early. Serve long with no spin.',
  },
  { name: 'Tom Baker', club: 'Old Town Spinners', style: 'all-round' },
  { name: 'Lena Koch', club: 'TTC Blau-Weiß', style: 'attacker' },
];

const BACKHANDS: Partial<Record<Player['style'], Partial<SamplePlayer>>> = {
  defender: { bhRubber: 'Curl P1V', bhRubberType: 'longPips' },
  'pips-hitter': { bhRubber: 'Moristo SP', bhRubberType: 'shortPips' },
};

export const OWN_PLAYER: SamplePlayer = {
  ...createPlayer(OWN_PLAYER_ID, 'Alex'),
  club: OWN_CLUB,
  hand: 'right',
  style: 'attacker',
  grip: 'shakehand',
  fhRubber: 'Dignics 09C',
  fhRubberType: 'inverted',
  bhRubber: 'Rozena',
  bhRubberType: 'inverted',
};

export function generatePlayers(random: Random, playerCount: number): SamplePlayer[] {
  return Array.from({ length: playerCount }, (_, index) => {
    const name = `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`;
    const style = REGULAR_PLAYERS[index]?.style ?? random.pickItem(STYLES);
    return {
      ...createPlayer(random.createId(), name),
      club: random.pickItem(OTHER_CLUBS),
      style,
      hand: random.pickBoolean(0.15) ? 'left' : 'right',
      grip: random.pickBoolean(0.1) ? 'penhold' : 'shakehand',
      fhRubber: random.pickItem(INVERTED_RUBBERS),
      fhRubberType: 'inverted',
      bhRubber: random.pickItem(INVERTED_RUBBERS),
      bhRubberType: 'inverted',
      ...BACKHANDS[style],
      ...REGULAR_PLAYERS[index],
    };
  });
}
