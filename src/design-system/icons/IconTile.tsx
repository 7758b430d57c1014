import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme';
import { radii, type Tone } from '../tokens';
import type { IconComponent } from './Icon';
import { Illustration } from './Illustration';
import type { IllustrationName } from './illustrations';

interface IconTileProps {
  icon?: IconComponent;
  illustration?: IllustrationName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

/** A decorative `icon` or `illustration` on a tinted tile. */
export function IconTile({
  icon: Glyph,
  illustration,
  tone = 'accent',
  size = 40,
  round = false,
}: IconTileProps): ReactNode {
  const { foreground, background } = useTheme().tones[tone];
  const borderRadius = round ? radii.pill : Math.round(size * 0.3);

  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: background },
      ]}
    >
      {Glyph && <Glyph size={Math.round(size * 0.5)} color={foreground} />}
      {illustration && (
        <Illustration name={illustration} size={Math.round(size * (round ? 0.6 : 0.7))} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
