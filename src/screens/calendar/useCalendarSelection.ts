import { useCallback, useState } from 'react';

import { getMonthStart, type LocalDate } from '@/domain/dates';
import { useToday } from '@/stores/hooks';

interface CalendarPosition {
  /** The first day of the shown month. */
  month: LocalDate;
  /** A day of the grid, which can belong to an adjacent month. */
  date: LocalDate;
}

export interface CalendarSelection extends CalendarPosition {
  selectDate: (date: LocalDate) => void;
  /** Also selects a day of that month, so that the day's card always belongs to the grid. */
  selectMonth: (month: LocalDate) => void;
  selectToday: () => void;
}

/** Follows today, also past midnight, until the user selects a day or another month. */
export function useCalendarSelection(): CalendarSelection {
  const today = useToday();
  const currentMonth = getMonthStart(today);
  const [position, setPosition] = useState<CalendarPosition>();
  const month = position?.month ?? currentMonth;
  const selectDate = useCallback((date: LocalDate) => setPosition({ month, date }), [month]);
  return {
    month,
    date: position?.date ?? today,
    selectDate,
    selectMonth: (newMonth) =>
      setPosition(newMonth === currentMonth ? undefined : { month: newMonth, date: newMonth }),
    selectToday: () => setPosition(undefined),
  };
}
