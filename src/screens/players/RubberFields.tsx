import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/display/Text';
import { FormTextField } from '@/components/forms/FormTextField';
import { useFormField } from '@/components/forms/useFormField';
import { Card } from '@/components/layout/Card';
import {
  RUBBER_TYPES,
  type PlayerInput,
  type PlayerValues,
  type RacketSide,
} from '@/domain/players/playerInput';
import { SPACING } from '@/theme';

import { OptionalChoiceChips } from './OptionalChoiceChips';
import { RacketIcon } from './RacketIcon';

interface RubberFieldsProps {
  control: Control<PlayerInput, unknown, PlayerValues>;
  side: RacketSide;
}

export function RubberFields({ control, side }: RubberFieldsProps): ReactNode {
  const { t } = useTranslation();
  const typeField = useFormField(control, `${side}RubberType`);
  const label = t(`players.form.rubber.${side}`);
  const options = RUBBER_TYPES.map((value) => {
    const typeName = t(`players.rubberType.${value}`);
    const accessibilityLabel = t('format.labeledValue', { label, value: typeName });
    return { value, label: typeName, accessibilityLabel };
  });
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <RacketIcon side={side} rubberType={typeField.value} />
        <Text variant="section" role="heading" style={styles.title}>
          {label}
        </Text>
      </View>
      <OptionalChoiceChips label={label} options={options} {...typeField} />
      <FormTextField
        control={control}
        name={`${side}Rubber`}
        label={t('format.labeledValue', { label, value: t('players.form.rubberName') })}
        isLabelHidden
        placeholder={t('players.form.rubberName')}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
