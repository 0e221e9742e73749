import type { MatchFormat } from '../records';
import {
  createOwnMatchInput,
  createSubMatchInput,
  isOwnMatchBlank,
  type MatchInput,
  type SubMatchInput,
} from './matchInput';

export function getUnusedKey(subMatches: readonly SubMatchInput[]): number {
  return Math.max(-1, ...subMatches.map(({ key }) => key)) + 1;
}

export function updateSubMatch(
  subMatches: readonly SubMatchInput[],
  key: number,
  changes: Partial<SubMatchInput>,
): SubMatchInput[] {
  return subMatches.map((subMatch) =>
    subMatch.key === key ? { ...subMatch, ...changes } : subMatch,
  );
}

/** A blank row takes its length and score mode from the user's other matches of the evening. */
export function markAsPlayed(subMatches: readonly SubMatchInput[], key: number): SubMatchInput[] {
  const { ownMatch } = subMatches.find((subMatch) => subMatch.key === key)!;
  const template = isOwnMatchBlank(ownMatch) ? subMatches.find(({ played }) => played) : undefined;
  const { bestOf, scoreMode } = template?.ownMatch ?? ownMatch;
  return updateSubMatch(subMatches, key, {
    played: true,
    ownMatch: { ...ownMatch, bestOf, scoreMode },
  });
}

export function moveSubMatch(
  subMatches: readonly SubMatchInput[],
  fromIndex: number,
  toIndex: number,
): SubMatchInput[] {
  const reordered = [...subMatches];
  reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));
  return reordered;
}

/** Moves the entered match into, or out of, a team match whose other side is still blank. */
export function changeFormat(input: MatchInput, format: MatchFormat): MatchInput {
  const { ownMatch, team } = input;
  if (
    format === 'team' &&
    input.format !== 'team' &&
    team.subMatches.length === 0 &&
    !isOwnMatchBlank(ownMatch)
  ) {
    const subMatch = { ...createSubMatchInput(0, input.format), played: true, ownMatch };
    return {
      ...input,
      format,
      ownMatch: createOwnMatchInput(),
      team: { ...team, subMatches: [subMatch] },
    };
  }
  if (format !== 'team' && input.format === 'team' && isOwnMatchBlank(ownMatch)) {
    const playedRows = team.subMatches.filter(({ played }) => played);
    const subMatch = playedRows.find((row) => row.format === format) ?? playedRows[0];
    // A team match of several rows stays whole, in case the user switches back.
    const subMatches = subMatch && team.subMatches.length === 1 ? [] : team.subMatches;
    return {
      ...input,
      format,
      ownMatch: subMatch?.ownMatch ?? ownMatch,
      team: { ...team, subMatches },
    };
  }
  return { ...input, format };
}
