import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n/FormattersContext';
import { useSetting } from '@/stores/hooks';

export function useLastExportText(): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const lastExportDate = useSetting('lastExportDate');
  return lastExportDate
    ? t('backup.export.last', { date: formatDate(lastExportDate, 'long') })
    : t('backup.export.never');
}
