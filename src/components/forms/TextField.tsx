import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import type { ValidationCode } from '@/domain/validation';
import { FONT_FAMILIES, SPACING, TEXT_VARIANTS, useTheme } from '@/theme';

import { ValidationMessage } from './ErrorMessage';
import { useFieldStyles } from './fieldStyles';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

export interface TextFieldProps extends Omit<
  TextInputProps,
  'defaultValue' | 'maxLength' | 'style'
> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** For a field whose icon or placeholder explains it. Screen readers still read the label. */
  isLabelHidden?: boolean;
  icon?: LucideIcon;
  trailing?: ReactNode;
  error?: ValidationCode;
  style?: StyleProp<ViewStyle>;
}

/**
 * The native input is uncontrolled, because a controlled value or `maxLength` interrupts Japanese
 * composition on iOS. A `value` that the user did not type remounts the input with that text.
 */
export function TextField({
  label,
  value,
  onChangeText,
  isLabelHidden = false,
  icon,
  trailing,
  error,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [input, setInput] = useState({ key: 0, initialText: value, text: value });
  const [previousValue, setPreviousValue] = useState(value);

  if (value !== previousValue) {
    setPreviousValue(value);
    if (value !== input.text) {
      setInput({ key: input.key + 1, initialText: value, text: value });
      setIsFocused(false);
    }
  }

  return (
    <View style={[fieldStyles.field, style]}>
      {!isLabelHidden && (
        <Text variant="section" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[fieldStyles.box, isFocused && fieldStyles.focused, error && fieldStyles.invalid]}
      >
        {icon && <Icon source={icon} size={18} />}
        <TextInput
          key={input.key}
          aria-label={label}
          defaultValue={input.initialText}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={2}
          {...inputProps}
          onChangeText={(text) => {
            setInput({ ...input, text });
            onChangeText(text);
          }}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.onSurface },
          ]}
        />
        {trailing}
      </View>
      <ValidationMessage code={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  // No line height: iOS shifts single-line text down when it has one.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: FONT_FAMILIES.medium,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
  multiline: {
    minHeight: 96,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    textAlignVertical: 'top',
  },
});
