// A decorative Ionicon. The control around it carries the accessible name.
import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import type { ColorName } from '../constants/theme';
import { usePalette } from '../hooks/usePalette';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT_ASSETS = Ionicons.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A tag colour, which takes precedence over `color`. */
  tint?: string;
}

export const Icon = memo(function Icon({ name, size = 20, color = 'text', tint }: IconProps): ReactElement {
  const palette = usePalette();
  return <Ionicons name={name} size={size} color={tint ?? palette[color]} aria-hidden />;
});
