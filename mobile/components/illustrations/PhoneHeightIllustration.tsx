import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useColors } from '@/hooks/useTheme';

import { ForestScene, ScenePerson, SceneTree } from './ForestScene';

/** Marks the distance from the ground to the camera. */
export function PhoneHeightIllustration(): ReactElement {
  const { species } = useColors();
  return (
    <ForestScene>
      <SceneTree x={40} scale={0.95} />
      <SceneTree x={226} scale={1.22} />
      <SceneTree x={276} scale={0.75} />
      <ScenePerson x={112} scale={1} />
      <Path
        d="M157 36H178M170 39V125M165 45L170 39L175 45M165 119L170 125L175 119"
        fill="none"
        stroke={species.pine}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
    </ForestScene>
  );
}
