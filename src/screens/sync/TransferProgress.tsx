import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '@/components/display/Caption';
import { ProgressBar } from '@/components/display/ProgressBar';
import type { SyncProgress } from '@/sync/exchangeChanges';

/** A smaller push is over before its bar could be read. */
const MIN_COUNT_FOR_PROGRESS_BAR = 100;

export function TransferProgress({ progress }: { progress: SyncProgress }): ReactNode {
  const { t } = useTranslation();
  if (progress.phase === 'pull') {
    return <Caption>{t('sync.progress.pull', { ...progress })}</Caption>;
  }
  const { sentCount, totalCount } = progress;
  if (totalCount < MIN_COUNT_FOR_PROGRESS_BAR) {
    return null;
  }
  const label = t('sync.progress.push', { sentCount, totalCount });
  return (
    <>
      <Caption>{label}</Caption>
      <ProgressBar fraction={sentCount / totalCount} accessibilityLabel={label} />
    </>
  );
}
