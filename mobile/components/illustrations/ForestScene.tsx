import type { PropsWithChildren, ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useColors } from '@/hooks/useTheme';

const GROUND_Y = 128;
/** 100 units tall, with its base at the origin. */
const TREE_PATH = 'M0 -100L14 -68H7L22 -42H12L28 -16H3V0H-3V-16H-28L-12 -42H-22L-7 -68H-14Z';

type Placement = { x: number; scale: number };

const getTransform = ({ x, scale }: Placement): string =>
  `translate(${x} ${GROUND_Y}) scale(${scale})`;

export function SceneTree({ color, ...placement }: Placement & { color?: string }): ReactElement {
  const { tones } = useColors();
  return (
    <Path d={TREE_PATH} transform={getTransform(placement)} fill={color ?? tones.success.fill} />
  );
}

/** Faces right, with the phone's camera at (39, -92) from the feet. */
export function ScenePerson(placement: Placement): ReactElement {
  const { action, text } = useColors();
  return (
    <G transform={getTransform(placement)}>
      <G fill="none" stroke={action} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M0 -91V-58" strokeWidth={19} />
        <Path d="M-5 -56L-8 -5M5 -56L8 -5" strokeWidth={9} />
        <Path d="M2 -91L16 -73L31 -80" strokeWidth={7} />
      </G>
      <Circle cx={1} cy={-114} r={10.5} fill={action} />
      <Rect x={33} y={-96} width={6} height={22} rx={2} fill={text} />
    </G>
  );
}

/** A decorative canvas of 300 × 132 units, with the ground at its bottom. */
export function ForestScene({ children }: PropsWithChildren): ReactElement {
  const { track } = useColors();
  return (
    <Svg width="100%" height={132} viewBox="0 0 300 132" aria-hidden>
      <Path d={`M4 ${GROUND_Y + 1}H296`} stroke={track} strokeWidth={3} strokeLinecap="round" />
      {children}
    </Svg>
  );
}
