import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Text } from '@/components/display/Text';
import { ErrorMessage } from '@/components/forms/ErrorMessage';
import { useFieldStyles } from '@/components/forms/fieldStyles';
import { COMPACT_FONT_SCALE, createThemedStyles, SPACING, TEXT_VARIANTS, useTheme } from '@/theme';

interface CodeFieldProps {
  errorMessage: string | undefined;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

/** One input instead of six, so that paste, autofill and screen readers work as in any field. */
export function CodeField({ errorMessage, onChangeText, onSubmit }: CodeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const label = t('sync.signIn.code.label');
  const isInvalid = errorMessage !== undefined;
  return (
    <View style={fieldStyles.field}>
      <Text variant="section" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        cursorColor={colors.primary}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          fieldStyles.box,
          styles.input,
          isFocused && fieldStyles.focused,
          isInvalid && fieldStyles.invalid,
        ]}
      />
      {isInvalid && <ErrorMessage message={errorMessage} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    minHeight: 64,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.onSurface,
    fontFamily: TEXT_VARIANTS.title.fontFamily,
    fontSize: TEXT_VARIANTS.title.fontSize,
    letterSpacing: SPACING.md,
    textAlign: 'center',
  },
}));
