import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import { Row } from './Stack';
import { Text } from './Text';

interface CodeDisplayProps {
  /** Starts the accessible name: "Delivery code: 4 8 2 7". */
  label: string;
  code: string;
}

/** A read-only code in white boxes, for use on a `Hero`. */
export function CodeDisplay({ label, code }: CodeDisplayProps): ReactNode {
  const styles = useStyles();
  const digits = Array.from(code);

  return (
    <Row accessible role="group" aria-label={`${label}: ${digits.join(' ')}`} gap="xs">
      {digits.map((digit, index) => (
        <View key={index} style={styles.box}>
          <Text variant="headline" color="navy" maxFontSizeMultiplier={1.3}>
            {digit}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 36,
    height: 46,
    borderRadius: 10,
    backgroundColor: colors.white,
  },
}));
