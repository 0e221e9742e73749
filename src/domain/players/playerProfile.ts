import { hasKind, type KindFilter } from '../matches/matchFilter';
import {
  getOwnFormat,
  listOwnMatches,
  listPlayerMatches,
  type PlayerMatch,
} from '../matches/participants';
import type { MatchRecord, OwnFormat } from '../records';
import {
  addKeyedResult,
  getCountedResult,
  summarizeResults,
  type ResultSummary,
  type WinLossRecord,
} from '../statistics/winLossRecord';

/** Every result is the user's. */
export interface PlayerProfile {
  /** Newest first, walkovers and incomplete matches included. */
  playerMatches: readonly PlayerMatch[];
  headToHead: ResultSummary;
  headToHeadByFormat: Record<OwnFormat, WinLossRecord>;
  asPartner: ResultSummary;
}

function summarizePlayerMatches(playerMatches: readonly PlayerMatch[]): ResultSummary {
  return summarizeResults(playerMatches.map(({ ownMatch }) => ownMatch));
}

export function buildPlayerProfile(
  allPlayerMatches: readonly PlayerMatch[],
  kind: KindFilter,
): PlayerProfile {
  const playerMatches = allPlayerMatches.filter(({ match }) => hasKind(match, kind));
  const asOpponent = playerMatches.filter(({ role }) => role === 'opponent');
  const summarizeFormat = (format: OwnFormat): WinLossRecord =>
    summarizePlayerMatches(asOpponent.filter(({ ownMatch }) => getOwnFormat(ownMatch) === format));
  return {
    playerMatches,
    headToHead: summarizePlayerMatches(asOpponent),
    headToHeadByFormat: {
      singles: summarizeFormat('singles'),
      doubles: summarizeFormat('doubles'),
    },
    asPartner: summarizePlayerMatches(playerMatches.filter(({ role }) => role === 'partner')),
  };
}

/** Counts a team match once, as the Log lists it, however many of its sub-matches name the player. */
export function countMatchesOfPlayer(matches: readonly MatchRecord[], playerId: string): number {
  return new Set(listPlayerMatches(matches, playerId).map(({ match }) => match)).size;
}

/** The head-to-head record of every opponent with a counted result, by player id. */
export function computeHeadToHeadRecords(
  matches: readonly MatchRecord[],
): Map<string, WinLossRecord> {
  const records = new Map<string, WinLossRecord>();
  for (const match of matches) {
    for (const ownMatch of listOwnMatches(match)) {
      const result = getCountedResult(ownMatch);
      if (result) {
        for (const opponentId of ownMatch.opponentIds ?? []) {
          addKeyedResult(records, opponentId, result);
        }
      }
    }
  }
  return records;
}
