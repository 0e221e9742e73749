import { useTranslation } from 'react-i18next';

import { useMatchTexts } from '@/components/matches/useMatchTexts';
import { toOwnMatchFields, toTeamFields } from '@/domain/matchEntry/matchEdits';
import type { OwnMatchInput, TeamInput } from '@/domain/matchEntry/matchInput';
import { hasErrors, validateScoring, validateTeam } from '@/domain/matchEntry/matchValidation';
import { isRowBeingEntered, type ScoreFocus } from '@/domain/matchEntry/scoreEntry';
import type { Score } from '@/domain/scoring/games';
import { computeMatchResult, isWalkover } from '@/domain/scoring/matchResult';
import { computeTeamResult, getRequiredWinCount } from '@/domain/scoring/teamResult';
import type { CountedResult } from '@/domain/statistics/winLossRecord';
import { useFormatters } from '@/i18n/FormattersContext';

export interface LiveResult {
  text: string;
  /** Follows `text` where there is room. */
  detail?: string;
  /** Set once the match is decided. */
  result?: CountedResult;
  status?: 'empty' | 'invalid';
}

interface LiveResults {
  describeOwnMatch: (ownMatch: OwnMatchInput, focus?: ScoreFocus) => LiveResult;
  describeTeam: (team: TeamInput) => LiveResult;
}

export function useLiveResults(): LiveResults {
  const { t } = useTranslation();
  const { formatScore } = useFormatters();
  const { describeTermination } = useMatchTexts();

  function describeStanding(subject: 'own' | 'team', { my, their }: Score): LiveResult {
    const standing = my > their ? 'leading' : 'trailing';
    const key = my === their ? 'level' : (`${subject}.${standing}` as const);
    return {
      text: t(`matchForm.result.${key}`, { score: formatScore(my, their) }),
      detail: t('matchForm.result.notFinished'),
    };
  }

  function describeOwnMatch(ownMatch: OwnMatchInput, focus?: ScoreFocus): LiveResult {
    const errors = validateScoring(ownMatch);
    const rowError = errors.scoreRows?.find(
      (error) => !isRowBeingEntered(error, ownMatch.scoreRows, focus),
    );
    if (rowError) {
      return {
        text: t('matchForm.result.checkGame', { number: rowError.index + 1 }),
        status: 'invalid',
      };
    }
    if (errors.gameTotals) {
      return { text: t('matchForm.result.checkScore'), status: 'invalid' };
    }
    if (errors.termination) {
      return { text: t('matchForm.result.chooseWinner'), status: 'empty' };
    }

    const fields = toOwnMatchFields(ownMatch, 'singles');
    const { result, gamesWon, gamesLost } = computeMatchResult(fields);
    if (result !== 'incomplete') {
      const scoreText = t(`matchForm.result.own.${result}`, {
        score: formatScore(gamesWon, gamesLost),
      });
      const terminationText = describeTermination(fields.termination);
      return terminationText && isWalkover(fields)
        ? { text: terminationText, result }
        : { text: scoreText, detail: terminationText, result };
    }
    return gamesWon + gamesLost === 0
      ? { text: t('matchForm.result.empty'), status: 'empty' }
      : describeStanding('own', { my: gamesWon, their: gamesLost });
  }

  function describeTeam(team: TeamInput): LiveResult {
    const { scheduledCount, resultCount } = validateTeam(team);
    const hasInvalidScore = team.subMatches.some(
      ({ played, ownMatch }) => played && hasErrors(validateScoring(ownMatch)),
    );
    if (scheduledCount || resultCount || hasInvalidScore) {
      return { text: t('matchForm.result.checkScore'), status: 'invalid' };
    }

    const fields = toTeamFields(team);
    const { result, won, lost } = computeTeamResult(fields);
    const requiredCountText = t('matches.firstTo', { requiredCount: getRequiredWinCount(fields) });
    if (won + lost === 0) {
      const detail = team.scheduledSubMatchCount === undefined ? undefined : requiredCountText;
      return { text: t('matchForm.result.team.empty'), detail, status: 'empty' };
    }
    if (result === 'incomplete') {
      return { ...describeStanding('team', { my: won, their: lost }), detail: requiredCountText };
    }
    const key = result === 'draw' ? result : (`team.${result}` as const);
    return {
      text: t(`matchForm.result.${key}`, { score: formatScore(won, lost) }),
      detail: requiredCountText,
      result,
    };
  }

  return { describeOwnMatch, describeTeam };
}
