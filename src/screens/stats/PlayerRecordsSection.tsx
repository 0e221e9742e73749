import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TextButton } from '@/components/controls/TextButton';
import { ListCard } from '@/components/layout/Card';
import { Divider } from '@/components/layout/Divider';
import { Section } from '@/components/layout/Section';
import { List } from '@/components/lists/List';
import { Sheet } from '@/components/overlays/Sheet';
import type { PlayerRole } from '@/domain/matches/participants';
import type { PlayerRecord } from '@/domain/statistics/ownMatchStatistics';
import { useJournal } from '@/stores/hooks';
import { SPACING } from '@/theme';

import { PlayerRecordRow } from './PlayerRecordRow';

const MAX_CARD_ROW_COUNT = 5;

interface PlayerRecordsSectionProps {
  playerRole: PlayerRole;
  records: readonly PlayerRecord[];
}

/** The first `records` in a card, and all of them in a sheet. */
export function PlayerRecordsSection({
  playerRole,
  records,
}: PlayerRecordsSectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const players = useJournal('players');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (records.length === 0) {
    return null;
  }
  const title = t(`stats.${playerRole}.title`);

  function openProfile(playerId: string): void {
    navigation.navigate('PlayerDetail', { playerId });
  }

  return (
    <Section
      title={title}
      accessory={
        records.length > MAX_CARD_ROW_COUNT && (
          <TextButton
            label={t('common.seeAll')}
            accessibilityLabel={t(`stats.${playerRole}.seeAll`)}
            onPress={() => setIsSheetOpen(true)}
          />
        )
      }
    >
      <ListCard>
        {records.slice(0, MAX_CARD_ROW_COUNT).map((record) => (
          <PlayerRecordRow
            key={record.playerId}
            player={players.get(record.playerId)}
            record={record}
            onPressPlayer={openProfile}
          />
        ))}
      </ListCard>
      {/* The sheet would cover a profile opened from it, so it is hidden until the user returns. */}
      {isSheetOpen && isFocused && (
        <Sheet title={title} onClose={() => setIsSheetOpen(false)} hasOwnScroll>
          <List
            data={records}
            keyExtractor={({ playerId }) => playerId}
            renderItem={({ item }) => (
              <PlayerRecordRow
                player={players.get(item.playerId)}
                record={item}
                onPressPlayer={openProfile}
              />
            )}
            ItemSeparatorComponent={Divider}
            contentContainerStyle={styles.list}
          />
        </Sheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg },
});
