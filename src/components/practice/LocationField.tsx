import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listRecentLocations } from '@/domain/practice/practices';
import { useJournal } from '@/stores/hooks';

import { SuggestionField } from '../forms/SuggestionField';
import type { FormField } from '../forms/useFormField';

export function LocationField({ value, onChange, error }: FormField<string>): ReactNode {
  const { t } = useTranslation();
  const practices = useJournal('practices');
  const locations = useMemo(() => listRecentLocations(practices), [practices]);
  return (
    <SuggestionField
      label={t('common.location')}
      placeholder={t('practice.locationPlaceholder')}
      icon={MapPin}
      suggestions={locations}
      value={value}
      onChangeText={onChange}
      error={error}
    />
  );
}
