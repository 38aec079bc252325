import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { onDarkColors } from '@/constants/theme';
import { getCurrentTrees } from '@/domain/treeEdits';
import { useAnalysis } from '@/hooks/useAnalysis';

import { PanoramaView } from './PanoramaView';
import { usePanoramaImage } from './usePanoramaImage';

/** Puts the first numbered trees in view. */
const INITIAL_AZIMUTH_DEG = 32;

type PanoramaProps = { measurementId: string; height: number; onPress?: () => void };

/** A measurement's panorama with its current trees marked. */
export function Panorama({ measurementId, height, onPress }: PanoramaProps): ReactElement {
  const { analysis } = useAnalysis(measurementId);
  const image = usePanoramaImage(measurementId);
  const centerAzimuthDeg = useSharedValue(INITIAL_AZIMUTH_DEG);
  if (!analysis) return <View style={{ height, backgroundColor: onDarkColors.darkSurface }} />;
  return (
    <PanoramaView
      image={image}
      extent={analysis.result.panorama}
      trees={getCurrentTrees(analysis).filter((tree) => tree.tallyWeight > 0)}
      height={height}
      centerAzimuthDeg={centerAzimuthDeg}
      onTap={onPress}
    />
  );
}
