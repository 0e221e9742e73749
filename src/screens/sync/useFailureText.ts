import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n/FormattersContext';
import type { Failure } from '@/sync/failures';

const SECONDS_PER_MINUTE = 60;

export function useFailureText(): (failure: Failure) => string {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  return ({ reason, retryAfterSeconds = SECONDS_PER_MINUTE }) =>
    t(`sync.failure.${reason}`, {
      duration: formatDuration(Math.ceil(retryAfterSeconds / SECONDS_PER_MINUTE)),
    });
}
