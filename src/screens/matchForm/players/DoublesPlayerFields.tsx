import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/display/Avatar';
import { ValidationMessage } from '@/components/forms/ErrorMessage';
import { PickerField, type PickerAppearance } from '@/components/forms/PickerField';
import { Section } from '@/components/layout/Section';
import { usePlayerNames } from '@/components/players/usePlayerNames';
import type { OwnMatchErrors } from '@/domain/matchEntry/matchValidation';
import { SPACING } from '@/theme';

import type { OwnMatchEditor } from '../useOwnMatchEditor';
import { PlayerPickerSheet } from './PlayerPickerSheet';
import { usePlayerChoices } from './usePlayerChoices';

const SLOTS = ['partner', 'firstOpponent', 'secondOpponent'] as const;

interface DoublesPlayerFieldsProps {
  editor: OwnMatchEditor;
  errors: Pick<OwnMatchErrors, 'partner' | 'opponents'>;
}

export function DoublesPlayerFields({ editor, errors }: DoublesPlayerFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <PlayerSlotField
        editor={editor}
        slot="partner"
        placeholder={t('matchForm.players.choose')}
        error={errors.partner}
      />
      <Section title={t('matches.opponents')}>
        <View style={styles.opponents}>
          {SLOTS.slice(1).map((slot) => (
            <PlayerSlotField
              key={slot}
              editor={editor}
              slot={slot}
              isLabelHidden
              placeholder={t('matchForm.players.choose')}
              isInvalid={
                errors.opponents !== undefined && editor.ownMatch[`${slot}Id`] === undefined
              }
              style={styles.opponent}
            />
          ))}
        </View>
        <ValidationMessage code={errors.opponents} />
      </Section>
    </>
  );
}

interface PlayerSlotFieldProps extends Omit<PickerAppearance, 'label'> {
  editor: OwnMatchEditor;
  slot: (typeof SLOTS)[number];
}

function PlayerSlotField({
  editor: { ownMatch, updateOwnMatch },
  slot,
  ...appearance
}: PlayerSlotFieldProps): ReactNode {
  const { t } = useTranslation();
  const getPlayerName = usePlayerNames();
  const players = usePlayerChoices(slot === 'partner' ? 'partner' : 'opponent');
  const label = t(`matchForm.players.${slot}`);
  const playerId = ownMatch[`${slot}Id`];
  const name = playerId && getPlayerName(playerId);
  return (
    <PickerField
      {...appearance}
      label={label}
      valueText={name}
      leading={
        <View style={styles.avatar}>
          <Avatar name={name} size="small" />
        </View>
      }
      renderSheet={(closeSheet) => (
        <PlayerPickerSheet
          title={label}
          players={players}
          takenIds={SLOTS.filter((other) => other !== slot).map((other) => ownMatch[`${other}Id`])}
          selectedId={playerId}
          onSelect={(id) => updateOwnMatch({ [`${slot}Id`]: id })}
          onClose={closeSheet}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  opponents: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  opponent: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
  avatar: { marginLeft: -SPACING.xs },
});
