import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';
import { useTheme } from '@/theme';
import { getTextColor, type TextColor } from './AppText';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
}

/** Decorative: the text or control around it carries the label. */
export function Icon({
  name,
  size = 20,
  color = 'secondaryText',
}: IconProps): ReactNode {
  return (
    <Feather
      name={name}
      size={size}
      color={getTextColor(useTheme(), color)}
      aria-hidden
    />
  );
}
