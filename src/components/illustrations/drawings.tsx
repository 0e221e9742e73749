import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { ILLUSTRATION_COLORS as COLORS } from '@/theme';

/** The origin is the center of the blade, and the handle points down. */
function Racket({
  transform,
  rubberColor = COLORS.redRubber,
}: {
  transform: string;
  rubberColor?: string;
}): ReactNode {
  return (
    <G transform={transform}>
      <Rect x={-13} y={34} width={26} height={58} rx={5} fill={COLORS.wood} />
      <Circle r={42} fill={COLORS.wood} />
      <Path d="M-31 28A42 42 0 1 1 31 28Z" fill={rubberColor} />
      <Path d="M-24 -12Q-18 -26 -3 -28" stroke={COLORS.highlight} />
    </G>
  );
}

function Ball({ x, y }: { x: number; y: number }): ReactNode {
  return <Circle cx={x} cy={y} r={13} fill={COLORS.ball} />;
}

function NotebookDrawing(): ReactNode {
  return (
    <>
      <G transform="rotate(-8 84 98)">
        <Rect x={34} y={34} width={102} height={128} rx={10} fill={COLORS.page} />
        <Path d="M26 58h15M26 84h15M26 110h15M26 136h15" />
        <Path d="M57 64h53M57 86h50M57 108h53M57 130h30" stroke={COLORS.line} />
      </G>
      <Racket transform="translate(160 88) rotate(27)" />
      <Ball x={208} y={38} />
      <Path d="M176 20l10 4M191 7l5 8" />
    </>
  );
}

function CalendarDrawing(): ReactNode {
  return (
    <G transform="rotate(-4 120 100)">
      <Rect x={54} y={40} width={132} height={120} rx={12} fill={COLORS.page} />
      <Path d="M54 72V52a12 12 0 0 1 12-12h108a12 12 0 0 1 12 12v20Z" fill={COLORS.redRubber} />
      <Path d="M86 30v20M154 30v20" />
      <Path
        d="M76 94h14M113 94h14M150 94h14M76 116h14M113 116h14M76 138h14M113 138h14"
        stroke={COLORS.line}
      />
      <Ball x={157} y={129} />
    </G>
  );
}

function TrophyDrawing(): ReactNode {
  return (
    <>
      <Path d="M84 62H64c0 24 8 34 26 36M156 62h20c0 24-8 34-26 36" />
      <Path d="M112 118h16v26h-16Z" fill={COLORS.gold} />
      <Ball x={120} y={42} />
      <Path d="M84 48h72v38a36 36 0 0 1-72 0Z" fill={COLORS.gold} />
      <Path d="M98 64v20" stroke={COLORS.page} />
      <Rect x={88} y={142} width={64} height={22} rx={6} fill={COLORS.line} />
    </>
  );
}

function ChartDrawing(): ReactNode {
  return (
    <>
      <Rect x={60} y={112} width={32} height={44} rx={6} fill={COLORS.page} />
      <Rect x={104} y={90} width={32} height={66} rx={6} fill={COLORS.line} />
      <Rect x={148} y={68} width={32} height={88} rx={6} fill={COLORS.redRubber} />
      <Path d="M48 156h144" />
      <Path d="M74 98q18-56 44-20q8-40 26-38" strokeDasharray="1 9" />
      <Ball x={165} y={45} />
    </>
  );
}

function TargetDrawing(): ReactNode {
  return (
    <>
      <Circle cx={120} cy={100} r={62} fill={COLORS.page} />
      <Circle cx={120} cy={100} r={45} fill={COLORS.redRubber} />
      <Circle cx={120} cy={100} r={28} fill={COLORS.page} />
      <Ball x={120} y={100} />
      <Path d="M186 60l14-9M193 78l16-3M174 46l7-11" />
    </>
  );
}

function RacketsDrawing(): ReactNode {
  return (
    <>
      <Racket transform="translate(166 90) rotate(36)" rubberColor={COLORS.line} />
      <Racket transform="translate(74 90) rotate(-36)" />
      <Ball x={120} y={38} />
    </>
  );
}

function SearchDrawing(): ReactNode {
  return (
    <G transform="translate(108 86) rotate(-45)">
      <Rect x={-10} y={42} width={20} height={54} rx={8} fill={COLORS.redRubber} />
      <Circle r={46} fill={COLORS.line} />
      <Circle r={35} fill={COLORS.page} />
      <Ball x={0} y={0} />
    </G>
  );
}

function NetDrawing(): ReactNode {
  return (
    <>
      <Rect x={52} y={68} width={136} height={56} fill={COLORS.page} />
      <Path
        d="M52 82h136M52 96h136M52 110h136M69 82v42M86 82v42M103 82v42M120 82v42M137 82v42M154 82v42M171 82v42"
        strokeWidth={2}
      />
      <Path d="M52 58v70M188 58v70" strokeWidth={6} />
      <Rect x={34} y={128} width={172} height={18} rx={6} fill={COLORS.line} />
      <Ball x={144} y={110} />
    </>
  );
}

function CloudDrawing(): ReactNode {
  return (
    <>
      <Path d="M74 142a30 30 0 0 1-4-60a46 46 0 0 1 88-8a34 34 0 0 1 10 68Z" fill={COLORS.page} />
      <Path d="M104 122V88m-11 11l11-11l11 11M134 88v34m-11-11l11 11l11-11" stroke={COLORS.line} />
      <Ball x={188} y={52} />
    </>
  );
}

/** Each is drawn in a 240 by 190 view box and inherits the outline from `Illustration`. */
export const DRAWINGS = {
  notebook: NotebookDrawing,
  calendar: CalendarDrawing,
  trophy: TrophyDrawing,
  chart: ChartDrawing,
  target: TargetDrawing,
  rackets: RacketsDrawing,
  search: SearchDrawing,
  net: NetDrawing,
  cloud: CloudDrawing,
};
