import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ValidationCode } from '@/domain/validation';
import { FONT_FAMILIES, SPACING, TEXT_VARIANTS, useTheme } from '@/theme';

import { ValidationMessage } from './ErrorMessage';
import { useFieldStyles } from './fieldStyles';
import { UncontrolledInput, type UncontrolledInputProps } from './UncontrolledInput';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

export interface TextFieldProps extends Omit<UncontrolledInputProps, 'style'> {
  label: string;
  /** For a field whose icon or placeholder explains it. Screen readers still read the label. */
  isLabelHidden?: boolean;
  icon?: LucideIcon;
  trailing?: ReactNode;
  error?: ValidationCode;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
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
        <UncontrolledInput
          aria-label={label}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={2}
          {...inputProps}
          onFocusChange={setIsFocused}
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
