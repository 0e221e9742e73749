import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';

import { addDays, getMonthStart, type LocalDate } from '@/domain/dates';
import { useFormatters } from '@/i18n/FormattersContext';
import { useToday } from '@/stores/hooks';

import { PickerField, type PickerAppearance } from './PickerField';
import { MonthCalendar } from '../calendar/MonthCalendar';
import { Chip, ChipRow } from '../controls/Chip';
import { Icon } from '../display/Icon';
import { Sheet } from '../overlays/Sheet';

interface DateSelection {
  value: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function DateField({
  value,
  onChange,
  ...appearance
}: DateSelection & PickerAppearance): ReactNode {
  const { formatRelativeDate } = useFormatters();
  return (
    <PickerField
      {...appearance}
      leading={<Icon source={Calendar} size={18} />}
      valueText={formatRelativeDate(value, 'short')}
      renderSheet={(closeSheet) => (
        <Sheet title={appearance.label} onClose={closeSheet}>
          <DatePicker
            value={value}
            onChange={(date) => {
              closeSheet();
              onChange(date);
            }}
          />
        </Sheet>
      )}
    />
  );
}

function DatePicker({ value, onChange }: DateSelection): ReactNode {
  const { formatRelativeDate } = useFormatters();
  const today = useToday();
  const [month, setMonth] = useState(getMonthStart(value));
  return (
    <>
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        selectedDate={value}
        onSelectDate={onChange}
      />
      <ChipRow>
        {[addDays(today, -1), today, addDays(today, 1)].map((date) => (
          <Chip
            key={date}
            label={formatRelativeDate(date, 'short')}
            onPress={() => onChange(date)}
          />
        ))}
      </ChipRow>
    </>
  );
}
