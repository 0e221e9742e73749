import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { Avatar } from '@/components/display/Avatar';
import { RecordPickerSheet } from '@/components/forms/RecordPickerSheet';
import { createPlayer, searchPlayers } from '@/domain/players/players';
import type { Player } from '@/domain/records';
import { joinDetails } from '@/i18n/textFormatters';
import { useSaveEdits } from '@/stores/hooks';

interface PlayerPickerSheetProps {
  title: string;
  players: readonly Player[];
  /** The match's other players. They are listed only when searched for, so none is added twice. */
  takenIds?: readonly (string | undefined)[];
  selectedId: string | undefined;
  startsWithKeyboard?: boolean;
  onSelect: (playerId: string) => void;
  onClose: () => void;
}

export function PlayerPickerSheet({
  players,
  takenIds,
  ...sheetProps
}: PlayerPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const saveEdits = useSaveEdits();
  const availablePlayers = useMemo(
    () => players.filter(({ id }) => !takenIds?.includes(id)),
    [players, takenIds],
  );

  async function saveNewPlayer(name: string): Promise<void> {
    const record = createPlayer(createUuid(), name);
    await saveEdits([{ type: 'Player', record }]);
    sheetProps.onSelect(record.id);
  }

  return (
    <RecordPickerSheet
      {...sheetProps}
      emptyMessage={t('matchForm.players.pickerEmpty')}
      searchRecords={(query) => (query.trim() ? searchPlayers(players, query) : availablePlayers)}
      describeRecord={({ name, club, style }) => ({
        leading: <Avatar name={name} size="small" />,
        subtitle: joinDetails(club, style !== 'unknown' && t(`players.style.${style}`)),
      })}
      onCreate={saveNewPlayer}
    />
  );
}
