import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isTeamMatch, type MatchRecord, type SubMatch } from '@/domain/records';
import { useFormatters } from '@/i18n/FormattersContext';
import { joinDetails } from '@/i18n/textFormatters';
import { useJournal } from '@/stores/hooks';
import { createThemedStyles, RADIUS, scaleWithFont, SPACING } from '@/theme';

import { KindTag } from './KindTag';
import { MatchSides } from './MatchSides';
import { ResultBadge } from './ResultBadge';
import { useMatchTexts } from './useMatchTexts';
import { Touchable } from '../controls/Touchable';
import { Caption } from '../display/Caption';
import { TILE_SIZE } from '../display/IconTile';
import { Text } from '../display/Text';
import { useRowActions } from '../lists/SwipeToDelete';

/** With less room for the details, the kind's tag wraps below them. */
const MIN_DETAILS_WIDTH = 128;

interface MatchRowProps {
  match: MatchRecord;
  /** Shows this sub-match of the team match `match` in place of the team's result. */
  subMatch?: SubMatch;
  /** For a list that is not grouped by day. */
  showsDate?: boolean;
  /** For a list of one tournament's matches. */
  hidesTournament?: boolean;
}

/** A match in any list. Pressing it opens the match. */
export const MatchRow = memo(function MatchRow({
  match,
  subMatch,
  showsDate = false,
  hidesTournament = false,
}: MatchRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const rowActions = useRowActions();
  const { formatDate } = useFormatters();
  const { describeFormat, describeGames, describeScore } = useMatchTexts();
  const tournament = useJournal('tournaments').get(match.tournamentId ?? '');
  const shownMatch = subMatch ?? match;

  return (
    <Touchable
      onPress={() => navigation.navigate('MatchDetail', { matchId: match.id })}
      style={styles.row}
      {...rowActions}
    >
      <View style={styles.summary}>
        <ResultBadge result={shownMatch.result} />
        <View style={styles.texts}>
          <View style={styles.line}>
            <View style={styles.texts}>
              {'rubbers' in shownMatch ? (
                <Text variant="bodyBold">{`${t('matches.versus')} ${shownMatch.theirTeam || t('matches.opposingTeam')}`}</Text>
              ) : (
                <MatchSides match={shownMatch} layout="inline" />
              )}
            </View>
            <Text variant="rowScore">{describeScore(shownMatch)}</Text>
          </View>
          {!('rubbers' in shownMatch) && <Caption>{describeGames(shownMatch)}</Caption>}
          <View style={[styles.line, styles.lastLine]}>
            <Caption style={[styles.details, { flexBasis: scaleWithFont(MIN_DETAILS_WIDTH) }]}>
              {joinDetails(
                showsDate && formatDate(match.date, 'short'),
                describeFormat(match),
                !hidesTournament && tournament?.name,
                match.round,
              )}
            </Caption>
            <KindTag kind={match.kind} />
          </View>
        </View>
      </View>
      {isTeamMatch(match) && !subMatch && <PlayedSubMatches subMatches={match.rubbers} />}
    </Touchable>
  );
});

function PlayedSubMatches({ subMatches }: { subMatches: readonly SubMatch[] }): ReactNode {
  const styles = useStyles();
  const { describeScore } = useMatchTexts();
  const playedSubMatches = subMatches.filter(({ played }) => played);
  return (
    playedSubMatches.length > 0 && (
      <View style={styles.subMatches}>
        {playedSubMatches.map((subMatch, index) => (
          <View key={index} style={styles.line}>
            <ResultBadge result={subMatch.result} size="small" />
            <View style={[styles.texts, styles.besideSmallBadge]}>
              <MatchSides match={subMatch} layout="nested" />
            </View>
            <Text variant="captionBold" style={styles.besideSmallBadge}>
              {describeScore(subMatch)}
            </Text>
          </View>
        ))}
      </View>
    )
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: SPACING.sm, paddingVertical: SPACING.md },
  summary: { flexDirection: 'row', gap: SPACING.md },
  line: { flexDirection: 'row', gap: SPACING.sm },
  lastLine: { flexWrap: 'wrap', alignItems: 'flex-end', rowGap: 2 },
  details: { flexGrow: 1, flexShrink: 1 },
  texts: { flex: 1 },
  subMatches: {
    gap: 6,
    marginLeft: TILE_SIZE + SPACING.md,
    padding: SPACING.sm,
    borderRadius: RADIUS.input,
    backgroundColor: colors.background,
  },
  besideSmallBadge: { paddingTop: 2 },
}));
