import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useStore } from 'zustand';

import { createI18n } from '@/i18n/createI18n';
import { createDateFormatters } from '@/i18n/dateFormatters';
import { FormattersContext } from '@/i18n/FormattersContext';
import { resolveLanguage } from '@/i18n/languages';
import { createNumberFormatters } from '@/i18n/numberFormatters';
import { useSetting } from '@/stores/hooks';
import { usePreferenceStores } from '@/stores/stores';

export function LocaleProvider({ children }: PropsWithChildren): ReactNode {
  const { languageCodes, regionCode, uses24HourClock, today } = useStore(
    usePreferenceStores().device,
  );
  const language = resolveLanguage(useSetting('language'), languageCodes);
  const i18n = useMemo(() => createI18n(language), [language]);
  const formatters = useMemo(
    () => ({
      ...createDateFormatters(i18n.t, language, { regionCode, uses24HourClock }, today),
      ...createNumberFormatters(i18n.t, language),
    }),
    [i18n, language, regionCode, uses24HourClock, today],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}
