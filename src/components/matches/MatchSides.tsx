import { Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Participants } from '@/domain/matches/participants';
import { useJournal } from '@/stores/hooks';
import { SPACING } from '@/theme';

import { PlayerName, type SidePlayer } from './PlayerName';
import { VersusLayout, type VersusSide } from './VersusLayout';
import { Avatar } from '../display/Avatar';
import { Caption } from '../display/Caption';
import { Text } from '../display/Text';
import { usePlayerNames } from '../players/usePlayerNames';

interface MatchSidesProps extends PropsWithChildren {
  match: Participants;
  /**
   * `inline` and the smaller `nested` read "vs A / B", then "with C". `columns` heads two score
   * columns. `versus` adds avatars, with `children` between them.
   */
  layout: 'inline' | 'nested' | 'columns' | 'versus';
  /** Makes each name a link to that player's profile. */
  onPressPlayer?: (playerId: string) => void;
}

interface LayoutProps extends Omit<MatchSidesProps, 'match'> {
  ownPlayers: SidePlayer[];
  opponents: SidePlayer[];
}

/** The players of a singles or doubles, wherever one appears. No name is ever shortened. */
export function MatchSides({
  match: { partnerId, opponentIds = [] },
  ...props
}: MatchSidesProps): ReactNode {
  const { t } = useTranslation();
  const players = useJournal('players');
  const getPlayerName = usePlayerNames();

  function toSidePlayer(id: string): SidePlayer {
    return { name: getPlayerName(id), profileId: players.has(id) ? id : undefined };
  }

  const user = { name: t('matches.you'), isUser: true };
  const Layout = LAYOUTS[props.layout];
  return (
    <Layout
      {...props}
      ownPlayers={partnerId ? [user, toSidePlayer(partnerId)] : [user]}
      opponents={
        opponentIds.length > 0 ? opponentIds.map(toSidePlayer) : [{ name: t('matches.opponent') }]
      }
    />
  );
}

function InlineSides({
  ownPlayers: [, partner],
  opponents,
  layout,
  onPressPlayer,
}: LayoutProps): ReactNode {
  const { t } = useTranslation();
  const variant = layout === 'nested' ? 'caption' : 'bodyBold';
  if (!onPressPlayer) {
    return (
      <View>
        <Text
          variant={variant}
        >{`${t('matches.versus')} ${opponents.map(({ name }) => name).join(' / ')}`}</Text>
        {partner && <Caption>{`${t('matches.with')} ${partner.name}`}</Caption>}
      </View>
    );
  }
  return (
    <View>
      <View style={styles.line}>
        {opponents.map((opponent, index) => (
          <Fragment key={index}>
            <Text variant={variant}>{index === 0 ? t('matches.versus') : '/'}</Text>
            <PlayerName player={opponent} variant={variant} onPressPlayer={onPressPlayer} />
          </Fragment>
        ))}
      </View>
      {partner && (
        <View style={styles.line}>
          <Caption>{t('matches.with')}</Caption>
          <PlayerName player={partner} variant="captionBold" onPressPlayer={onPressPlayer} />
        </View>
      )}
    </View>
  );
}

function ColumnSides({ ownPlayers, opponents }: LayoutProps): ReactNode {
  return (
    <View style={styles.columns}>
      {[ownPlayers, opponents].map((side, sideIndex) => (
        <View key={sideIndex} style={styles.column}>
          {side.map((player, index) => (
            <PlayerName key={index} player={player} variant="captionBold" align="center" />
          ))}
        </View>
      ))}
    </View>
  );
}

function VersusSides({ ownPlayers, opponents, onPressPlayer, children }: LayoutProps): ReactNode {
  function renderSide(side: SidePlayer[], align: 'left' | 'right'): VersusSide {
    return {
      avatars: side.map(({ name, profileId, isUser }, index) => (
        <View key={index} style={index > 0 && styles.overlappingAvatar}>
          {isUser ? <Avatar label={name} tone="primary" /> : <Avatar name={profileId && name} />}
        </View>
      )),
      names: side.map((player, index) => (
        <PlayerName
          key={index}
          player={player}
          variant="bodyBold"
          align={align}
          onPressPlayer={onPressPlayer}
        />
      )),
    };
  }

  return (
    <VersusLayout
      ownSide={renderSide(ownPlayers, 'left')}
      opposingSide={renderSide(opponents, 'right')}
    >
      {children}
    </VersusLayout>
  );
}

const LAYOUTS = {
  inline: InlineSides,
  nested: InlineSides,
  columns: ColumnSides,
  versus: VersusSides,
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xs },
  columns: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xl },
  column: { flex: 1 },
  overlappingAvatar: { marginLeft: -SPACING.sm },
});
