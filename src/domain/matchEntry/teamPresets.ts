import type { OwnFormat, TeamMatch } from '../records';
import { createSubMatchInput, type TeamInput, type TeamPreset } from './matchInput';
import { getUnusedKey } from './subMatches';

interface PresetDefinition {
  scheduledCount?: number;
  /** The rows that the preset prefills. */
  formats?: readonly OwnFormat[];
}

const DEFAULT_CUSTOM_COUNT = 9;

export const TEAM_PRESETS: Readonly<Record<TeamPreset, PresetDefinition>> = {
  asEntered: {},
  fourSinglesOneDoubles: {
    scheduledCount: 5,
    formats: ['singles', 'singles', 'doubles', 'singles', 'singles'],
  },
  fiveSingles: {
    scheduledCount: 5,
    formats: ['singles', 'singles', 'singles', 'singles', 'singles'],
  },
  olympic: { scheduledCount: 5, formats: ['doubles', 'singles', 'singles', 'singles', 'singles'] },
  league10: { scheduledCount: 10 },
  league14: { scheduledCount: 14 },
  league16: { scheduledCount: 16 },
  league20: { scheduledCount: 20 },
  custom: { scheduledCount: DEFAULT_CUSTOM_COUNT },
};

export const TEAM_PRESET_NAMES = Object.keys(TEAM_PRESETS) as TeamPreset[];

/** The preset is not stored: it follows from the scheduled count and the order of the formats. */
export function detectPreset({ scheduledSubMatchCount, rubbers }: TeamMatch): TeamPreset {
  const matchingPreset = TEAM_PRESET_NAMES.find((preset) => {
    const { scheduledCount, formats } = TEAM_PRESETS[preset];
    return (
      scheduledCount === scheduledSubMatchCount &&
      (!formats || rubbers.every(({ format }, index) => format === formats[index]))
    );
  });
  return matchingPreset ?? 'custom';
}

/** Replaces the blank rows. An entered row takes the first prefilled row of its format. */
export function applyPreset(team: TeamInput, preset: TeamPreset): TeamInput {
  const { scheduledCount, formats = [] } = TEAM_PRESETS[preset];
  const firstKey = getUnusedKey(team.subMatches);
  const enteredRows = team.subMatches.filter(
    ({ played, teammateResult }) => played || teammateResult !== 'incomplete',
  );
  const presetRows = formats.map((format, index) => {
    const enteredIndex = enteredRows.findIndex((row) => row.format === format);
    return enteredIndex === -1
      ? createSubMatchInput(firstKey + index, format)
      : enteredRows.splice(enteredIndex, 1)[0]!;
  });
  return {
    ...team,
    preset,
    scheduledSubMatchCount: scheduledCount,
    subMatches: [...presetRows, ...enteredRows],
  };
}
