import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { COMPACT_FONT_SCALE, createThemedStyles, RADIUS, SPACING } from '@/theme';

import type { SelectionProps } from './options';
import { Touchable } from './Touchable';
import { Text } from '../display/Text';

interface SegmentedControlProps<Value> extends SelectionProps<Value> {
  /** On a phone, segments that grow would widen the control to its whole row. */
  hasContentWidth?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  hasContentWidth = false,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, !hasContentWidth && styles.growingTarget]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant={isSelected ? 'labelBold' : 'label'}
                color={isSelected ? 'primary' : 'onSurface'}
                align="center"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADIUS.button,
    backgroundColor: colors.outlineVariant,
  },
  target: { flexShrink: 1, padding: 3 },
  growingTarget: { flexGrow: 1 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.input,
  },
  selectedSegment: { backgroundColor: colors.surface, boxShadow: `0 1px 3px ${colors.shadow}` },
}));
