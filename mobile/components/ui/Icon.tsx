import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useColors } from '@/hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = {
  name: IconName;
  size?: number;
  /** A value from `useColors`; the text colour by default. */
  color?: string;
};

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color }: IconProps): ReactElement {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={color ?? colors.text} aria-hidden />;
}
