import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MINUTES_PER_HOUR } from '@/domain/dates';
import { parseMinutes } from '@/domain/practice/practiceTimes';
import type { ValidationCode } from '@/domain/validation';
import { useFormatters } from '@/i18n/FormattersContext';

import { Chip, ChipRow } from '../controls/Chip';
import { Caption } from '../display/Caption';
import { ValidationMessage } from '../forms/ErrorMessage';
import { TextField } from '../forms/TextField';
import { Section } from '../layout/Section';

const QUICK_DURATIONS_MIN = [30, 60, 90, 120];

interface DurationFieldProps {
  /** Minutes as typed. An empty string means no duration. */
  value: string;
  onChange: (durationText: string) => void;
  error?: ValidationCode;
}

export function DurationField({ value, onChange, error }: DurationFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  // Keeps the text field open when "30" is typed on the way to "300".
  const [typedText, setTypedText] = useState<string>();
  const durationMin = parseMinutes(value) ?? 0;
  const isTyping = typedText === value;
  const isCustom = isTyping || (value !== '' && !QUICK_DURATIONS_MIN.includes(durationMin));

  function selectQuickDuration(minutes: number): void {
    setTypedText(undefined);
    onChange(String(minutes));
  }

  function changeText(text: string): void {
    setTypedText(text);
    onChange(text);
  }

  return (
    <Section title={t('practice.duration')}>
      <ChipRow radioGroupLabel={t('practice.duration')}>
        {QUICK_DURATIONS_MIN.map((minutes) => (
          <Chip
            key={minutes}
            role="radio"
            label={formatDuration(minutes)}
            isSelected={!isCustom && minutes === durationMin}
            onPress={() => selectQuickDuration(minutes)}
          />
        ))}
        <Chip
          role="radio"
          label={t('practice.otherDuration')}
          isSelected={isCustom}
          onPress={() => setTypedText(value)}
        />
      </ChipRow>
      {isCustom ? (
        <TextField
          label={t('practice.durationInMinutes')}
          isLabelHidden
          placeholder={t('practice.durationInMinutes')}
          value={value}
          onChangeText={changeText}
          error={error}
          inputMode="numeric"
          autoFocus={isTyping}
          selectTextOnFocus
          trailing={
            <Caption>
              {durationMin < MINUTES_PER_HOUR
                ? t('practice.minuteUnit')
                : `${t('practice.minuteUnit')} = ${formatDuration(durationMin)}`}
            </Caption>
          }
        />
      ) : (
        <ValidationMessage code={error} />
      )}
    </Section>
  );
}
