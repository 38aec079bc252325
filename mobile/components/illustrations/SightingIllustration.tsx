import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useColors } from '@/hooks/useTheme';

import { ForestScene, ScenePerson, SceneTree } from './ForestScene';

/** Shows the lines of sight to a tree's top and base. */
export function SightingIllustration(): ReactElement {
  const { species } = useColors();
  return (
    <ForestScene>
      <SceneTree x={150} scale={0.6} />
      <SceneTree x={275} scale={0.8} />
      <SceneTree x={232} scale={1.24} color={species.spruce} />
      <ScenePerson x={40} scale={0.42} />
      <Path
        d="M232 4L59 89L232 126"
        fill="none"
        stroke={species.pine}
        strokeWidth={2.5}
        strokeDasharray="1 6"
        strokeLinecap="round"
      />
    </ForestScene>
  );
}
