import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { parseInteger } from '@/domain/numbers';
import {
  COMPACT_FONT_SCALE,
  createThemedStyles,
  FONT_FAMILIES,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  TEXT_VARIANTS,
} from '@/theme';

import { IconButton } from './IconButton';
import { Text } from '../display/Text';

interface StepperProps {
  label: string;
  value: number;
  min?: number;
  max: number;
  /** A typed value can lie outside `min` and `max`, so the form validates it. */
  onChange: (value: number) => void;
  onFocus?: () => void;
}

/** A labeled count that is typed, or changed by one with two buttons. */
export function Stepper({
  label,
  value,
  min = 0,
  max,
  onChange,
  onFocus,
}: StepperProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Text style={styles.label}>{label}</Text>
      <View style={styles.control}>
        <IconButton
          icon={Minus}
          size={20}
          color="primary"
          accessibilityLabel={t('common.decrease', { label })}
          isDisabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <TextInput
          aria-label={label}
          value={String(value)}
          onChangeText={(text) => onChange(text === '' ? 0 : (parseInteger(text) ?? value))}
          onFocus={onFocus}
          inputMode="numeric"
          selectTextOnFocus
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.value}
        />
        <IconButton
          icon={Plus}
          size={20}
          color="primary"
          accessibilityLabel={t('common.increase', { label })}
          isDisabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  value: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: 0,
    textAlign: 'center',
    color: colors.onSurface,
    fontFamily: FONT_FAMILIES.bold,
    fontSize: TEXT_VARIANTS.header.fontSize,
  },
}));
