import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme';
import type { ColorName } from '../tokens';

/** A default import from `lucide-react-native/icons/NAME`. */
export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  filled?: boolean;
  strokeWidth?: number;
}

/** A decorative Lucide icon in a theme colour. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  filled = false,
  strokeWidth = 2,
}: IconProps): ReactNode {
  const value = useTheme().colors[color];

  return (
    <View aria-hidden>
      <Glyph size={size} color={value} fill={filled ? value : 'none'} strokeWidth={strokeWidth} />
    </View>
  );
}
