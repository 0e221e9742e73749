import type { TeamResult, Termination } from '../records';
import { isWalkover } from '../scoring/matchResult';

export interface WinLossRecord {
  wins: number;
  losses: number;
  draws: number;
}

export type CountedResult = Exclude<TeamResult, 'incomplete'>;

export interface ResultSummary extends WinLossRecord {
  /** The last five counted results, oldest first. */
  recentResults: CountedResult[];
}

/** A Match, a TeamMatch or a SubMatch. */
interface MatchWithResult {
  result: TeamResult;
  termination?: Termination;
}

const RECENT_RESULT_COUNT = 5;

export function createWinLossRecord(): WinLossRecord {
  return { wins: 0, losses: 0, draws: 0 };
}

/** Mutates `record`, so that one pass over a journal allocates nothing for each match. */
export function addResult(record: WinLossRecord, result: CountedResult): void {
  if (result === 'win') {
    record.wins += 1;
  } else if (result === 'loss') {
    record.losses += 1;
  } else {
    record.draws += 1;
  }
}

export function addKeyedResult<Key>(
  records: Map<Key, WinLossRecord>,
  key: Key,
  result: CountedResult,
): void {
  let record = records.get(key);
  if (!record) {
    record = createWinLossRecord();
    records.set(key, record);
  }
  addResult(record, result);
}

/** A whole percentage that ignores draws; undefined without a win or a loss. */
export function computeWinRate({ wins, losses }: WinLossRecord): number | undefined {
  return wins + losses === 0 ? undefined : Math.round((100 * wins) / (wins + losses));
}

/** Undefined for an incomplete match or a walkover, which no record or win rate counts. */
export function getCountedResult(match: MatchWithResult): CountedResult | undefined {
  return match.result === 'incomplete' || isWalkover(match) ? undefined : match.result;
}

/** `matches` must be sorted newest first. */
export function summarizeResults(matches: readonly MatchWithResult[]): ResultSummary {
  const summary: ResultSummary = { ...createWinLossRecord(), recentResults: [] };
  for (const match of matches) {
    const result = getCountedResult(match);
    if (result) {
      addResult(summary, result);
      if (summary.recentResults.length < RECENT_RESULT_COUNT) {
        summary.recentResults.unshift(result);
      }
    }
  }
  return summary;
}
