import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { TextButton } from '@/components/controls/TextButton';
import { Caption } from '@/components/display/Caption';
import { Text } from '@/components/display/Text';
import { MatchSides } from '@/components/matches/MatchSides';
import { useMatchTexts } from '@/components/matches/useMatchTexts';
import { toOwnMatchFields } from '@/domain/matchEntry/matchEdits';
import { getScoreSource } from '@/domain/matchEntry/matchInput';
import { countNeededRows } from '@/domain/matchEntry/scoreRows';
import { BEST_OF_OPTIONS, getRequiredGameCount } from '@/domain/scoring/games';
import { SPACING } from '@/theme';

import type { OwnMatchEditor } from '../useOwnMatchEditor';
import { GAME_LABEL_WIDTH, GameRow } from './GameRow';
import { GameTotalsFields } from './GameTotalsFields';
import { ScoreOptions } from './ScoreOptions';
import { TerminationFields } from './TerminationFields';

export function ScoreFields({ editor }: { editor: OwnMatchEditor }): ReactNode {
  const { t } = useTranslation();
  const { describeBestOf } = useMatchTexts();
  const { format, ownMatch, focus } = editor;
  const scoreSource = getScoreSource(ownMatch);
  const rowCount = Math.max(countNeededRows(ownMatch), focus ? focus.rowIndex + 1 : 0);

  return (
    <View style={styles.fields}>
      <View style={styles.header}>
        <Text variant="section" role="heading">
          {t('matchForm.games.title')}
        </Text>
        <View style={styles.bestOf}>
          <Caption aria-hidden style={styles.bestOfLabel}>
            {t('matchForm.games.bestOf')}
          </Caption>
          <SegmentedControl
            hasContentWidth
            label={t('matchForm.games.bestOf')}
            options={BEST_OF_OPTIONS.map((bestOf) => ({
              value: bestOf,
              label: t('matchForm.games.bestOfOption', {
                bestOf,
                requiredCount: getRequiredGameCount(bestOf),
              }),
              accessibilityLabel: describeBestOf(bestOf),
            }))}
            value={ownMatch.bestOf}
            onChange={(bestOf) => {
              editor.closeKeypad();
              editor.updateOwnMatch({ bestOf });
            }}
          />
        </View>
      </View>
      {ownMatch.terminationReason && (
        <TerminationFields editor={editor} reason={ownMatch.terminationReason} />
      )}
      {scoreSource === 'gameTotals' && <GameTotalsFields editor={editor} />}
      {scoreSource === 'games' && (
        <>
          <View style={styles.sides}>
            <MatchSides match={toOwnMatchFields(ownMatch, format)} layout="columns" />
          </View>
          {Array.from({ length: rowCount }, (_, rowIndex) => (
            <GameRow key={rowIndex} editor={editor} rowIndex={rowIndex} />
          ))}
        </>
      )}
      <View style={[styles.header, styles.actions]}>
        <ScoreOptions editor={editor} />
        {scoreSource === 'games' && rowCount < ownMatch.bestOf && (
          <TextButton
            label={t('matchForm.games.add')}
            icon={Plus}
            onPress={() => editor.setFocus({ rowIndex: rowCount, side: 'my' })}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 6 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  bestOf: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
  bestOfLabel: { flexShrink: 1 },
  sides: { marginLeft: GAME_LABEL_WIDTH },
  actions: { marginTop: -SPACING.xs },
});
