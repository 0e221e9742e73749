import { useEffect, useRef, type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useFieldStyles } from '@/components/forms/fieldStyles';
import {
  COMPACT_FONT_SCALE,
  createThemedStyles,
  FONT_FAMILIES,
  MIN_TOUCH_SIZE,
  RADIUS,
  TEXT_VARIANTS,
} from '@/theme';

interface ScoreInputProps extends Pick<
  TextInputProps,
  'value' | 'onChangeText' | 'onFocus' | 'onSubmitEditing'
> {
  label: string;
  isFocused: boolean;
  usesSystemKeyboard: boolean;
  status: 'open' | 'won' | 'lost' | 'invalid';
}

/** A real text input, so that hardware keyboards and screen readers work beside the keypad. */
export function ScoreInput({
  label,
  isFocused,
  usesSystemKeyboard,
  status,
  ...inputProps
}: ScoreInputProps): ReactNode {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const inputRef = useRef<TextInput>(null);

  // The system shows or hides its keyboard only on focus, so a change of keyboard focuses again.
  useEffect(() => {
    const input = isFocused ? inputRef.current : null;
    input?.focus();
    return () => input?.blur();
  }, [isFocused, usesSystemKeyboard]);

  return (
    <TextInput
      ref={inputRef}
      aria-label={label}
      inputMode={usesSystemKeyboard ? 'numeric' : 'none'}
      enterKeyHint="next"
      submitBehavior="submit"
      autoCorrect={false}
      autoComplete="off"
      selectTextOnFocus={inputProps.value !== ''}
      contextMenuHidden
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      style={[
        styles.input,
        styles[status],
        status === 'invalid' && fieldStyles.invalid,
        isFocused && fieldStyles.focused,
      ]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    height: MIN_TOUCH_SIZE,
    padding: 0,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.outline,
    outlineWidth: 0,
    outlineStyle: 'solid',
    textAlign: 'center',
    fontFamily: FONT_FAMILIES.medium,
    fontSize: TEXT_VARIANTS.header.fontSize,
  },
  open: { color: colors.onSurface },
  won: {
    color: colors.onSurface,
    fontFamily: FONT_FAMILIES.bold,
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  lost: { color: colors.onSurfaceVariant },
  invalid: { color: colors.error },
}));
