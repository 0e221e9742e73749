import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Caption } from '@/components/display/Caption';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { RACKET_SIDES } from '@/domain/players/playerInput';
import type { Player } from '@/domain/records';
import { SPACING } from '@/theme';

import { RacketIcon } from './RacketIcon';

export function RubbersCard({ player }: { player: Player }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      {RACKET_SIDES.map((side) => {
        const rubberName = player[`${side}Rubber`];
        const rubberType = player[`${side}RubberType`];
        const typeName = rubberType && t(`players.rubberType.${rubberType}`);
        return (
          <View key={side} accessible style={styles.side}>
            <RacketIcon side={side} rubberType={rubberType} />
            <View style={styles.texts}>
              <Caption>{t(`players.side.${side}`)}</Caption>
              <Text variant="bodyBold">{rubberName ?? typeName ?? t('players.style.unknown')}</Text>
              {rubberName !== undefined && <Caption color="onSurface">{typeName}</Caption>}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: SPACING.md },
  side: {
    flexGrow: 1,
    flexBasis: '47%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  texts: { flexShrink: 1 },
});
