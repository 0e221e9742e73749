import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeIn } from 'react-native-reanimated';

import { addMonths, type LocalDate } from '@/domain/dates';
import { useFormatters } from '@/i18n/FormattersContext';
import { capitalizeText } from '@/i18n/textFormatters';
import { COMPACT_FONT_SCALE, MOTION_MS, SPACING } from '@/theme';

import { MonthGrid, type MonthGridProps } from './MonthGrid';
import { MonthPickerSheet } from './MonthPickerSheet';
import { PeriodStepper } from '../controls/PeriodStepper';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

const SWIPE_ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 48;

interface MonthCalendarProps extends MonthGridProps {
  onMonthChange: (month: LocalDate) => void;
}

/** A month grid that changes month by arrows, by a swipe, or through the month picker. */
export function MonthCalendar({ onMonthChange, ...gridProps }: MonthCalendarProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { month } = gridProps;
  const monthName = capitalizeText(formatDate(month, 'month', 'always'));

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        onMonthChange(addMonths(month, -Math.sign(translationX)));
      }
    });

  return (
    <View>
      <PeriodStepper
        unit="month"
        onStep={(direction) => onMonthChange(addMonths(month, direction))}
      >
        <Touchable
          aria-label={t('format.labeledValue', {
            label: t('common.chooseMonth'),
            value: monthName,
          })}
          onPress={() => setIsPickerOpen(true)}
          style={styles.monthButton}
        >
          <Text
            variant="header"
            align="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.monthName}
          >
            {monthName}
          </Text>
          <Icon source={ChevronDown} color="onSurfaceVariant" size={16} />
        </Touchable>
      </PeriodStepper>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false}>
          <Animated.View key={month} entering={FadeIn.duration(MOTION_MS.medium)}>
            <MonthGrid {...gridProps} />
          </Animated.View>
        </View>
      </GestureDetector>
      {isPickerOpen && (
        <MonthPickerSheet
          month={month}
          onChange={onMonthChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  monthButton: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  monthName: { flexShrink: 1 },
});
