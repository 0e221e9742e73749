import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, Rect } from 'react-native-svg';

import type { RacketSide, RubberType } from '@/domain/players/playerInput';
import { ILLUSTRATION_COLORS, useTheme } from '@/theme';

const RUBBER_COLORS = { fh: ILLUSTRATION_COLORS.redRubber, bh: ILLUSTRATION_COLORS.blackRubber };

const PIP_CENTERS = [
  [11.5, 10],
  [18.5, 10],
  [8, 16],
  [15, 16],
  [22, 16],
  [11.5, 22],
  [18.5, 22],
] as const;

interface RacketIconProps {
  side: RacketSide;
  rubberType: RubberType | 'unknown' | undefined;
}

export function RacketIcon({ side, rubberType }: RacketIconProps): ReactNode {
  const { colors, dark } = useTheme();
  const hasPips = rubberType === 'shortPips' || rubberType === 'longPips';
  return (
    <View aria-hidden>
      <Svg width={30} height={42} viewBox="0 0 30 42">
        <Rect x={11} y={27} width={8} height={15} rx={2.5} fill={ILLUSTRATION_COLORS.wood} />
        <Ellipse
          cx={15}
          cy={16}
          rx={14}
          ry={15}
          fill={RUBBER_COLORS[side]}
          // The black rubber would disappear on a dark card.
          stroke={dark ? colors.outline : 'none'}
        />
        {hasPips &&
          PIP_CENTERS.map(([x, y]) => (
            <Circle key={`${x},${y}`} cx={x} cy={y} r={1.6} fill={ILLUSTRATION_COLORS.page} />
          ))}
      </Svg>
    </View>
  );
}
