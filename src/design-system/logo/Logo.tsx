import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '../components/Stack';
import { Text } from '../components/Text';
import { Icon } from '../icons';
import { GradientFill } from '../surfaces/GradientFill';

function LogoMark({ size = 40 }: { size?: number }): ReactNode {
  return (
    <View style={[styles.mark, { width: size, height: size }]}>
      <GradientFill borderRadius={size * 0.33} />
      <Icon icon={ShoppingBag} size={size * 0.58} color="onAccent" />
    </View>
  );
}

export function Logo(): ReactNode {
  const { t } = useTranslation();

  return (
    <Row gap="sm">
      <LogoMark />
      <Text variant="headline">{t('appName')}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center' },
});
