import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/display/Avatar';
import { Caption } from '@/components/display/Caption';
import { Tag } from '@/components/display/Tag';
import { Text } from '@/components/display/Text';
import type { Player } from '@/domain/records';
import { SPACING } from '@/theme';

export function PlayerHeader({ player }: { player: Player }): ReactNode {
  const { t } = useTranslation();
  const { name, club, style, hand, grip } = player;
  return (
    <View style={styles.header}>
      <Avatar name={name} size="large" />
      <View style={styles.texts}>
        <Text variant="header" role="heading">
          {name}
        </Text>
        <Caption>{club}</Caption>
        <View style={styles.tags}>
          {style !== 'unknown' && <Tag label={t(`players.style.${style}`)} tone="primary" />}
          {hand !== 'unknown' && <Tag label={t(`players.hand.${hand}`)} />}
          {grip !== 'unknown' && <Tag label={t(`players.grip.${grip}`)} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: SPACING.xs },
});
