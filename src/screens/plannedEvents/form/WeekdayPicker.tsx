import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { Text } from '@/components/display/Text';
import { listWeekdays, type Weekday } from '@/domain/dates';
import { useFormatters } from '@/i18n/FormattersContext';
import { useFirstWeekday } from '@/stores/hooks';
import { COMPACT_FONT_SCALE, createThemedStyles, RADIUS } from '@/theme';

interface WeekdayPickerProps {
  value: readonly Weekday[];
  onChange: (weekdays: Weekday[]) => void;
}

export function WeekdayPicker({ value, onChange }: WeekdayPickerProps): ReactNode {
  const styles = useStyles();
  const { formatWeekday } = useFormatters();
  const firstWeekday = useFirstWeekday();
  return (
    <View style={styles.row}>
      {listWeekdays(firstWeekday).map((weekday) => {
        const isSelected = value.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={formatWeekday(weekday, 'long')}
            onPress={() =>
              onChange(
                isSelected ? value.filter((other) => other !== weekday) : [...value, weekday],
              )
            }
            style={[styles.cell, isSelected && styles.selectedCell]}
          >
            <Text
              variant={isSelected ? 'smallBold' : 'small'}
              color={isSelected ? 'onPrimary' : 'onSurface'}
              align="center"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {formatWeekday(weekday, 'short')}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: 3 },
  // Seven columns of 44 pt do not fit a 320 pt screen.
  cell: {
    flex: 1,
    minWidth: 0,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  selectedCell: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
