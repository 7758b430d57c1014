import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { illustrations, type IllustrationName } from './illustrations';

interface IllustrationProps {
  name: IllustrationName;
  size: number;
  style?: StyleProp<ViewStyle>;
}

/** A decorative illustration, hidden from screen readers. */
export function Illustration({ name, size, style }: IllustrationProps): ReactNode {
  return (
    <View aria-hidden style={style}>
      <Image
        source={illustrations[name]}
        contentFit="contain"
        style={{ width: size, height: size }}
      />
    </View>
  );
}
