import CheckCheck from 'lucide-react-native/icons/check-check';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/display/Icon';
import { IconTile } from '@/components/display/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import type { RestorePlan } from '@/domain/backup/restorePlan';
import type { JournalEntry } from '@/domain/records';

import { useEntrySummary } from './useEntrySummary';

const TILES = {
  added: { icon: Plus, tone: 'success' },
  updated: { icon: RefreshCw, tone: 'primary' },
  deleted: { icon: Undo2, tone: 'secondary' },
  unchanged: { icon: CheckCheck, tone: 'neutral' },
} as const;

interface PlanRowProps {
  outcome: keyof RestorePlan;
  entries: readonly JournalEntry[];
  trailing?: ReactNode;
}

export function PlanRow({ outcome, entries, trailing }: PlanRowProps): ReactNode {
  const { t } = useTranslation();
  const summary = useEntrySummary(entries);
  return (
    <ListRow
      title={t(`backup.preview.${outcome}`, { count: entries.length })}
      subtitle={outcome === 'unchanged' ? t('backup.preview.unchangedReason') : summary}
      leading={<IconTile {...TILES[outcome]} />}
      trailing={trailing}
    />
  );
}

interface DeletedEntriesCheckboxProps {
  entries: readonly JournalEntry[];
  isChecked: boolean;
  isDisabled: boolean;
  onChange: (isChecked: boolean) => void;
}

export function DeletedEntriesCheckbox({
  entries,
  isChecked,
  isDisabled,
  onChange,
}: DeletedEntriesCheckboxProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
    >
      <PlanRow
        outcome="deleted"
        entries={entries}
        trailing={<Icon source={isChecked ? SquareCheck : Square} color="primary" size={26} />}
      />
    </Touchable>
  );
}
