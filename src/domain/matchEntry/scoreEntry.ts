import type { ScoreRow } from './matchInput';
import {
  areRowsDecisive,
  canDigitFinishGame,
  EMPTY_ROW,
  parseScoreRow,
  setScoreText,
  validateScoreRows,
  type ScoreRowError,
  type GamesInput,
  type ScorePosition,
} from './scoreRows';
import { getWinningScore, isGameFinished, WINNING_SCORE } from '../scoring/games';

export interface ScoreFocus extends ScorePosition {
  /** The text was typed, so another digit may follow. */
  isTyping?: boolean;
}

export interface EntryResult {
  scoreRows: ScoreRow[];
  /** The field to focus next. Undefined closes the keypad. */
  position: ScoreFocus | undefined;
}

export function getNextPosition({ rowIndex, side }: ScorePosition): ScorePosition {
  return side === 'my' ? { rowIndex, side: 'their' } : { rowIndex: rowIndex + 1, side: 'my' };
}

function getPreviousPosition({ rowIndex, side }: ScorePosition): ScorePosition {
  return side === 'their' || rowIndex === 0
    ? { rowIndex, side: 'my' }
    : { rowIndex: rowIndex - 1, side: 'their' };
}

/** One key enters a whole score. In an empty row, a losing score also fills in the winner's. */
export function applyScoreKey(
  input: GamesInput,
  position: ScorePosition,
  score: number,
): EntryResult {
  const { rowIndex, side } = position;
  const otherPosition: ScorePosition = { rowIndex, side: side === 'my' ? 'their' : 'my' };
  const { my, their } = input.scoreRows[rowIndex] ?? EMPTY_ROW;

  let scoreRows = setScoreText(input.scoreRows, position, String(score));
  if (my === '' && their === '' && score < WINNING_SCORE) {
    scoreRows = setScoreText(scoreRows, otherPosition, String(getWinningScore(score)));
  }

  // A correction of the first field is usually followed by one of the second.
  const startsCorrection = side === 'my' && my !== '';
  if (startsCorrection || !isGameFinished(parseScoreRow(scoreRows[rowIndex]!))) {
    return { scoreRows, position: otherPosition };
  }
  const isLastGame = areRowsDecisive({ ...input, scoreRows }) || rowIndex + 1 >= input.bestOf;
  return { scoreRows, position: isLastGame ? undefined : { rowIndex: rowIndex + 1, side: 'my' } };
}

/** Clears the focused field or, when it is empty, the one before it. */
export function applyEraseKey({ scoreRows }: GamesInput, position: ScorePosition): EntryResult {
  const erasedPosition = scoreRows[position.rowIndex]?.[position.side]
    ? position
    : getPreviousPosition(position);
  return { scoreRows: setScoreText(scoreRows, erasedPosition, ''), position: erasedPosition };
}

/** Typed text never fills in or moves to another field, or typing 11 would enter 1-11. */
export function applyTypedText(
  input: GamesInput,
  position: ScorePosition,
  text: string,
): EntryResult {
  const scoreRows = setScoreText(input.scoreRows, position, text);
  const typedInput = { ...input, scoreRows };
  const isEntryComplete =
    position.side === 'their' &&
    areRowsDecisive(typedInput) &&
    validateScoreRows(typedInput).length === 0 &&
    !canDigitFinishGame(scoreRows[position.rowIndex] ?? EMPTY_ROW, position.side);
  return { scoreRows, position: isEntryComplete ? undefined : { ...position, isTyping: true } };
}

/** Whether `error` only reflects that the focused row is half entered, and so stays hidden. */
export function isRowBeingEntered(
  { index, code }: ScoreRowError,
  scoreRows: readonly ScoreRow[],
  focus: ScoreFocus | undefined,
): boolean {
  if (focus?.rowIndex !== index || code === 'matchAlreadyDecided') {
    return false;
  }
  return (
    code === 'missingScore' ||
    (focus.isTyping === true && canDigitFinishGame(scoreRows[index]!, focus.side))
  );
}
