import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Text } from '@/components/ui';
import { mapMarkerColors, radius, TOUCH_TARGET } from '@/constants/theme';

/** A pin whose tip is at the centre of the view. */
export function PinMarker({ isHighlighted }: { isHighlighted?: boolean }): ReactElement {
  const scale = isHighlighted ? 1.25 : 1;
  return (
    <Svg width={TOUCH_TARGET * scale} height={64 * scale} viewBox="-24 -32 48 64">
      <Path
        d="M0 0C-3-6-11-11-11-19a11 11 0 0 1 22 0C11-11 3-6 0 0Z"
        fill={isHighlighted ? mapMarkerColors.highlight : mapMarkerColors.light}
        stroke={mapMarkerColors.dark}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Circle cy={-19} r={4} fill={mapMarkerColors.dark} />
    </Svg>
  );
}

export function NumberMarker({ number }: { number: number }): ReactElement {
  return (
    <View style={styles.target}>
      <View style={styles.disc}>
        <Text variant="bodyStrong" allowFontScaling={false} style={styles.darkText}>
          {number}
        </Text>
      </View>
    </View>
  );
}

export function LabelMarker({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.label}>
      <Text variant="bodyStrong" align="center" allowFontScaling={false} style={styles.lightText}>
        {text}
      </Text>
    </View>
  );
}

export function PositionMarker(): ReactElement {
  return (
    <View style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 1.5,
    borderColor: mapMarkerColors.dark,
    backgroundColor: mapMarkerColors.highlight,
  },
  label: {
    minWidth: 24,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radius.tag,
    backgroundColor: mapMarkerColors.labelFill,
  },
  darkText: { color: mapMarkerColors.dark },
  lightText: { color: mapMarkerColors.light },
  halo: { padding: 6, borderRadius: radius.full, backgroundColor: mapMarkerColors.accuracy },
  dot: {
    width: 20,
    height: 20,
    borderRadius: radius.full,
    borderWidth: 3,
    borderColor: mapMarkerColors.light,
    backgroundColor: mapMarkerColors.position,
  },
});
