import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';

import { Icon } from '@/components/ui';
import { fonts, onDarkColors } from '@/constants/theme';
import { getRelativeBearingDeg } from '@/domain/wayfinding';
import { useOrientation } from '@/hooks/useOrientation';

const SIZE = 168;
const TICK_BEARINGS_DEG = Array.from({ length: 23 }, (_, index) => (index + 1) * 15);

/**
 * A compass card that turns with the phone, with an arrow at `bearingDeg`, or a flag when there is
 * no direction to show. Without a compass, north stays at the top.
 */
export function DirectionDial({ bearingDeg }: { bearingDeg: number | undefined }): ReactElement {
  const { t } = useTranslation('point');
  const northDeg = useSharedValue(0);
  useOrientation((orientation) => northDeg.set(getRelativeBearingDeg(orientation, 0)));
  const cardStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${northDeg.get()}deg` }] }));
  const { accent, border, inset, text } = onDarkColors;

  return (
    <View aria-hidden style={styles.dial}>
      <Animated.View style={[StyleSheet.absoluteFill, cardStyle]}>
        <Svg width={SIZE} height={SIZE} viewBox="-100 -100 200 200">
          <Circle r={100} fill={inset} />
          {TICK_BEARINGS_DEG.map((tickDeg) => (
            <Path
              key={tickDeg}
              d={tickDeg % 90 === 0 ? 'M0 -91V-77' : 'M0 -91V-85'}
              transform={`rotate(${tickDeg})`}
              stroke={border}
              strokeWidth={2.5}
              strokeLinecap="round"
            />
          ))}
          <SvgText y={-76} textAnchor="middle" fontFamily={fonts.bold} fontSize={18} fill={text}>
            {t('find.northLetter')}
          </SvgText>
          {bearingDeg !== undefined && (
            <Path
              d="M0 -58L32 42L0 24L-32 42Z"
              transform={`rotate(${bearingDeg})`}
              fill={accent}
              stroke={accent}
              strokeWidth={8}
              strokeLinejoin="round"
            />
          )}
        </Svg>
      </Animated.View>
      {bearingDeg === undefined && <Icon name="flag" size={64} color={accent} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
