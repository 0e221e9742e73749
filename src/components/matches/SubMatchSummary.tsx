import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SubMatch } from '@/domain/records';
import { SPACING } from '@/theme';

import { MatchSides } from './MatchSides';
import { ResultBadge } from './ResultBadge';
import { SUB_MATCH_NUMBER_WIDTH } from './SubMatchNumber';
import { useMatchTexts } from './useMatchTexts';
import { Caption } from '../display/Caption';
import { Text } from '../display/Text';

/** The game count and result of a sub-match, for the end of its first line. */
export function SubMatchOutcome({ subMatch }: { subMatch: SubMatch }): ReactNode {
  const { describeScore } = useMatchTexts();
  return (
    <View style={styles.outcome}>
      {subMatch.played && <Text variant="rowScore">{describeScore(subMatch)}</Text>}
      <ResultBadge result={subMatch.result} size="medium" />
    </View>
  );
}

interface SubMatchSummaryProps {
  subMatch: SubMatch;
  onPressPlayer?: (playerId: string) => void;
}

/** The players and games of a sub-match that the user played, indented under its number. */
export function SubMatchSummary({ subMatch, onPressPlayer }: SubMatchSummaryProps): ReactNode {
  const { describeGames } = useMatchTexts();
  return (
    <View style={styles.summary}>
      <MatchSides match={subMatch} layout="inline" onPressPlayer={onPressPlayer} />
      <Caption>{describeGames(subMatch)}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  summary: { flexShrink: 1, marginLeft: SUB_MATCH_NUMBER_WIDTH },
});
