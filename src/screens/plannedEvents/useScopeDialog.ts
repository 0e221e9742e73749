import { useTranslation } from 'react-i18next';

import { useOverlays } from '@/components/overlays/OverlayContext';
import type { SeriesScope } from '@/domain/plannedEvents/series';

const DIALOGS = {
  edit: { scopes: ['single', 'following'], variant: 'outlined' },
  changeRepeat: { scopes: ['following'], variant: 'filled' },
  delete: { scopes: ['single', 'following'], variant: 'destructive' },
} as const;

/** Resolves to undefined when the user cancels. */
type AskScope = (
  operation: keyof typeof DIALOGS,
  followingCount: number,
) => Promise<SeriesScope | undefined>;

/** Returns a function that asks "this one" or "this and following". */
export function useScopeDialog(): AskScope {
  const { t } = useTranslation();
  const { showDialog } = useOverlays();
  return (operation, followingCount) => {
    const { scopes, variant } = DIALOGS[operation];
    return showDialog({
      title: t(`calendar.series.question.${operation}`),
      message: t('calendar.series.followingCount', { count: followingCount }),
      actions: scopes.map((value) => ({
        value,
        variant,
        label: t(`calendar.series.scope.${value}`),
      })),
    });
  };
}
