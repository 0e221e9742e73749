import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { LANGUAGES, resolveLanguage, type Language, type LanguageSetting } from '@/i18n/languages';
import { useSetting, useUpdateSettings } from '@/stores/hooks';
import { usePreferenceStores } from '@/stores/stores';

import { SettingRow } from './SettingRow';

/** Not translated, so that users recognize their own language from any other. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ja: '日本語',
  fr: 'Français',
  de: 'Deutsch',
};

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const setting = useSetting('language');
  const updateSettings = useUpdateSettings();
  const systemLanguage = useStore(usePreferenceStores().device, ({ languageCodes }) =>
    resolveLanguage('system', languageCodes),
  );
  return (
    <SettingRow<LanguageSetting>
      icon={Languages}
      label={t('more.language.title')}
      options={[
        {
          value: 'system',
          label: t('more.language.system', { language: LANGUAGE_NAMES[systemLanguage] }),
        },
        ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
      ]}
      value={setting}
      onChange={(language) => updateSettings({ language })}
    />
  );
}
