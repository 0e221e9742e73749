import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PeriodStepper } from '@/components/controls/PeriodStepper';
import { Text } from '@/components/display/Text';
import { getYear, type LocalDate } from '@/domain/dates';
import { hasNextPeriod, stepPeriod, type Period } from '@/domain/statistics/periods';
import { useFormatters } from '@/i18n/FormattersContext';
import { capitalizeText } from '@/i18n/textFormatters';
import { COMPACT_FONT_SCALE, SPACING } from '@/theme';

interface PeriodNavigationProps {
  period: Period;
  /** Stepping forward stops at the period of this date. */
  lastDate: LocalDate;
  onChange: (period: Period) => void;
}

export function PeriodNavigation({ period, lastDate, onChange }: PeriodNavigationProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { unit, date } = period;
  if (unit === 'all') {
    return (
      <Text variant="bodyBold" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {t('stats.period.all')}
      </Text>
    );
  }
  return (
    <View style={styles.stepper}>
      <PeriodStepper
        unit={unit}
        hasNext={hasNextPeriod(period, lastDate)}
        onStep={(direction) => onChange(stepPeriod(period, direction, lastDate))}
      >
        {/* A full month name would wrap the header in some months, and move the arrows. */}
        <Text
          variant="bodyBold"
          accessibilityLiveRegion="polite"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {unit === 'month'
            ? capitalizeText(formatDate(date, 'shortMonth', 'always'))
            : t('format.year', { year: getYear(date) })}
        </Text>
      </PeriodStepper>
    </View>
  );
}

const styles = StyleSheet.create({
  // Aligns the arrow, rather than its touch target, with the screen margin.
  stepper: { marginRight: -SPACING.md, marginLeft: -SPACING.sm },
});
