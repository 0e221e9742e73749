import type {
  Game,
  Match,
  OwnFormat,
  Player,
  SubMatch,
  TeamMatch,
  Unsaved,
} from '@/domain/records';
import { getWinningScore } from '@/domain/scoring/games';
import { computeMatchResult, DEFAULT_BEST_OF } from '@/domain/scoring/matchResult';
import { computeTeamResult } from '@/domain/scoring/teamResult';

import { OTHER_CLUBS, type SamplePlayer } from './players';
import type { Random } from './random';

export interface SampleContext {
  random: Random;
  partner: SamplePlayer;
  opponents: readonly SamplePlayer[];
}

type MatchOccasion = Pick<Match, 'date' | 'kind' | 'createdAt' | 'tournamentId' | 'round'>;

const GAME_WIN_PROBABILITIES: Record<Player['style'], number> = {
  attacker: 0.6,
  'all-round': 0.6,
  defender: 0.4,
  'pips-hitter': 0.5,
  unknown: 0.55,
};
const LOSING_SCORES = [3, 4, 5, 6, 6, 7, 7, 8, 8, 8, 9, 9, 9, 10, 10, 11, 12];
const LEAGUE_FORMATS = ['singles', 'singles', 'doubles', 'singles', 'singles'] as const;
const MATCH_NOTES = [
  'Short serves to the forehand worked. Stay close to the table.',
  'Rushed the opening loop. Wait for the long push.',
  'Lost focus at 9–9. Slow down between points.',
  'Blocking down the line won most of the long rallies.',
];

function generateOwnMatch({ random, partner, opponents }: SampleContext, format: OwnFormat) {
  const players = random.pickItems(opponents, format === 'doubles' ? 2 : 1);
  const games: Game[] = [];
  while (computeMatchResult({ games }).result === 'incomplete') {
    const losingScore = random.pickItem(LOSING_SCORES);
    const winningScore = getWinningScore(losingScore);
    const isWon = random.pickBoolean(GAME_WIN_PROBABILITIES[players[0]!.style]);
    games.push({
      index: games.length,
      my: isWon ? winningScore : losingScore,
      their: isWon ? losingScore : winningScore,
    });
  }
  return {
    format,
    bestOf: DEFAULT_BEST_OF,
    ...(format === 'doubles' && { partnerId: partner.id }),
    opponentIds: players.map(({ id }) => id),
    games,
  };
}

export function generateMatch(
  context: SampleContext,
  format: OwnFormat,
  occasion: MatchOccasion,
): Unsaved<Match> {
  const { random } = context;
  const ownMatch = generateOwnMatch(context, format);
  return {
    id: random.createId(),
    ...occasion,
    ...ownMatch,
    ...computeMatchResult(ownMatch),
    ...(random.pickBoolean(0.3) && { notes: random.pickItem(MATCH_NOTES) }),
  };
}

/** The user plays the first singles and the doubles. */
export function generateTeamMatch(
  context: SampleContext,
  occasion: MatchOccasion,
): Unsaved<TeamMatch> {
  const { random } = context;
  const rubbers = LEAGUE_FORMATS.map((format, index): SubMatch => {
    if (index === 0 || format === 'doubles') {
      const ownMatch = generateOwnMatch(context, format);
      return {
        order: index + 1,
        played: true,
        ...ownMatch,
        result: computeMatchResult(ownMatch).result,
      };
    }
    return {
      order: index + 1,
      played: false,
      format,
      result: random.pickBoolean(0.55) ? 'win' : 'loss',
    };
  });
  const scoring = { rubbers, scheduledSubMatchCount: rubbers.length };
  return {
    id: random.createId(),
    ...occasion,
    myTeam: 'Northside II',
    theirTeam: random.pickItem(OTHER_CLUBS),
    ...scoring,
    ...computeTeamResult(scoring),
  };
}
