import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { onDarkColors } from '@/constants/theme';
import { getCurrentTrees } from '@/domain/treeEdits';
import { useAnalysis } from '@/hooks/useAnalysis';

import { PanoramaView } from './PanoramaView';
import { usePanoramaCenter } from './usePanoramaCenter';
import { usePanoramaImage } from './usePanoramaImage';

/** Puts the first numbered trees in view. */
const INITIAL_AZIMUTH_DEG = 32;

type PanoramaProps = { measurementId: string; height: number; onPress?: () => void };

/** A measurement's panorama with its current trees marked. Without `onPress`, a tap turns it. */
export function Panorama({ measurementId, height, onPress }: PanoramaProps): ReactElement {
  const { analysis, isLoading } = useAnalysis(measurementId);
  const image = usePanoramaImage(measurementId);
  const { centerAzimuthDeg, turnToAzimuth } = usePanoramaCenter(INITIAL_AZIMUTH_DEG);
  if (!analysis) {
    return (
      <View style={[styles.placeholder, { height }]}>
        {isLoading && <ActivityIndicator color={onDarkColors.accent} />}
      </View>
    );
  }
  return (
    <PanoramaView
      image={image}
      extent={analysis.result.panorama}
      trees={getCurrentTrees(analysis).filter((tree) => tree.tallyWeight > 0)}
      height={height}
      centerAzimuthDeg={centerAzimuthDeg}
      onTap={onPress ?? turnToAzimuth}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { justifyContent: 'center', backgroundColor: onDarkColors.darkSurface },
});
