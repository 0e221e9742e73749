import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/display/Avatar';
import { Caption } from '@/components/display/Caption';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { KindTag } from '@/components/matches/KindTag';
import { MatchSides } from '@/components/matches/MatchSides';
import { useMatchTexts } from '@/components/matches/useMatchTexts';
import { VersusLayout } from '@/components/matches/VersusLayout';
import { isTeamMatch, type MatchRecord } from '@/domain/records';
import { getRequiredWinCount } from '@/domain/scoring/teamResult';
import { useFormatters } from '@/i18n/FormattersContext';
import { capitalizeText, joinDetails } from '@/i18n/textFormatters';
import { SPACING } from '@/theme';

import { GamesTable } from './GamesTable';
import { ResultStamp } from './ResultStamp';

interface ResultCardProps {
  match: MatchRecord;
  onPressPlayer?: (playerId: string) => void;
}

export function ResultCard({ match, onPressPlayer }: ResultCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { describeBestOf, describeScore, describeTermination } = useMatchTexts();
  const score = (
    <View style={styles.score}>
      <Text variant="scoreLarge">{describeScore(match)}</Text>
      <ResultStamp result={match.result} />
    </View>
  );

  return (
    <Card hasTape>
      <View style={styles.header}>
        <Text variant="script" style={styles.date}>
          {capitalizeText(formatDate(match.date, 'heading', 'always'))}
        </Text>
        <KindTag kind={match.kind} />
      </View>
      {isTeamMatch(match) ? (
        <>
          <VersusLayout
            ownSide={{
              avatars: <Avatar icon={Shield} tone="primary" />,
              names: <Text variant="bodyBold">{match.myTeam || t('matches.yourTeam')}</Text>,
            }}
            opposingSide={{
              avatars: <Avatar icon={Shield} tone="secondary" />,
              names: (
                <Text variant="bodyBold" align="right">
                  {match.theirTeam || t('matches.opposingTeam')}
                </Text>
              ),
            }}
          >
            {score}
          </VersusLayout>
          <Caption align="center">
            {joinDetails(
              match.round,
              t('matches.firstTo', { requiredCount: getRequiredWinCount(match) }),
            )}
          </Caption>
        </>
      ) : (
        <>
          <MatchSides match={match} layout="versus" onPressPlayer={onPressPlayer}>
            {score}
          </MatchSides>
          {match.games.length > 0 && (
            <GamesTable games={match.games} isDoubles={match.partnerId !== undefined} />
          )}
          <Caption align="center">
            {joinDetails(
              match.round,
              describeBestOf(match.bestOf),
              match.gameTotals && t('matches.detail.gameCountOnly'),
              describeTermination(match.termination),
            )}
          </Caption>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  date: { flex: 1 },
  score: { alignItems: 'center' },
});
