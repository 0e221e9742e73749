import { computeMatchResult } from './matchResult';
import type { Game } from '../records';
import { getWinningScore, type Score } from './games';

export type ParsedScoreText = { games: Game[] } | { invalidToken: string };

/** Hyphens, dashes, the minus sign, and the long vowel mark that a Japanese keyboard types. */
const DASH_PATTERN = /[\u2010-\u2015\u2212\u30fc]/g;
/** Zero-width and direction marks, which come along with text copied from a chat. */
const INVISIBLE_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const TOKEN_SEPARATOR_PATTERN = /[ ,/|()[\]。・]+/;
/** The game count that a result service writes before the games: `3:1 (11:8, …)`. */
const LEADING_COUNT_PATTERN = /^[0-4][-:][0-4](?= ?\()/;
const FULL_SCORE_PATTERN = /^(\d{1,2})[-:](\d{1,2})$/;
const SHORTHAND_PATTERN = /^([-+]?)(\d{1,2})$/;

function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(DASH_PATTERN, '-')
    .replace(INVISIBLE_PATTERN, '')
    .trim()
    .replace(/[.。]$/, '')
    .replace(/[;、\n]/g, ',')
    .replace(/\s+/g, ' ')
    .replace(/ ?[:対] ?/g, ':');
}

/** Writes each full score as one token. */
function joinScorePairs(text: string): string {
  // Where commas separate the games, two numbers between them are one game: `11 8, 9 / 11`.
  const pairedText = text.includes(',')
    ? text.replace(/(^|[,(]) ?(\d+)[ /]+(\d+) ?(?=$|[,)])/g, '$1$2:$3')
    : text;
  return (
    pairedText
      // A lone slash joins two scores, as French players write 11/8. Otherwise it separates games.
      .replace(/(^|[ ,(])(\d+)\/(\d+)(?=$|[ ,)])/g, '$1$2:$3')
      // A minus followed by a space joins two scores; one attached only to a number is shorthand.
      .replace(/(\d) ?- (?=\d)/g, '$1-')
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
function parseGames(text: string): ParsedScoreText {
  const tokens = text.split(TOKEN_SEPARATOR_PATTERN).filter(Boolean);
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

export function parseScoreText(text: string): ParsedScoreText {
  const scoreText = joinScorePairs(normalizeText(text));
  const countToken = LEADING_COUNT_PATTERN.exec(scoreText)?.[0] ?? '';
  const parsedText = parseGames(scoreText.slice(countToken.length));
  const statedCount = parseFullScore(countToken);
  if (!statedCount || !('games' in parsedText)) {
    return parsedText;
  }
  const { gamesWon, gamesLost } = computeMatchResult(parsedText);
  const isCountCorrect = statedCount.my === gamesWon && statedCount.their === gamesLost;
  return isCountCorrect ? parsedText : { invalidToken: countToken };
}
