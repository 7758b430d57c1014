import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, Stack, Text, Touchable, useIsCompactLayout } from '@/design-system';

import { Thumbnail } from './Thumbnail';

const CONTROL_WIDTH = 116;
const CONTROL_HEIGHT = 36;

interface ProductListRowProps {
  name: string;
  photoUrl: string | null | undefined;
  /** A `Stepper` or a small button, shown at the bottom right. */
  control?: ReactNode;
  onPress?: () => void;
  /** The lines under the name, such as the price. */
  children: ReactNode;
}

export function ProductListRow({
  name,
  photoUrl,
  control,
  onPress,
  children,
}: ProductListRowProps): ReactNode {
  const summary = (
    <Row>
      <Thumbnail url={photoUrl} size={useIsCompactLayout() ? 44 : 60} />
      <Stack gap="xxs" flex>
        <Text variant="label" numberOfLines={2}>
          {name}
        </Text>
        <Row gap="xs" justify="space-between" wrap>
          <Stack gap="xxs">{children}</Stack>
          {control ? <View style={styles.controlSpace} /> : null}
        </Row>
      </Stack>
    </Row>
  );

  return (
    <View>
      {onPress ? <Touchable onPress={onPress}>{summary}</Touchable> : summary}
      <View style={styles.control}>{control}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Reserves the area of `control`, which moves below `children` that are too wide for its line.
  controlSpace: { width: CONTROL_WIDTH, height: CONTROL_HEIGHT },
  // A sibling of the pressable summary, because a pressable must not contain another.
  control: { position: 'absolute', right: 0, bottom: 0, minWidth: CONTROL_WIDTH },
});
