import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Caption } from '@/components/display/Caption';
import { DateField } from '@/components/forms/DateField';
import { ValidationMessage } from '@/components/forms/ErrorMessage';
import { TimeField } from '@/components/forms/TimeField';
import type { FormField } from '@/components/forms/useFormField';
import { DurationField } from '@/components/practice/DurationField';
import type { LocalDate } from '@/domain/dates';
import {
  findTimeOrderError,
  setDuration,
  setEndTime,
  setStartTime,
  type PracticeTimes,
} from '@/domain/practice/practiceTimes';
import { scaleWithFont, SPACING } from '@/theme';

/** With less room beside the date, the two times move below it. */
const MIN_TIMES_WIDTH = 216;

interface TimeFieldsProps {
  dateField: FormField<LocalDate>;
  timesField: FormField<PracticeTimes>;
}

export function TimeFields({ dateField, timesField }: TimeFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { value: times, onChange, error } = timesField;
  // Shown before Save, because it explains why no duration is selected.
  const orderError = findTimeOrderError(times);
  return (
    <>
      <View style={styles.row}>
        <DateField label={t('common.date')} isLabelHidden style={styles.field} {...dateField} />
        <View style={[styles.times, { flexBasis: scaleWithFont(MIN_TIMES_WIDTH) }]}>
          <TimeField
            label={t('practice.startTime')}
            isLabelHidden
            value={times.startTime}
            onChange={(time) => onChange(setStartTime(times, time))}
            style={styles.field}
          />
          <Caption aria-hidden>–</Caption>
          <TimeField
            label={t('practice.endTime')}
            isLabelHidden
            hasIcon={false}
            isInvalid={orderError !== undefined}
            value={times.endTime}
            onChange={(time) => onChange(setEndTime(times, time))}
            style={styles.field}
          />
        </View>
      </View>
      <ValidationMessage code={orderError} />
      <DurationField
        value={times.durationText}
        onChange={(text) => onChange(setDuration(times, text))}
        error={orderError ? undefined : error}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  times: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  field: { flexGrow: 1, flexShrink: 1 },
});
