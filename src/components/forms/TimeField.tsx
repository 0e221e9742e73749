import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MINUTES_PER_HOUR, toLocalTime, toMinuteOfDay, type LocalTime } from '@/domain/dates';
import { useFormatters } from '@/i18n/FormattersContext';

import { PickerField, type PickerAppearance } from './PickerField';
import { Button } from '../controls/Button';
import { ButtonRow } from '../controls/ButtonRow';
import { OptionGrid } from '../controls/OptionGrid';
import { Caption } from '../display/Caption';
import { Icon } from '../display/Icon';
import { Sheet } from '../overlays/Sheet';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);

interface TimeSelection {
  /** An empty string means no time. */
  value: LocalTime;
  onChange: (time: LocalTime) => void;
}

interface TimeFieldProps extends TimeSelection, PickerAppearance {
  hasIcon?: boolean;
}

export function TimeField({
  value,
  onChange,
  hasIcon = true,
  ...appearance
}: TimeFieldProps): ReactNode {
  const { formatTime } = useFormatters();
  return (
    <PickerField
      {...appearance}
      leading={hasIcon && <Icon source={Clock} size={18} />}
      valueText={value && formatTime(value)}
      renderSheet={(closeSheet) => (
        <Sheet title={appearance.label} onClose={closeSheet}>
          <TimePicker value={value} onChange={onChange} onClose={closeSheet} />
        </Sheet>
      )}
    />
  );
}

/** Two taps enter a time: the hour, then the minute, which closes the sheet. */
function TimePicker({
  value,
  onChange,
  onClose,
}: TimeSelection & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatHour } = useFormatters();
  const hour = value ? Math.floor(toMinuteOfDay(value) / MINUTES_PER_HOUR) : undefined;
  const [minute, setMinute] = useState(value ? toMinuteOfDay(value) % MINUTES_PER_HOUR : 0);

  function finishWithTime(time: LocalTime): void {
    onChange(time);
    onClose();
  }

  function selectMinute(selectedMinute: number): void {
    setMinute(selectedMinute);
    if (hour !== undefined) {
      finishWithTime(toLocalTime(hour * MINUTES_PER_HOUR + selectedMinute));
    }
  }

  return (
    <>
      <Caption aria-hidden>{t('common.hour')}</Caption>
      <OptionGrid
        label={t('common.hour')}
        columnCount={6}
        options={HOURS.map((option) => ({ value: option, label: formatHour(option) }))}
        value={hour}
        onChange={(selectedHour) => onChange(toLocalTime(selectedHour * MINUTES_PER_HOUR + minute))}
      />
      <Caption aria-hidden>{t('common.minute')}</Caption>
      <OptionGrid
        label={t('common.minute')}
        columnCount={6}
        options={MINUTES.map((option) => ({ value: option, label: toLocalTime(option).slice(2) }))}
        value={minute}
        onChange={selectMinute}
      />
      <ButtonRow>
        <Button label={t('common.noTime')} variant="neutral" onPress={() => finishWithTime('')} />
        <Button label={t('common.done')} onPress={onClose} />
      </ButtonRow>
    </>
  );
}
