import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { addMonths, getYear, MONTHS_PER_YEAR, type LocalDate } from '@/domain/dates';
import { useFormatters } from '@/i18n/FormattersContext';

import { OptionGrid } from '../controls/OptionGrid';
import { PeriodStepper } from '../controls/PeriodStepper';
import { Text } from '../display/Text';
import { Sheet } from '../overlays/Sheet';

interface MonthPickerSheetProps {
  month: LocalDate;
  onChange: (month: LocalDate) => void;
  onClose: () => void;
}

export function MonthPickerSheet({ month, onChange, onClose }: MonthPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [year, setYear] = useState(getYear(month));
  const options = Array.from({ length: MONTHS_PER_YEAR }, (_, index) => {
    const value = addMonths(`${year}-01-01`, index);
    return {
      value,
      label: formatDate(value, 'shortMonth', 'never'),
      accessibilityLabel: formatDate(value, 'month', 'always'),
    };
  });

  return (
    <Sheet title={t('common.chooseMonth')} onClose={onClose}>
      <PeriodStepper unit="year" onStep={(direction) => setYear(year + direction)}>
        <Text variant="header" accessibilityLiveRegion="polite">
          {t('format.year', { year })}
        </Text>
      </PeriodStepper>
      <OptionGrid
        label={t('common.chooseMonth')}
        columnCount={3}
        options={options}
        value={month}
        onChange={(selectedMonth) => {
          onClose();
          onChange(selectedMonth);
        }}
      />
    </Sheet>
  );
}
