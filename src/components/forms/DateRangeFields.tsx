import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocalDate } from '@/domain/dates';
import type { ValidationCode } from '@/domain/validation';
import { SPACING } from '@/theme';

import { DateField } from './DateField';
import { ValidationMessage } from './ErrorMessage';

interface LabeledDate {
  label: string;
  value: LocalDate;
  onChange: (date: LocalDate) => void;
}

interface DateRangeFieldsProps {
  start: LabeledDate;
  end: LabeledDate & { error: ValidationCode | undefined };
}

/** Two dates side by side, which stack when they do not fit. The error spans both. */
export function DateRangeFields({
  start,
  end: { error, ...end },
}: DateRangeFieldsProps): ReactNode {
  return (
    <View style={styles.range}>
      <View style={styles.row}>
        <DateField {...start} style={styles.date} />
        <DateField {...end} isInvalid={error !== undefined} style={styles.date} />
      </View>
      <ValidationMessage code={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  range: { gap: SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  date: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});
