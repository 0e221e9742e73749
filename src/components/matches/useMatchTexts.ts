import { useTranslation } from 'react-i18next';

import { getOwnFormat, type OwnMatch } from '@/domain/matches/participants';
import { isTeamMatch, type MatchRecord, type SubMatch, type Termination } from '@/domain/records';
import { getRequiredGameCount } from '@/domain/scoring/games';
import { computeMatchResult, isWalkover } from '@/domain/scoring/matchResult';
import { useFormatters } from '@/i18n/FormattersContext';
import { joinDetails } from '@/i18n/textFormatters';

interface MatchTexts {
  /** "Singles", "Doubles" or "Team match". */
  describeFormat: (match: MatchRecord) => string;
  /** The games, or a team's matches, that each side won: "3–1". */
  describeScore: (match: MatchRecord | SubMatch) => string;
  /** The points of each game, and how the match ended if it was not played out. */
  describeGames: (match: OwnMatch) => string;
  describeTermination: (termination: Termination | undefined) => string | undefined;
  describeBestOf: (bestOf: number) => string;
}

export function useMatchTexts(): MatchTexts {
  const { t } = useTranslation();
  const { formatGames, formatScore } = useFormatters();

  function describeTermination(termination: Termination | undefined): string | undefined {
    return termination && t(`matches.termination.${termination.reason}.${termination.result}`);
  }

  return {
    describeTermination,
    describeFormat: (match) =>
      isTeamMatch(match) ? t('matches.teamMatch') : t(`matches.format.${getOwnFormat(match)}`),
    describeScore: (match) => {
      if ('rubbers' in match) {
        return formatScore(match.won, match.lost);
      }
      const { gamesWon, gamesLost } = computeMatchResult(match);
      return isWalkover(match) ? t('matches.walkoverScore') : formatScore(gamesWon, gamesLost);
    },
    describeGames: ({ games = [], termination }) =>
      joinDetails(formatGames(games), describeTermination(termination)),
    describeBestOf: (bestOf) =>
      t('matches.bestOf', { bestOf, requiredCount: getRequiredGameCount(bestOf) }),
  };
}
