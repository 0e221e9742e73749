import type { ReactNode } from 'react';
import { View } from 'react-native';

import { COMPACT_FONT_SCALE, createThemedStyles, RADIUS } from '@/theme';

import type { SelectionProps } from './options';
import { Touchable } from './Touchable';
import { Text } from '../display/Text';

const CELL_PADDING = 2;

interface OptionGridProps<Value> extends SelectionProps<Value> {
  columnCount: number;
}

/** Short options, such as months or hours, in equal columns. */
export function OptionGrid<Value>({
  label,
  options,
  value,
  onChange,
  columnCount,
}: OptionGridProps<Value>): ReactNode {
  const styles = useStyles();
  // Rounded down, because a sum slightly above 100% would wrap the last column.
  const width = `${Math.floor(1000 / columnCount) / 10}%` as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          aria-label={option.accessibilityLabel ?? option.label}
          style={[styles.target, { width }]}
          onPress={() => onChange(option.value)}
        >
          <View style={[styles.cell, option.value === value && styles.selectedCell]}>
            <Text
              variant={option.value === value ? 'labelBold' : 'label'}
              color={option.value === value ? 'onPrimary' : 'onSurface'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              align="center"
            >
              {option.label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -CELL_PADDING },
  target: { minHeight: 48, padding: CELL_PADDING },
  cell: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    backgroundColor: colors.background,
  },
  selectedCell: { backgroundColor: colors.primary },
}));
