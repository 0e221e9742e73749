import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Chip, ChipRow } from '@/components/controls/Chip';
import { PickerField, type PickerAppearance } from '@/components/forms/PickerField';
import { TextField } from '@/components/forms/TextField';
import { Sheet } from '@/components/overlays/Sheet';

interface RoundFieldProps extends Pick<PickerAppearance, 'error' | 'style'> {
  value: string;
  onChange: (round: string) => void;
}

/** A round is free text, because each country counts its rounds differently. */
export function RoundField({ value, onChange, error, style }: RoundFieldProps): ReactNode {
  const { t } = useTranslation();
  const label = t('matchForm.round.label');
  const suggestions = Object.values(t('matchForm.round.suggestions', { returnObjects: true }));
  return (
    <PickerField
      label={label}
      isLabelHidden
      valueText={value.trim()}
      error={error}
      style={style}
      renderSheet={(closeSheet) => (
        <Sheet title={label} onClose={closeSheet}>
          <TextField
            label={label}
            isLabelHidden
            placeholder={t('matchForm.round.placeholder')}
            value={value}
            error={error}
            onChangeText={onChange}
            onSubmitEditing={closeSheet}
          />
          <ChipRow radioGroupLabel={label}>
            {suggestions.map((round) => (
              <Chip
                key={round}
                role="radio"
                label={round}
                isSelected={round === value}
                onPress={() => {
                  closeSheet();
                  onChange(round);
                }}
              />
            ))}
          </ChipRow>
          <Button label={t('common.done')} onPress={closeSheet} />
        </Sheet>
      )}
    />
  );
}
