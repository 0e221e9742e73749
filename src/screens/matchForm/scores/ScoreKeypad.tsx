import { useIsFocused } from '@react-navigation/native';
import Delete from 'lucide-react-native/icons/delete';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Keyboard from 'lucide-react-native/icons/keyboard';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/controls/IconButton';
import { TextButton } from '@/components/controls/TextButton';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/display/Icon';
import { Text } from '@/components/display/Text';
import { useBackHandler } from '@/components/overlays/useBackHandler';
import { applyEraseKey, applyScoreKey, type ScoreFocus } from '@/domain/matchEntry/scoreEntry';
import { WINNING_SCORE } from '@/domain/scoring/games';
import { COMPACT_FONT_SCALE, createThemedStyles, RADIUS, SPACING } from '@/theme';

import { ResultLine } from '../ResultLine';
import { useLiveResults } from '../useLiveResults';
import type { OwnMatchEditor } from '../useOwnMatchEditor';

const KEY_SCORES = Array.from({ length: 16 }, (_, score) => score);

interface ScoreKeypadProps {
  editor: OwnMatchEditor;
  focus: ScoreFocus;
}

export function ScoreKeypad({ editor, focus }: ScoreKeypadProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { describeOwnMatch } = useLiveResults();
  const { ownMatch, usesSystemKeyboard, toggleSystemKeyboard, closeKeypad, applyEntryResult } =
    editor;
  useBackHandler(closeKeypad, useIsFocused());

  return (
    <View
      role="group"
      aria-label={t('matchForm.keypad.label')}
      style={[styles.panel, { paddingBottom: bottom + SPACING.sm }]}
    >
      <View style={styles.header}>
        <ResultLine liveResult={describeOwnMatch(ownMatch, focus)}>
          {usesSystemKeyboard && (
            <IconButton
              icon={Grid3x3}
              size={20}
              color="primary"
              accessibilityLabel={t('matchForm.keypad.useKeypad')}
              onPress={toggleSystemKeyboard}
            />
          )}
          <TextButton label={t('common.done')} onPress={closeKeypad} />
        </ResultLine>
      </View>
      {!usesSystemKeyboard && (
        <View style={styles.keys}>
          {KEY_SCORES.map((score) => (
            <KeypadKey
              key={score}
              label={String(score)}
              isEmphasized={score === WINNING_SCORE}
              onPress={() => applyEntryResult(applyScoreKey(ownMatch, focus, score))}
            >
              <Text
                variant="header"
                color={score === WINNING_SCORE ? 'onPrimary' : 'onSurface'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {score}
              </Text>
            </KeypadKey>
          ))}
          <KeypadKey label={t('matchForm.keypad.useKeyboard')} onPress={toggleSystemKeyboard}>
            <Icon source={Keyboard} size={22} />
          </KeypadKey>
          <KeypadKey
            label={t('matchForm.keypad.erase')}
            onPress={() => applyEntryResult(applyEraseKey(ownMatch, focus))}
          >
            <Icon source={Delete} size={22} />
          </KeypadKey>
        </View>
      )}
    </View>
  );
}

interface KeypadKeyProps extends PropsWithChildren {
  label: string;
  isEmphasized?: boolean;
  onPress: () => void;
}

function KeypadKey({ label, isEmphasized = false, onPress, children }: KeypadKeyProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.keyTarget}>
      <View style={[styles.key, isEmphasized && styles.emphasizedKey]}>{children}</View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.backgroundTinted,
    boxShadow: `0 -2px 10px ${colors.shadow}`,
  },
  header: { paddingHorizontal: SPACING.sm },
  keys: { flexDirection: 'row', flexWrap: 'wrap' },
  keyTarget: { width: '16.66%', height: 54, padding: 3 },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 2px ${colors.shadow}`,
  },
  emphasizedKey: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
