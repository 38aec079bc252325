import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { onDarkColors } from '@/constants/theme';

import type { RecordingStore } from '../recordingSession';
import { selectIsTiltValid, selectRollDeg } from './selectors';
import { useSharedSelection } from './useSharedSelection';

const LINE_PATH = 'M4 20H80M120 20H196';
const SLOT_PATH = 'M87 6V33H113V6';

/** The relascope's slot on a line that stays level when the phone rolls. */
export function LevelLine({ store }: { store: RecordingStore }): ReactElement {
  const isTiltValid = useStore(store, selectIsTiltValid);
  const rollDeg = useSharedSelection(store, selectRollDeg);
  const style = useAnimatedStyle(() => ({ transform: [{ rotate: `${-rollDeg.get()}deg` }] }));
  const { accent, inset, text, tones } = onDarkColors;

  return (
    <Animated.View style={style}>
      <Svg width={200} height={40} aria-hidden>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={LINE_PATH + SLOT_PATH} stroke={inset} strokeWidth={6} />
          <Path
            d={LINE_PATH}
            stroke={isTiltValid ? accent : tones.warning.text}
            strokeWidth={2.5}
          />
          <Path d={SLOT_PATH} stroke={text} strokeWidth={3} />
        </G>
      </Svg>
    </Animated.View>
  );
}
