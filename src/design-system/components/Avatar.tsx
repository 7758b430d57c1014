import { Image, type ImageSource } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../theme';
import { radii } from '../tokens';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  source?: ImageSource | null;
  size?: number;
}

function getInitials(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0]);
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}

/** A decorative photo of a person, with the initials of `name` until `source` loads. */
export function Avatar({ name, source, size = 44 }: AvatarProps): ReactNode {
  const styles = useStyles();
  const fontSize = Math.max(12, Math.round(size / 3));

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <Text
        variant="label"
        color="accent"
        maxFontSizeMultiplier={1}
        style={{ fontSize, lineHeight: fontSize * 1.4 }}
      >
        {getInitials(name)}
      </Text>
      {source && (
        <Image source={source} recyclingKey={source.uri} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
}));
