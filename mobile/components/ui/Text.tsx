import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  MAX_FONT_SCALE,
  typography,
  type Colors,
  type TextVariant,
  type Tone,
} from '@/constants/theme';
import { useColors } from '@/hooks/useTheme';

type TextColor = 'text' | 'secondary' | 'action' | Tone;

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: TextColor;
  align?: 'left' | 'center' | 'right';
  isHeader?: boolean;
};

function resolveColor(colors: Colors, color: TextColor): string {
  if (color === 'secondary') return colors.textSecondary;
  if (color === 'text' || color === 'action') return colors[color];
  return colors.tones[color].text;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isHeader,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      role={isHeader ? 'heading' : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: resolveColor(colors, color), textAlign: align }, style]}
      {...textProps}
    />
  );
}
