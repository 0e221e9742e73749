import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetting, useUpdateSettings } from '@/stores/hooks';

import { SettingRow } from './SettingRow';

const COLOR_SCHEMES = ['system', 'light', 'dark'] as const;

export function ThemeRow(): ReactNode {
  const { t } = useTranslation();
  const setting = useSetting('colorScheme');
  const updateSettings = useUpdateSettings();
  return (
    <SettingRow
      icon={SunMoon}
      label={t('more.theme.title')}
      options={COLOR_SCHEMES.map((value) => ({ value, label: t(`more.theme.${value}`) }))}
      value={setting}
      onChange={(colorScheme) => updateSettings({ colorScheme })}
    />
  );
}
