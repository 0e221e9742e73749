import Joi from 'joi';

import { MAX_SUB_MATCH_COUNT, MIN_SCHEDULED_SUB_MATCH_COUNT } from '../limits';
import type { OwnFormat } from '../records';
import { areGameTotalsValid } from '../scoring/games';
import { computeTeamResult } from '../scoring/teamResult';
import {
  defineMessages,
  findValidationCode,
  notesSchema,
  optionalNameSchema,
  type ValidationCode,
} from '../validation';
import { toOwnMatchFields, toTeamFields } from './matchEdits';
import {
  getScoreSource,
  type MatchInput,
  type OwnMatchInput,
  type SubMatchInput,
  type TeamInput,
} from './matchInput';
import { validateScoreRows, type ScoreRowError } from './scoreRows';

export interface OwnMatchErrors {
  partner?: ValidationCode;
  opponents?: ValidationCode;
  scoreRows?: ScoreRowError[];
  gameTotals?: ValidationCode;
  termination?: ValidationCode;
}

export interface TeamErrors {
  myTeam?: ValidationCode;
  theirTeam?: ValidationCode;
  scheduledCount?: ValidationCode;
  resultCount?: ValidationCode;
  /** In the order of `TeamInput.subMatches`. */
  subMatches?: OwnMatchErrors[];
}

export interface MatchErrors {
  round?: ValidationCode;
  notes?: ValidationCode;
  ownMatch: OwnMatchErrors;
  team: TeamErrors;
}

const scheduledCountSchema = Joi.number()
  .min(MIN_SCHEDULED_SUB_MATCH_COUNT)
  .max(MAX_SUB_MATCH_COUNT)
  .messages(defineMessages({ '*': 'scheduledCountInvalid' }));

/** Whether any field of `errors`, at any depth, holds an error code. */
export function hasErrors(errors: object): boolean {
  return Object.values(errors).some((value) =>
    typeof value === 'object' ? hasErrors(value) : value !== undefined,
  );
}

function validatePlayers(
  input: OwnMatchInput,
  format: OwnFormat,
  areOpponentsOptional: boolean,
): OwnMatchErrors {
  const { partnerId, opponentIds } = toOwnMatchFields(input, format);
  const isDoubles = format === 'doubles';
  const partner = isDoubles && partnerId === undefined ? 'partnerRequired' : undefined;
  if (new Set([partnerId, ...opponentIds]).size <= opponentIds.length) {
    return { partner, opponents: 'duplicatePlayer' };
  }
  if (opponentIds.length < (isDoubles ? 2 : 1) && !areOpponentsOptional) {
    return { partner, opponents: isDoubles ? 'twoOpponentsRequired' : 'opponentRequired' };
  }
  return { partner };
}

export function validateScoring(input: OwnMatchInput): OwnMatchErrors {
  const scoreSource = getScoreSource(input);
  const hasInvalidTotals =
    scoreSource === 'gameTotals' && !areGameTotalsValid(input.gameTotals, input.bestOf);
  return {
    scoreRows: scoreSource === 'games' ? validateScoreRows(input) : undefined,
    gameTotals: hasInvalidTotals ? 'gameTotalsInvalid' : undefined,
    termination:
      input.terminationReason && !input.terminationResult ? 'terminationResultRequired' : undefined,
  };
}

function validateSubMatch({ played, format, ownMatch }: SubMatchInput): OwnMatchErrors {
  // A short-handed team gives a walkover without naming a player.
  const areOpponentsOptional = ownMatch.terminationReason === 'walkover';
  return played
    ? { ...validatePlayers(ownMatch, format, areOpponentsOptional), ...validateScoring(ownMatch) }
    : {};
}

function validateResultCount(team: TeamInput): ValidationCode | undefined {
  const { won, lost } = computeTeamResult(toTeamFields(team));
  if (won + lost > (team.scheduledSubMatchCount ?? Infinity)) {
    return 'moreResultsThanScheduled';
  }
  const enteredCount = team.subMatches.length + team.unlistedWinCount + team.unlistedLossCount;
  return enteredCount > MAX_SUB_MATCH_COUNT ? 'tooManySubMatches' : undefined;
}

export function validateTeam(team: TeamInput): TeamErrors {
  return {
    myTeam: findValidationCode(optionalNameSchema, team.myTeam),
    theirTeam: findValidationCode(optionalNameSchema, team.theirTeam),
    scheduledCount: findValidationCode(scheduledCountSchema, team.scheduledSubMatchCount),
    resultCount: validateResultCount(team),
    subMatches: team.subMatches.map(validateSubMatch),
  };
}

export function validateMatchInput({
  format,
  round,
  notes,
  ownMatch,
  team,
}: MatchInput): MatchErrors {
  return {
    round: findValidationCode(optionalNameSchema, round),
    notes: findValidationCode(notesSchema, notes),
    ownMatch:
      format === 'team'
        ? {}
        : { ...validatePlayers(ownMatch, format, false), ...validateScoring(ownMatch) },
    team: format === 'team' ? validateTeam(team) : {},
  };
}
