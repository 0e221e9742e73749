import Joi from 'joi';

import type { Game, GameTotals, Termination } from '../records';

export const BEST_OF_OPTIONS = [3, 5, 7] as const;
export const MAX_GAME_COUNT = Math.max(...BEST_OF_OPTIONS);

const MAX_SCORE = 99;
export const WINNING_SCORE = 11;
const WINNING_MARGIN = 2;

export const SIDES = ['my', 'their'] as const;
export type Side = (typeof SIDES)[number];
export type Score = Pick<Game, Side>;

export type GameErrorCode =
  /** A score is not an integer from 0 to 99. */
  | 'outOfRange'
  /** Neither side has 11, as in 9-7. */
  | 'belowWinningScore'
  /** The lead is under two points, as in 11-10. */
  | 'marginTooSmall'
  /** The game ended before this score, as in 12-9 or 14-11. */
  | 'pastEndOfGame'
  /** One side had won the match before this game. */
  | 'matchAlreadyDecided';

export interface GameError {
  /** Position in the validated array. */
  index: number;
  code: GameErrorCode;
}

const scoreSchema = Joi.number().strict().integer().min(0).max(MAX_SCORE).required();

/** The winner's final score in a game that the other side lost with `losingScore` points. */
export function getWinningScore(losingScore: number): number {
  return Math.max(WINNING_SCORE, losingScore + WINNING_MARGIN);
}

export function isGameFinished({ my, their }: Score): boolean {
  return my > their ? my === getWinningScore(their) : their === getWinningScore(my);
}

export function getRequiredGameCount(bestOf: number): number {
  return Math.ceil(bestOf / 2);
}

function findScoreError(score: Score, mayBeUnfinished: boolean): GameErrorCode | undefined {
  if (scoreSchema.validate(score.my).error || scoreSchema.validate(score.their).error) {
    return 'outOfRange';
  }
  const higherScore = Math.max(score.my, score.their);
  if (higherScore > getWinningScore(Math.min(score.my, score.their))) {
    return 'pastEndOfGame';
  }
  if (mayBeUnfinished || isGameFinished(score)) {
    return undefined;
  }
  return higherScore < WINNING_SCORE ? 'belowWinningScore' : 'marginTooSmall';
}

/** Returns at most one error for each game. After a retirement the last game may be unfinished. */
export function validateGames(
  games: readonly Score[],
  bestOf: number,
  termination?: Pick<Termination, 'reason'>,
): GameError[] {
  const errors: GameError[] = [];
  const totals: GameTotals = { my: 0, their: 0 };
  games.forEach((game, index) => {
    const mayBeUnfinished = termination?.reason === 'retired' && index === games.length - 1;
    const code = isMatchDecided(totals, bestOf)
      ? 'matchAlreadyDecided'
      : findScoreError(game, mayBeUnfinished);
    if (code) {
      errors.push({ index, code });
    } else {
      totals[game.my > game.their ? 'my' : 'their'] += 1;
    }
  });
  return errors;
}

export function isMatchDecided({ my, their }: GameTotals, bestOf: number): boolean {
  return Math.max(my, their) >= getRequiredGameCount(bestOf);
}

/** Whether a match of `bestOf` games can reach this game count, finished or not. */
export function areGameTotalsValid({ my, their }: GameTotals, bestOf: number): boolean {
  const gameCountSchema = scoreSchema.max(getRequiredGameCount(bestOf));
  return (
    !gameCountSchema.validate(my).error &&
    !gameCountSchema.validate(their).error &&
    my + their <= bestOf
  );
}

/** Every game count that ends a match, from the clearest win to the clearest loss. */
export function listFinalGameTotals(bestOf: number): GameTotals[] {
  const requiredCount = getRequiredGameCount(bestOf);
  const wins = Array.from({ length: requiredCount }, (_, their) => ({ my: requiredCount, their }));
  return [...wins, ...wins.map(({ my, their }) => ({ my: their, their: my })).reverse()];
}
