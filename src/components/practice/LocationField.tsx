import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listRecentLocations, suggestLocations } from '@/domain/practice/practices';
import { useJournal } from '@/stores/hooks';
import { SPACING } from '@/theme';

import { Chip, ChipRow } from '../controls/Chip';
import { TextField } from '../forms/TextField';
import type { FormField } from '../forms/useFormField';

const MAX_SUGGESTION_COUNT = 3;

/** A text field with the locations of recent practices as chips, which narrow as the user types. */
export function LocationField({ value, onChange, error }: FormField<string>): ReactNode {
  const { t } = useTranslation();
  const practices = useJournal('practices');
  const locations = useMemo(() => listRecentLocations(practices), [practices]);
  const suggestions = suggestLocations(locations, value).slice(0, MAX_SUGGESTION_COUNT);
  return (
    <View style={styles.field}>
      <TextField
        label={t('common.location')}
        placeholder={t('practice.locationPlaceholder')}
        icon={MapPin}
        value={value}
        onChangeText={onChange}
        error={error}
        enterKeyHint="done"
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((location) => (
            <Chip key={location} icon={Clock} label={location} onPress={() => onChange(location)} />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});
