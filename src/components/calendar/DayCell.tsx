import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getWeekday, type LocalDate, type Weekday } from '@/domain/dates';
import { useFormatters } from '@/i18n/FormattersContext';
import { joinDetails } from '@/i18n/textFormatters';
import { COMPACT_FONT_SCALE, createThemedStyles, type ColorName } from '@/theme';

import { Touchable } from '../controls/Touchable';
import { Text } from '../display/Text';

const CIRCLE_SIZE = 32;
const WEEKEND_COLORS: Partial<Record<Weekday, ColorName>> = { 0: 'error', 6: 'primary' };

export interface DayDecoration {
  /** Drawn behind the whole cell. */
  background?: ReactNode;
  /** Drawn in a row under the day's number. */
  markers?: ReactNode;
  /** Tells screen readers what the markers mean. */
  description?: string;
}

interface DayCellProps {
  date: LocalDate;
  isInMonth: boolean;
  isToday: boolean;
  isSelected: boolean;
  decoration?: DayDecoration;
  onSelect: (date: LocalDate) => void;
}

function getNumberColor({ date, isInMonth, isSelected, decoration }: DayCellProps): ColorName {
  if (isSelected) {
    return 'onPrimary';
  }
  // The dimmed color lacks contrast on a tinted background.
  const isDimmed = !isInMonth && !decoration?.background;
  return isDimmed ? 'onSurfaceVariant' : (WEEKEND_COLORS[getWeekday(date)] ?? 'onSurface');
}

/** Memoized, so that selecting a day renders two cells instead of 42. */
export const DayCell = memo(function DayCell(props: DayCellProps): ReactNode {
  const { date, isToday, isSelected, decoration, onSelect } = props;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinDetails(
        formatDate(date, 'heading', 'always'),
        isToday && t('common.today'),
        decoration?.description,
      )}
      onPress={() => onSelect(date)}
      style={styles.cell}
    >
      {decoration?.background}
      <View style={[styles.circle, isSelected && styles.selected, isToday && styles.today]}>
        <Text
          variant={isSelected || isToday ? 'bodyBold' : 'body'}
          color={getNumberColor(props)}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {Number(date.slice(-2))}
        </Text>
      </View>
      <View style={styles.markers}>{decoration?.markers}</View>
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  // Seven columns of 44 pt do not fit a 320 pt screen.
  cell: { flex: 1, minWidth: 0, height: 46, paddingTop: 1, alignItems: 'center' },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: CIRCLE_SIZE / 2,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { backgroundColor: colors.primary },
  today: { borderWidth: 2, borderColor: colors.secondary },
  markers: { height: 10, flexDirection: 'row', alignItems: 'center', gap: 2 },
}));
