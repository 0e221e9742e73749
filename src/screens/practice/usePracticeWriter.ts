import { useTranslation } from 'react-i18next';
import { v4 as createUuid, v5 as deriveUuid } from 'uuid';

import { useOverlays } from '@/components/overlays/OverlayContext';
import { findById } from '@/domain/journal';
import { buildPracticeRecord, findPracticeOfPlan } from '@/domain/practice/practices';
import {
  MAX_UNCONFIRMED_DURATION_MIN,
  type PracticeValues,
} from '@/domain/practice/practiceValidation';
import type { Practice } from '@/domain/records';
import { useFormatters } from '@/i18n/FormattersContext';
import { useStores } from '@/stores/stores';

const LOGGED_PLAN_NAMESPACE = '6f1d3c52-8b0e-4a77-9c41-2e5a7d90b3f8';

/** Two phones that log one plan while offline derive the same id, so sync keeps one practice. */
function createPracticeId(plannedEventId: string | undefined): string {
  return plannedEventId ? deriveUuid(plannedEventId, LOGGED_PLAN_NAMESPACE) : createUuid();
}

/** Returns a function that writes valid values. It resolves to false if the user declines. */
export function usePracticeWriter(
  editedPractice: Practice | undefined,
  plannedEventId: string | undefined,
): (values: PracticeValues) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { showDialog } = useOverlays();
  const journalStore = useStores().journal;

  async function confirmDuration(durationMin: number): Promise<boolean | undefined> {
    if (
      durationMin <= MAX_UNCONFIRMED_DURATION_MIN ||
      durationMin === editedPractice?.durationMin
    ) {
      return true;
    }
    return showDialog({
      title: t('practice.longDuration.title', { duration: formatDuration(durationMin) }),
      message: t('practice.longDuration.message'),
      actions: [{ value: true, label: t('practice.longDuration.confirm') }],
      dismissLabel: t('common.discard.keepEditing'),
    });
  }

  return async (values) => {
    if (!(await confirmDuration(values.times.durationMin))) {
      return false;
    }
    const { journal, saveEdits } = journalStore.getState();
    const stored =
      findById(journal.practices, editedPractice?.id) ??
      findPracticeOfPlan(journal.practices, plannedEventId) ??
      editedPractice;
    const base = stored ?? {
      id: createPracticeId(plannedEventId),
      plannedEventId,
      createdAt: new Date().toISOString(),
    };
    await saveEdits([{ type: 'Practice', record: buildPracticeRecord(base, values) }]);
    return true;
  };
}
