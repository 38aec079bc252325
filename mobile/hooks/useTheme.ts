import { createContext, use, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { darkColors, lightColors, type Colors } from '@/constants/theme';

/** Overrides the system's colour scheme for a subtree. */
export const ColorsContext = createContext<Colors | undefined>(undefined);

export function useColors(): Colors {
  const colorScheme = useColorScheme();
  return use(ColorsContext) ?? (colorScheme === 'dark' ? darkColors : lightColors);
}

/** Returns the style sheet for the current colours. `createStyles` must be a module constant. */
export function useStyles<Styles>(createStyles: (colors: Colors) => Styles): Styles {
  const colors = useColors();
  return useMemo(() => createStyles(colors), [createStyles, colors]);
}
