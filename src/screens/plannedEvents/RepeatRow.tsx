import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/display/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import { listWeekdays } from '@/domain/dates';
import type { RepeatRule } from '@/domain/plannedEvents/series';
import { useFormatters } from '@/i18n/FormattersContext';
import { useFirstWeekday } from '@/stores/hooks';

interface RepeatRowProps {
  rule: RepeatRule;
  trailing?: ReactNode;
}

export function RepeatRow({ rule, trailing }: RepeatRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatWeekday } = useFormatters();
  const weekdays = listWeekdays(useFirstWeekday())
    .filter((weekday) => rule.weekdays.includes(weekday))
    .map((weekday) => formatWeekday(weekday, rule.weekdays.length === 1 ? 'long' : 'short'))
    .join(t('format.listSeparator'));
  return (
    <ListRow
      title={t('calendar.repeat.everyWeek', { weekdays })}
      subtitle={t('calendar.repeat.untilDate', { date: formatDate(rule.repeatEndDate, 'long') })}
      leading={<IconTile icon={Repeat} />}
      trailing={trailing}
    />
  );
}
