import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../controls/Button';
import { EmptyState } from '../layout/EmptyState';

/** The state of a list whose search or filters exclude every record. */
export function NoResults({ onReset }: { onReset: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="search"
      title={t('common.noResults.title')}
      message={t('common.noResults.message')}
    >
      <Button label={t('common.noResults.reset')} variant="outlined" onPress={onReset} />
    </EmptyState>
  );
}
