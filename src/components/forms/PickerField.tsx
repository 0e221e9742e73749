import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ValidationCode } from '@/domain/validation';
import { SPACING } from '@/theme';

import { ValidationMessage } from './ErrorMessage';
import { useFieldStyles } from './fieldStyles';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

/** What every field that opens a sheet accepts. */
export interface PickerAppearance {
  label: string;
  /** For a field whose icon or value explains it. Screen readers still read the label. */
  isLabelHidden?: boolean;
  placeholder?: string;
  error?: ValidationCode;
  /** Marks the field when its error message is shown elsewhere. */
  isInvalid?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface PickerFieldProps extends PickerAppearance {
  valueText: string | undefined;
  leading?: ReactNode;
  hasChevron?: boolean;
  renderSheet: (closeSheet: () => void) => ReactNode;
}

export function PickerField({
  label,
  isLabelHidden = false,
  placeholder = label,
  error,
  isInvalid = error !== undefined,
  style,
  valueText,
  leading,
  hasChevron = false,
  renderSheet,
}: PickerFieldProps): ReactNode {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={[fieldStyles.field, style]}>
      {!isLabelHidden && (
        <Text variant="section" aria-hidden>
          {label}
        </Text>
      )}
      <Touchable
        aria-label={valueText ? t('format.labeledValue', { label, value: valueText }) : label}
        onPress={() => setIsOpen(true)}
        style={[fieldStyles.box, isInvalid && fieldStyles.invalid]}
      >
        {leading}
        <Text color={valueText ? 'onSurface' : 'onSurfaceVariant'} style={styles.value}>
          {valueText || placeholder}
        </Text>
        {hasChevron && <Icon source={ChevronDown} size={18} />}
      </Touchable>
      <ValidationMessage code={error} />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </View>
  );
}

const styles = StyleSheet.create({
  value: { flexGrow: 1, flexShrink: 1, minWidth: 0, paddingVertical: SPACING.xs },
});
