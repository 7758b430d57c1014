import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme';
import { radii, type ColorName, type Tone } from '../tokens';
import type { IconComponent } from './Icon';
import { Illustration } from './Illustration';
import type { IllustrationName } from './illustrations';

interface IconTileProps {
  icon?: IconComponent;
  illustration?: IllustrationName;
  tone?: Tone;
  /** Replaces the tone's tint, for a tile on a tinted surface. */
  background?: ColorName;
  size?: number;
  round?: boolean;
}

/** A decorative `icon` or `illustration` on a tinted tile. */
export function IconTile({
  icon: Glyph,
  illustration,
  tone = 'accent',
  background,
  size = 40,
  round = false,
}: IconTileProps): ReactNode {
  const { colors, tones } = useTheme();
  const backgroundColor = background ? colors[background] : tones[tone].background;
  const borderRadius = round ? radii.pill : Math.round(size * 0.3);

  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}
    >
      {Glyph && <Glyph size={Math.round(size * 0.5)} color={tones[tone].foreground} />}
      {illustration && (
        <Illustration name={illustration} size={Math.round(size * (round ? 0.6 : 0.7))} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
