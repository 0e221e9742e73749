import type { Journal } from '../journal';
import { listOwnMatches, type OwnMatch } from '../matches/participants';
import type { MatchRecord, Player } from '../records';
import { rankStyles, type StyleRecord } from './styleRecords';
import {
  addKeyedResult,
  addResult,
  createWinLossRecord,
  getCountedResult,
  type CountedResult,
  type WinLossRecord,
} from './winLossRecord';
import { isGameFinished, WINNING_SCORE, type Score } from '../scoring/games';
import { DEFAULT_BEST_OF } from '../scoring/matchResult';

const DEUCE_SCORE = WINNING_SCORE - 1;

export interface PlayerRecord extends WinLossRecord {
  playerId: string;
}

/** Covers the singles, doubles and sub-matches that the user won or lost, without walkovers. */
export interface OwnMatchStatistics {
  total: WinLossRecord;
  decidingGames: WinLossRecord;
  /** Games that went past 10-10. */
  deuceGames: WinLossRecord;
  styles: StyleRecord[];
  opponents: PlayerRecord[];
  partners: PlayerRecord[];
}

/** Most matches first. The sort is stable, so ties keep the insertion order of `records`. */
function rankPlayers(records: ReadonlyMap<string, WinLossRecord>): PlayerRecord[] {
  return Array.from(records, ([playerId, record]) => ({ playerId, ...record })).sort(
    (first, second) => second.wins + second.losses - (first.wins + first.losses),
  );
}

function hasFinishedDecidingGame({
  bestOf = DEFAULT_BEST_OF,
  games,
  gameTotals,
}: OwnMatch): boolean {
  if (gameTotals) {
    return gameTotals.my + gameTotals.their === bestOf;
  }
  const lastPossibleGame = games?.[bestOf - 1];
  return lastPossibleGame !== undefined && isGameFinished(lastPossibleGame);
}

function isFinishedDeuceGame(game: Score): boolean {
  return game.my >= DEUCE_SCORE && game.their >= DEUCE_SCORE && isGameFinished(game);
}

/** `matches` must be sorted newest first, which ranks the more recent of two tied players higher. */
export function computeOwnMatchStatistics(
  matches: readonly MatchRecord[],
  players: Journal['players'],
): OwnMatchStatistics {
  const total = createWinLossRecord();
  const decidingGames = createWinLossRecord();
  const deuceGames = createWinLossRecord();
  const styles = new Map<Player['style'], WinLossRecord>();
  const opponents = new Map<string, WinLossRecord>();
  const partners = new Map<string, WinLossRecord>();

  function addGameResults(match: OwnMatch, result: CountedResult): void {
    if (hasFinishedDecidingGame(match)) {
      addResult(decidingGames, result);
    }
    for (const game of match.games ?? []) {
      if (isFinishedDeuceGame(game)) {
        addResult(deuceGames, game.my > game.their ? 'win' : 'loss');
      }
    }
  }

  function addPlayerResults(
    { partnerId, opponentIds = [] }: OwnMatch,
    result: CountedResult,
  ): void {
    let previousStyle: Player['style'] | undefined;
    for (const opponentId of opponentIds) {
      addKeyedResult(opponents, opponentId, result);
      const style = players.get(opponentId)?.style ?? 'unknown';
      // A doubles match against two players of one style counts once for that style.
      if (style !== previousStyle) {
        addKeyedResult(styles, style, result);
      }
      previousStyle = style;
    }
    if (partnerId) {
      addKeyedResult(partners, partnerId, result);
    }
  }

  for (const match of matches) {
    for (const ownMatch of listOwnMatches(match)) {
      const result = getCountedResult(ownMatch);
      if (result) {
        addResult(total, result);
        addGameResults(ownMatch, result);
        addPlayerResults(ownMatch, result);
      }
    }
  }

  return {
    total,
    decidingGames,
    deuceGames,
    styles: rankStyles(styles),
    opponents: rankPlayers(opponents),
    partners: rankPlayers(partners),
  };
}
