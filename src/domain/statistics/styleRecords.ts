import type { Player } from '../records';
import type { WinLossRecord } from './winLossRecord';

type Style = Player['style'];
export type KnownStyle = Exclude<Style, 'unknown'>;

export interface StyleRecord<RecordStyle extends Style = Style> extends WinLossRecord {
  style: RecordStyle;
}

const MIN_WEAKEST_STYLE_MATCH_COUNT = 5;

/** Unrounded, so that two styles with the same displayed percentage still have an order. */
function computeWinFraction({ wins, losses }: Pick<WinLossRecord, 'wins' | 'losses'>): number {
  return wins / (wins + losses);
}

export function hasKnownStyle(record: StyleRecord): record is StyleRecord<KnownStyle> {
  return record.style !== 'unknown';
}

/** Highest win rate first, and the style `unknown` last. */
export function rankStyles(recordsByStyle: ReadonlyMap<Style, WinLossRecord>): StyleRecord[] {
  return Array.from(recordsByStyle, ([style, record]) => ({ style, ...record })).sort(
    (first, second) =>
      Number(hasKnownStyle(second)) - Number(hasKnownStyle(first)) ||
      computeWinFraction(second) - computeWinFraction(first) ||
      first.losses - second.losses,
  );
}

/**
 * The last of `rankedRecords` with five matches and a loss. A style with a win rate above that of
 * all known styles together is never named: it is only the first to reach five matches.
 */
export function findWeakestStyle(rankedRecords: readonly StyleRecord[]): KnownStyle | undefined {
  const knownRecords = rankedRecords.filter(hasKnownStyle);
  const candidate = knownRecords
    .filter(({ wins, losses }) => losses > 0 && wins + losses >= MIN_WEAKEST_STYLE_MATCH_COUNT)
    .at(-1);
  const total = {
    wins: knownRecords.reduce((sum, { wins }) => sum + wins, 0),
    losses: knownRecords.reduce((sum, { losses }) => sum + losses, 0),
  };
  return candidate && computeWinFraction(candidate) <= computeWinFraction(total)
    ? candidate.style
    : undefined;
}
