import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useColors } from '@/hooks/useTheme';

const TREE_PATH = 'M0 -100L14 -68H7L22 -42H12L28 -16H3V0H-3V-16H-28L-12 -42H-22L-7 -68H-14Z';

/** A person who holds the phone at chest height, with the distance to measure marked. */
export function PhoneHeightIllustration(): ReactElement {
  const { action, text, track, tones, species } = useColors();
  return (
    <Svg width="100%" height={132} viewBox="0 0 300 132" aria-hidden>
      <G fill={tones.success.fill}>
        <Path d={TREE_PATH} transform="translate(40 128) scale(0.95)" />
        <Path d={TREE_PATH} transform="translate(226 128) scale(1.22)" />
        <Path d={TREE_PATH} transform="translate(276 128) scale(0.75)" />
      </G>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d="M4 129H296" stroke={track} strokeWidth={3} />
        <Path d="M112 37V70" stroke={action} strokeWidth={19} />
        <Path d="M107 72L104 123M117 72L120 123" stroke={action} strokeWidth={9} />
        <Path d="M114 37L128 55L143 48" stroke={action} strokeWidth={7} />
        <Path
          d="M157 36H178M170 39V125M165 45L170 39L175 45M165 119L170 125L175 119"
          stroke={species.pine}
          strokeWidth={2.5}
        />
      </G>
      <Circle cx={113} cy={14} r={10.5} fill={action} />
      <Rect x={145} y={32} width={6} height={22} rx={2} fill={text} />
    </Svg>
  );
}
