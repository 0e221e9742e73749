import { toTeamFields } from '@/domain/matchEntry/matchEdits';
import { createSubMatchInput, createTeamInput } from '@/domain/matchEntry/matchInput';
import { applyPreset, detectPreset, TEAM_PRESET_NAMES } from '@/domain/matchEntry/teamPresets';

import { buildTeamMatch } from '../../support/records';

const BLANK_TEAM = createTeamInput('');

test('4 singles + 1 doubles prefills five rows with the doubles third', () => {
  expect(
    applyPreset(BLANK_TEAM, 'fourSinglesOneDoubles').subMatches.map(({ format }) => format),
  ).toEqual(['singles', 'singles', 'doubles', 'singles', 'singles']);
});

test('an entered doubles moves into the doubles row of a preset', () => {
  const team = {
    ...BLANK_TEAM,
    subMatches: [{ ...createSubMatchInput(0, 'doubles'), played: true }],
  };

  expect(applyPreset(team, 'fourSinglesOneDoubles').subMatches.map(({ played }) => played)).toEqual(
    [false, false, true, false, false],
  );
});

test('a league preset removes the blank rows of the previous preset', () => {
  expect(applyPreset(applyPreset(BLANK_TEAM, 'olympic'), 'league14')).toMatchObject({
    scheduledSubMatchCount: 14,
    subMatches: [],
  });
});

test.each(TEAM_PRESET_NAMES)('the preset %s is recognized in a saved team match', (preset) => {
  expect(detectPreset(buildTeamMatch(toTeamFields(applyPreset(BLANK_TEAM, preset))))).toBe(preset);
});
