import { applyChanges, EMPTY_JOURNAL } from '@/domain/journal';
import { toMatchInput } from '@/domain/matchEntry/initialInput';
import { buildMatchEdits } from '@/domain/matchEntry/matchEdits';
import type { MatchInput } from '@/domain/matchEntry/matchInput';
import { toScoreRows } from '@/domain/matchEntry/scoreRows';
import { changeFormat, moveSubMatch, updateSubMatch } from '@/domain/matchEntry/subMatches';
import type { MatchRecord } from '@/domain/records';

import { generateSampleJournal } from '../../../dev/sampleJournal';
import {
  buildMatch,
  buildOwnSubMatch,
  buildTeamMatch,
  buildTeammateSubMatch,
  TODAY,
  WON_GAMES,
} from '../../support/records';

function buildEdits(stored: MatchRecord, editInput = (input: MatchInput) => input) {
  return buildMatchEdits(editInput(toMatchInput(stored)), {
    stored,
    newId: 'new-id',
    now: '2027-01-21T12:00:00.000Z',
  });
}

test('saving an unchanged form leaves each sample match as it was', () => {
  const { matches } = applyChanges(
    EMPTY_JOURNAL,
    generateSampleJournal({ recordCount: 200, today: TODAY }),
  );

  expect(matches.flatMap((match) => buildEdits(match))).toEqual(
    matches.map((record) => ({ type: expect.any(String), record })),
  );
});

test('an edit keeps fields that a newer version added', () => {
  const stored = { ...buildMatch(), ratingChange: 12 };

  expect(buildEdits(stored)).toMatchObject([{ record: { ratingChange: 12 } }]);
});

test('a moved sub-match takes its unknown fields along and is renumbered', () => {
  const ownSubMatch = { ...buildOwnSubMatch(), table: 4 };
  const stored = buildTeamMatch({ rubbers: [ownSubMatch, buildTeammateSubMatch('loss')] });

  const edits = buildEdits(stored, (input) => ({
    ...input,
    team: { ...input.team, subMatches: moveSubMatch(input.team.subMatches, 0, 1) },
  }));

  expect(edits).toMatchObject([
    {
      record: {
        rubbers: [
          { order: 1, played: false },
          { order: 2, table: 4 },
        ],
      },
    },
  ]);
});

test('a sub-match handed to a teammate keeps only its result', () => {
  const [edit] = buildEdits(buildTeamMatch({ rubbers: [buildOwnSubMatch()] }), (input) => ({
    ...input,
    team: {
      ...input.team,
      subMatches: updateSubMatch(input.team.subMatches, 0, { played: false }),
    },
  }));

  expect(edit).toHaveProperty('record.rubbers', [
    { order: 1, format: 'singles', played: false, result: 'win' },
  ]);
});

test('a doubles saved as singles drops the partner and the second opponent', () => {
  const stored = buildMatch({
    format: 'doubles',
    partnerId: 'partner',
    opponentIds: ['first', 'second'],
  });

  expect(buildEdits(stored, (input) => changeFormat(input, 'singles'))).toMatchObject([
    { record: { id: stored.id, partnerId: undefined, opponentIds: ['first'] } },
  ]);
});

test('a singles saved as a team match becomes its first sub-match and is deleted', () => {
  const stored = buildMatch({ tournamentId: 'cup' });

  expect(buildEdits(stored, (input) => changeFormat(input, 'team'))).toMatchObject([
    {
      type: 'TeamMatch',
      record: { id: 'new-id', tournamentId: 'cup', rubbers: [{ played: true, games: WON_GAMES }] },
    },
    { type: 'Match', deletedId: stored.id },
  ]);
});

test('a singles that was completed as a sub-match keeps those games when it changes back', () => {
  const stored = buildMatch({ games: WON_GAMES.slice(0, 1) });

  const edits = buildEdits(stored, (input) => {
    const teamInput = changeFormat(input, 'team');
    const ownMatch = { ...input.ownMatch, scoreRows: toScoreRows(WON_GAMES) };
    const subMatches = updateSubMatch(teamInput.team.subMatches, 0, { ownMatch });
    return changeFormat({ ...teamInput, team: { ...teamInput.team, subMatches } }, 'singles');
  });

  expect(edits).toMatchObject([{ record: { games: WON_GAMES, result: 'win' } }]);
});

test('a walkover stores no games', () => {
  const edits = buildEdits(buildMatch(), (input) => ({
    ...input,
    ownMatch: { ...input.ownMatch, terminationReason: 'walkover', terminationResult: 'loss' },
  }));

  expect(edits).toMatchObject([{ record: { games: [], result: 'loss', gamesWon: 0 } }]);
});
