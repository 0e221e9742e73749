import type { Game } from '../records';
import { getWinningScore, type Score } from './games';

export type ParsedScoreText = { games: Game[] } | { invalidToken: string };

/** Hyphens, dashes, the minus sign, and the long vowel mark that a Japanese keyboard types. */
const DASH_PATTERN = /[\u2010-\u2015\u2212\u30fc]/g;
/** Zero-width and direction marks, which come along with text copied from a chat. */
const INVISIBLE_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const TOKEN_SEPARATOR_PATTERN = /[\s,;/|()[\]、。・]+/;
const FULL_SCORE_PATTERN = /^(\d{1,2})[-:](\d{1,2})$/;
const SHORTHAND_PATTERN = /^([-+]?)(\d{1,2})$/;

function splitTokens(text: string): string[] {
  return (
    text
      .normalize('NFKC')
      .replace(DASH_PATTERN, '-')
      .replace(INVISIBLE_PATTERN, '')
      .replace(/\s+/g, ' ')
      .replace(/\. ?$/, '')
      .replace(/ ?[:対] ?/g, ':')
      // A lone slash joins two scores, as French players write 11/8. Otherwise it separates games.
      .replace(/(^|[ ,;(])(\d+)\/(\d+)(?=$|[ ,;)])/g, '$1$2:$3')
      // A minus followed by a space joins two scores; one attached only to a number is shorthand.
      .replace(/(\d) ?- (?=\d)/g, '$1-')
      .split(TOKEN_SEPARATOR_PATTERN)
      .filter(Boolean)
  );
}

function parseFullScore(token: string): Score | undefined {
  const match = FULL_SCORE_PATTERN.exec(token);
  return match ? { my: Number(match[1]), their: Number(match[2]) } : undefined;
}

/** A score sheet gives only the loser's points, with a minus for a lost game. */
function parseShorthand(token: string): Score | undefined {
  const match = SHORTHAND_PATTERN.exec(token);
  if (!match) {
    return undefined;
  }
  const losingScore = Number(match[2]);
  const winningScore = getWinningScore(losingScore);
  return match[1] === '-'
    ? { my: losingScore, their: winningScore }
    : { my: winningScore, their: losingScore };
}

/** The first token sets the notation, so text that mixes the two is rejected. */
export function parseScoreText(text: string): ParsedScoreText {
  const tokens = splitTokens(text);
  const parseToken = SHORTHAND_PATTERN.test(tokens[0] ?? '') ? parseShorthand : parseFullScore;
  const games: Game[] = [];
  for (const token of tokens) {
    const score = parseToken(token);
    if (!score) {
      return { invalidToken: token };
    }
    games.push({ index: games.length, ...score });
  }
  return { games };
}
