import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { FormLayout } from '@/components/forms/FormLayout';
import { FormTextField } from '@/components/forms/FormTextField';
import { SuggestionField } from '@/components/forms/SuggestionField';
import { TextField } from '@/components/forms/TextField';
import { useFormField } from '@/components/forms/useFormField';
import { useRecordForm } from '@/components/forms/useRecordForm';
import { Section } from '@/components/layout/Section';
import {
  buildPlayerRecord,
  KNOWN_GRIPS,
  KNOWN_HANDS,
  KNOWN_STYLES,
  playerSchema,
  RACKET_SIDES,
  toPlayerInput,
  type PlayerInput,
  type PlayerValues,
} from '@/domain/players/playerInput';
import { createPlayer, findSameNamedPlayer, listRecentClubs } from '@/domain/players/players';
import type { StackScreenProps } from '@/navigation/routes';
import { useJournal, useSaveEdits } from '@/stores/hooks';

import { DuplicateNameNotice } from './DuplicateNameNotice';
import { OptionalChoiceChips } from './OptionalChoiceChips';
import { RubberFields } from './RubberFields';

export function PlayerFormScreen({ route }: StackScreenProps<'PlayerForm'>): ReactNode {
  const { t } = useTranslation();
  const saveEdits = useSaveEdits();
  const players = useJournal('players');
  const clubs = useMemo(() => listRecentClubs(players), [players]);
  // The user's own profile has an id but no record until it is first saved.
  const [initialPlayer] = useState(() => {
    const id = route.params?.playerId ?? createUuid();
    return players.get(id) ?? createPlayer(id, '');
  });
  const subject = initialPlayer.isMe ? 'own' : 'other';
  const { form, submission } = useRecordForm<PlayerInput, PlayerValues>({
    defaultValues: toPlayerInput(initialPlayer),
    schema: playerSchema,
    savedMessage: t(`players.form.${subject}.saved`),
    save: (values) => {
      const record = buildPlayerRecord(players.get(initialPlayer.id) ?? initialPlayer, values);
      return saveEdits([{ type: 'Player', record }]);
    },
  });
  const nameField = useFormField(form.control, 'name');
  const clubField = useFormField(form.control, 'club');
  const styleField = useFormField(form.control, 'style');
  const handField = useFormField(form.control, 'hand');
  const gripField = useFormField(form.control, 'grip');
  const sameNamedPlayer = findSameNamedPlayer(players, initialPlayer, nameField.value);

  return (
    <FormLayout
      title={t(route.params?.playerId ? `players.form.${subject}.title` : 'players.form.newTitle')}
      submission={submission}
    >
      <TextField
        label={t('common.name')}
        value={nameField.value}
        onChangeText={nameField.onChange}
        error={nameField.error}
        autoFocus={initialPlayer.name === ''}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {sameNamedPlayer && <DuplicateNameNotice player={sameNamedPlayer} />}
      <SuggestionField
        label={t('players.form.club')}
        suggestions={clubs}
        value={clubField.value}
        onChangeText={clubField.onChange}
        error={clubField.error}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Section title={t('players.form.style')}>
        <OptionalChoiceChips
          label={t('players.form.style')}
          options={KNOWN_STYLES.map((value) => ({ value, label: t(`players.style.${value}`) }))}
          {...styleField}
        />
      </Section>
      <Section title={t('players.form.hand')}>
        <OptionalChoiceChips
          label={t('players.form.hand')}
          options={KNOWN_HANDS.map((value) => ({ value, label: t(`players.hand.${value}`) }))}
          {...handField}
        />
      </Section>
      <Section title={t('players.form.grip')}>
        <OptionalChoiceChips
          label={t('players.form.grip')}
          options={KNOWN_GRIPS.map((value) => ({ value, label: t(`players.grip.${value}`) }))}
          {...gripField}
        />
      </Section>
      {RACKET_SIDES.map((side) => (
        <RubberFields key={side} control={form.control} side={side} />
      ))}
      <FormTextField
        control={form.control}
        name="notes"
        label={t('common.notes')}
        placeholder={t(`players.form.${subject}.notesPlaceholder`)}
        multiline
      />
    </FormLayout>
  );
}
