import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { COMPACT_FONT_SCALE, createThemedStyles, RADIUS, SPACING } from '@/theme';

import { Text } from '../display/Text';
import { IconButton } from './IconButton';

interface StepperProps {
  label: string;
  value: number;
  min?: number;
  max: number;
  onChange: (value: number) => void;
}

/** A labeled row with a small count and buttons that change it by one. */
export function Stepper({ label, value, min = 0, max, onChange }: StepperProps): ReactNode {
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
        <Text
          variant="header"
          align="center"
          aria-live="polite"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.value}
        >
          {value}
        </Text>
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
  value: { minWidth: SPACING.xxl },
}));
