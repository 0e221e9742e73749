import type { LocalDate } from '../dates';
import type {
  GameTotals,
  MatchFormat,
  MatchKind,
  MatchResult,
  OwnFormat,
  SubMatch,
  Termination,
} from '../records';
import type { Side } from '../scoring/games';
import { DEFAULT_BEST_OF } from '../scoring/matchResult';

/** The text of a game's two score fields. */
export type ScoreRow = Record<Side, string>;

/** A singles or doubles that the user played, as entered. Fields that do not apply are kept. */
export interface OwnMatchInput {
  partnerId?: string;
  firstOpponentId?: string;
  secondOpponentId?: string;
  bestOf: number;
  scoreMode: 'games' | 'gameTotals';
  scoreRows: ScoreRow[];
  gameTotals: GameTotals;
  terminationReason?: Termination['reason'];
  terminationResult?: Termination['result'];
}

export interface SubMatchInput {
  /** Identifies the row while rows are reordered. */
  key: number;
  format: OwnFormat;
  played: boolean;
  teammateResult: MatchResult;
  ownMatch: OwnMatchInput;
  /** Holds the fields that a newer version of the app added. */
  stored?: SubMatch;
}

export type TeamPreset =
  | 'asEntered'
  | 'fourSinglesOneDoubles'
  | 'fiveSingles'
  | 'olympic'
  | 'league10'
  | 'league14'
  | 'league16'
  | 'league20'
  | 'custom';

export interface TeamInput {
  myTeam: string;
  theirTeam: string;
  preset: TeamPreset;
  scheduledSubMatchCount?: number;
  subMatches: SubMatchInput[];
  unlistedWinCount: number;
  unlistedLossCount: number;
}

/** The state of the match form. It is JSON, so that it can be stored as a draft. */
export interface MatchInput {
  format: MatchFormat;
  kind: MatchKind;
  date: LocalDate;
  tournamentId?: string;
  /** Set for a tournament that is not stored yet. It is saved with the match, on the match's date. */
  newTournamentName?: string;
  round: string;
  notes: string;
  ownMatch: OwnMatchInput;
  team: TeamInput;
}

export function createOwnMatchInput(): OwnMatchInput {
  return {
    bestOf: DEFAULT_BEST_OF,
    scoreMode: 'games',
    scoreRows: [],
    gameTotals: { my: 0, their: 0 },
  };
}

export function createSubMatchInput(key: number, format: OwnFormat): SubMatchInput {
  return {
    key,
    format,
    played: false,
    teammateResult: 'incomplete',
    ownMatch: createOwnMatchInput(),
  };
}

export function createTeamInput(myTeam: string): TeamInput {
  return {
    myTeam,
    theirTeam: '',
    preset: 'asEntered',
    subMatches: [],
    unlistedWinCount: 0,
    unlistedLossCount: 0,
  };
}

export function isOwnMatchBlank(ownMatch: OwnMatchInput): boolean {
  return (
    ownMatch.firstOpponentId === undefined &&
    ownMatch.secondOpponentId === undefined &&
    ownMatch.terminationReason === undefined &&
    ownMatch.scoreRows.length === 0 &&
    ownMatch.gameTotals.my + ownMatch.gameTotals.their === 0
  );
}

/** Which score counts. A walkover has none. */
export function getScoreSource(ownMatch: OwnMatchInput): OwnMatchInput['scoreMode'] | undefined {
  return ownMatch.terminationReason === 'walkover' ? undefined : ownMatch.scoreMode;
}
