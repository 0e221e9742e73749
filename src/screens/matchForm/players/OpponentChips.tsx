import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/controls/Chip';
import { TextButton } from '@/components/controls/TextButton';
import { ValidationMessage } from '@/components/forms/ErrorMessage';
import { Section } from '@/components/layout/Section';
import { usePlayerNames } from '@/components/players/usePlayerNames';
import type { ValidationCode } from '@/domain/validation';

import { PlayerPickerSheet } from './PlayerPickerSheet';
import { usePlayerChoices } from './usePlayerChoices';

const CHIP_COUNT = 4;

interface OpponentChipsProps {
  value: string | undefined;
  error: ValidationCode | undefined;
  onChange: (playerId: string) => void;
}

/** The opponent of a singles: one tap for a recent player, and a sheet for the others. */
export function OpponentChips({ value, error, onChange }: OpponentChipsProps): ReactNode {
  const { t } = useTranslation();
  const getPlayerName = usePlayerNames();
  const players = usePlayerChoices('opponent');
  const [sheetPurpose, setSheetPurpose] = useState<'browse' | 'add'>();
  const recentIds = players.slice(0, CHIP_COUNT).map(({ id }) => id);
  const chipIds =
    value === undefined || recentIds.includes(value)
      ? recentIds
      : [value, ...recentIds].slice(0, CHIP_COUNT);

  return (
    <Section
      title={t('matches.opponent')}
      accessory={
        players.length > 0 && (
          <TextButton
            label={t('matchForm.players.all')}
            onPress={() => setSheetPurpose('browse')}
          />
        )
      }
    >
      <ChipRow radioGroupLabel={t('matches.opponent')}>
        {chipIds.map((id) => (
          <Chip
            key={id}
            role="radio"
            label={getPlayerName(id)}
            icon={id === value ? Check : undefined}
            isSelected={id === value}
            onPress={() => onChange(id)}
          />
        ))}
        <Chip
          label={t('matchForm.players.addNew')}
          icon={Plus}
          onPress={() => setSheetPurpose('add')}
        />
      </ChipRow>
      <ValidationMessage code={error} />
      {sheetPurpose && (
        <PlayerPickerSheet
          title={t('matches.opponent')}
          players={players}
          selectedId={value}
          startsWithKeyboard={sheetPurpose === 'add'}
          onSelect={onChange}
          onClose={() => setSheetPurpose(undefined)}
        />
      )}
    </Section>
  );
}
