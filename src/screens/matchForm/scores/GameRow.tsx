import { use, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '@/components/controls/TextButton';
import { Caption } from '@/components/display/Caption';
import { ErrorMessage } from '@/components/forms/ErrorMessage';
import { FormScrollContext } from '@/components/forms/FormScrollContext';
import { applyTypedText, getNextPosition, isRowBeingEntered } from '@/domain/matchEntry/scoreEntry';
import {
  countNeededRows,
  EMPTY_ROW,
  parseScoreRow,
  removeScoreRow,
} from '@/domain/matchEntry/scoreRows';
import { isGameFinished, type Side } from '@/domain/scoring/games';
import { COMPACT_FONT_SCALE, SPACING } from '@/theme';

import type { OwnMatchEditor } from '../useOwnMatchEditor';
import { ScoreInput } from './ScoreInput';

export const GAME_LABEL_WIDTH = '30%';

interface GameRowProps {
  editor: OwnMatchEditor;
  rowIndex: number;
}

export function GameRow({ editor, rowIndex }: GameRowProps): ReactNode {
  const { t } = useTranslation();
  const { ownMatch, errors, focus, setFocus, closeKeypad, updateOwnMatch } = editor;
  const rowRef = useRef<View>(null);
  const formScroll = use(FormScrollContext);
  const row = ownMatch.scoreRows[rowIndex] ?? EMPTY_ROW;
  const score = parseScoreRow(row);
  const number = rowIndex + 1;
  const hasFocus = focus?.rowIndex === rowIndex;
  const errorCode = errors.scoreRows?.find(
    (error) => error.index === rowIndex && !isRowBeingEntered(error, ownMatch.scoreRows, focus),
  )?.code;

  useEffect(() => {
    if (hasFocus) {
      formScroll?.revealView(rowRef);
    }
  }, [formScroll, hasFocus, errorCode]);

  function focusNextField(side: Side): void {
    const nextPosition = getNextPosition({ rowIndex, side });
    if (nextPosition.rowIndex < Math.max(number, countNeededRows(ownMatch))) {
      setFocus(nextPosition);
    } else {
      closeKeypad();
    }
  }

  function removeRow(): void {
    closeKeypad();
    updateOwnMatch({ scoreRows: removeScoreRow(ownMatch.scoreRows, rowIndex) });
  }

  function renderInput(side: Side): ReactNode {
    const position = { rowIndex, side };
    const outcome = score[side] === Math.max(score.my, score.their) ? 'won' : 'lost';
    const status = isGameFinished(score) ? outcome : 'open';
    return (
      <ScoreInput
        label={t(`matchForm.games.score.${side}`, { number })}
        value={row[side]}
        status={errorCode ? 'invalid' : status}
        isFocused={hasFocus && focus.side === side}
        usesSystemKeyboard={editor.usesSystemKeyboard}
        onFocus={() => setFocus(position)}
        onChangeText={(text) => editor.applyEntryResult(applyTypedText(ownMatch, position, text))}
        onSubmitEditing={() => focusNextField(side)}
      />
    );
  }

  return (
    <View ref={rowRef} collapsable={false} style={styles.container}>
      <View style={styles.row}>
        <Caption aria-hidden maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.label}>
          {t('matchForm.games.game', { number })}
        </Caption>
        {renderInput('my')}
        <Caption aria-hidden align="center" style={styles.separator}>
          {t('format.score', { my: '', their: '' })}
        </Caption>
        {renderInput('their')}
      </View>
      {errorCode && <ErrorMessage message={t(`matchForm.gameErrors.${errorCode}`)} />}
      {(errorCode === 'matchAlreadyDecided' || errorCode === 'missingScore') && (
        <TextButton
          label={t('matchForm.games.remove', { number })}
          color="error"
          onPress={removeRow}
          style={styles.removeButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { width: GAME_LABEL_WIDTH },
  separator: { width: SPACING.xl },
  removeButton: { alignSelf: 'flex-end', marginVertical: -SPACING.sm },
});
