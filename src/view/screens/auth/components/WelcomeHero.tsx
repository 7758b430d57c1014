import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Hero, Illustration, spacing, Stack } from '@/design-system';

/** The window size, in dp, at which the illustrations have their full size. */
const REFERENCE_WINDOW = { width: 360, height: 740 };
/** The height of everything else on the sign-in screen, down to its button. */
const FORM_HEIGHT = 524;
const MIN_SCALE = 0.55;

/** The sign-in artwork. It shrinks on small phones so that the form needs no scrolling. */
export function WelcomeHero(): ReactNode {
  const { width, height } = useWindowDimensions();
  const fullHeight = REFERENCE_WINDOW.height - FORM_HEIGHT;
  const fittedScale = Math.min(
    1,
    width / REFERENCE_WINDOW.width,
    (height - FORM_HEIGHT) / fullHeight,
  );
  const scale = Math.max(MIN_SCALE, fittedScale);

  return (
    <Hero gap="none" style={[styles.hero, { height: fullHeight * scale }]}>
      <Stack align="center" justify="space-evenly">
        <Illustration name="tomato" size={56 * scale} style={styles.tilted} />
        <Illustration name="greens" size={64 * scale} />
      </Stack>
      <Illustration name="basket" size={132 * scale} style={styles.centered} />
      <Stack align="center" justify="space-evenly">
        <Illustration name="pill" size={48 * scale} />
        <Illustration name="scooter" size={72 * scale} />
      </Stack>
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', justifyContent: 'space-evenly', padding: spacing.sm },
  centered: { alignSelf: 'center' },
  tilted: { transform: [{ rotate: '-12deg' }] },
});
