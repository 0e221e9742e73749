import { parseInteger } from '../numbers';
import type { Game } from '../records';
import type { OwnMatchInput, ScoreRow } from './matchInput';
import {
  isGameFinished,
  validateGames,
  type GameErrorCode,
  type Score,
  type Side,
} from '../scoring/games';
import { computeMatchResult } from '../scoring/matchResult';

export const EMPTY_ROW: ScoreRow = { my: '', their: '' };

export interface ScorePosition {
  rowIndex: number;
  side: Side;
}

export interface ScoreRowError {
  index: number;
  code: GameErrorCode | 'missingScore';
}

export type GamesInput = Pick<OwnMatchInput, 'scoreRows' | 'bestOf' | 'terminationReason'>;

export function toScoreRows(games: readonly Score[]): ScoreRow[] {
  return games.map(({ my, their }) => ({ my: String(my), their: String(their) }));
}

/** Text that is not an integer becomes NaN, which `validateGames` reports. */
export function parseScoreRow({ my, their }: ScoreRow): Score {
  return { my: parseInteger(my) ?? NaN, their: parseInteger(their) ?? NaN };
}

export function toGames(scoreRows: readonly ScoreRow[]): Game[] {
  return scoreRows.map((row, index) => ({ index, ...parseScoreRow(row) }));
}

/** The result never ends in an empty row. */
export function setScoreText(
  scoreRows: readonly ScoreRow[],
  { rowIndex, side }: ScorePosition,
  text: string,
): ScoreRow[] {
  const rows = Array.from({ length: Math.max(scoreRows.length, rowIndex + 1) }, (_, index) => {
    const row = scoreRows[index] ?? EMPTY_ROW;
    return index === rowIndex ? { ...row, [side]: text.trim() } : row;
  });
  return dropTrailingEmptyRows(rows);
}

export function removeScoreRow(scoreRows: readonly ScoreRow[], rowIndex: number): ScoreRow[] {
  return dropTrailingEmptyRows(scoreRows.filter((_, index) => index !== rowIndex));
}

function dropTrailingEmptyRows(rows: ScoreRow[]): ScoreRow[] {
  const lastRow = rows.at(-1);
  return lastRow?.my === '' && lastRow.their === ''
    ? dropTrailingEmptyRows(rows.slice(0, -1))
    : rows;
}

export function validateScoreRows({
  scoreRows,
  bestOf,
  terminationReason,
}: GamesInput): ScoreRowError[] {
  const termination = terminationReason && { reason: terminationReason };
  return validateGames(toGames(scoreRows), bestOf, termination).map(({ index, code }) => {
    const hasEmptyField = Object.values(scoreRows[index]!).includes('');
    return { index, code: code === 'outOfRange' && hasEmptyField ? 'missingScore' : code };
  });
}

export function areRowsDecisive({ scoreRows, bestOf }: GamesInput): boolean {
  return computeMatchResult({ games: toGames(scoreRows), bestOf }).result !== 'incomplete';
}

/** The entered rows, and an empty one while the match needs another game. */
export function countNeededRows(input: GamesInput): number {
  const lastRow = input.scoreRows.at(-1);
  const needsNextRow =
    !lastRow ||
    (isGameFinished(parseScoreRow(lastRow)) &&
      input.scoreRows.length < input.bestOf &&
      !areRowsDecisive(input));
  return input.scoreRows.length + (needsNextRow ? 1 : 0);
}

/** Whether one more typed digit can finish the game, as when 12-1 is on its way to 12-10. */
export function canDigitFinishGame(row: ScoreRow, side: Side): boolean {
  return [...'0123456789'].some((digit) =>
    isGameFinished(parseScoreRow({ ...row, [side]: row[side] + digit })),
  );
}
