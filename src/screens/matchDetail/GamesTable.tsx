import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Caption } from '@/components/display/Caption';
import { Text } from '@/components/display/Text';
import { DividedRows } from '@/components/lists/DividedRows';
import type { Game } from '@/domain/records';
import { isGameFinished, SIDES } from '@/domain/scoring/games';
import { useFormatters } from '@/i18n/FormattersContext';
import { COMPACT_FONT_SCALE } from '@/theme';

interface GamesTableProps {
  games: readonly Game[];
  isDoubles: boolean;
}

export function GamesTable({ games, isDoubles }: GamesTableProps): ReactNode {
  const { t } = useTranslation();
  const { formatGames } = useFormatters();
  const sideLabels = isDoubles
    ? { my: t('matches.yourPair'), their: t('matches.opponents') }
    : { my: t('matches.you'), their: t('matches.opponent') };

  return (
    <View
      accessible
      role="img"
      aria-label={t('format.labeledValue', {
        label: t('matchForm.games.title'),
        value: formatGames(games),
      })}
    >
      <DividedRows>
        <View style={styles.row}>
          <Caption allowFontScaling={false} style={styles.label}>
            {t('matches.detail.game')}
          </Caption>
          {games.map((_, index) => (
            <Caption
              key={index}
              align="center"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.cell}
            >
              {index + 1}
            </Caption>
          ))}
        </View>
        {SIDES.map((side) => (
          <View key={side} style={styles.row}>
            <Caption allowFontScaling={false} style={styles.label}>
              {sideLabels[side]}
            </Caption>
            {games.map((game, index) => {
              const isWinner = isGameFinished(game) && game[side] === Math.max(game.my, game.their);
              return (
                <Text
                  key={index}
                  variant={isWinner ? 'section' : 'body'}
                  color={isWinner ? 'onSurface' : 'onSurfaceVariant'}
                  align="center"
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                  style={styles.cell}
                >
                  {game[side]}
                </Text>
              );
            })}
          </View>
        ))}
      </DividedRows>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 6 },
  label: { width: 78 },
  cell: { flex: 1 },
});
