import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { TextButton } from '@/components/controls/TextButton';
import { Caption } from '@/components/display/Caption';
import { DateField } from '@/components/forms/DateField';
import { ValidationMessage } from '@/components/forms/ErrorMessage';
import { ListCard } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { getChangesForRuleEdit } from '@/domain/plannedEvents/eventInput';
import { findRepeatError } from '@/domain/plannedEvents/eventValidation';
import { listOccurrenceDates } from '@/domain/plannedEvents/series';
import { useFormatters } from '@/i18n/FormattersContext';
import { joinDetails } from '@/i18n/textFormatters';

import { RepeatRow } from '../RepeatRow';
import type { EventForm } from './useEventForm';
import { WeekdayPicker } from './WeekdayPicker';

const REPEAT_MODES = ['none', 'weekly'] as const;

/** An existing series shows its rule read-only until the user asks to change it. */
export function RepeatFields({ form }: { form: EventForm }): ReactNode {
  const { t } = useTranslation();
  const { initialInput, input, updateInput } = form;
  return (
    <Section title={t('calendar.repeat.label')}>
      {input.repeat === 'unchanged' ? (
        <ListCard>
          <RepeatRow
            rule={input}
            trailing={
              <TextButton
                label={t('calendar.repeat.change')}
                onPress={() => updateInput(getChangesForRuleEdit(input, initialInput.date))}
              />
            }
          />
        </ListCard>
      ) : (
        <SegmentedControl
          label={t('calendar.repeat.label')}
          options={REPEAT_MODES.map((value) => ({ value, label: t(`calendar.repeat.${value}`) }))}
          value={input.repeat}
          onChange={(repeat) => updateInput({ repeat })}
        />
      )}
      {input.repeat === 'weekly' && <WeeklyRuleFields form={form} />}
    </Section>
  );
}

/** States the outcome of the rule, or its error, while the user edits it. */
function WeeklyRuleFields({ form: { input, updateInput } }: { form: EventForm }): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const { date, repeatEndDate, weekdays } = input;
  const { error, dates } = useMemo(() => {
    const rule = { date, repeatEndDate, weekdays };
    const code = findRepeatError(rule);
    return { error: code, dates: code ? [] : listOccurrenceDates(rule) };
  }, [date, repeatEndDate, weekdays]);
  const isWeekdayError = error === 'weekdayRequired';

  return (
    <>
      <WeekdayPicker value={weekdays} onChange={(value) => updateInput({ weekdays: value })} />
      {isWeekdayError && <ValidationMessage code={error} />}
      <DateField
        label={t('calendar.repeat.until')}
        value={repeatEndDate}
        error={isWeekdayError ? undefined : error}
        onChange={(value) => updateInput({ repeatEndDate: value })}
      />
      {!error && (
        <Caption accessibilityLiveRegion="polite">
          {joinDetails(
            t('calendar.repeat.occurrenceCount', { count: dates.length }),
            formatDateRange({ start: dates[0]!, end: dates.at(-1)! }),
          )}
        </Caption>
      )}
    </>
  );
}
