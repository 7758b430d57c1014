import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '../components/Stack';
import { Text } from '../components/Text';
import { Icon } from '../icons';
import { GradientFill } from '../surfaces/GradientFill';
import { radii } from '../tokens';

export function Logo(): ReactNode {
  const { t } = useTranslation();

  return (
    <Row gap="sm">
      <View style={styles.mark}>
        <GradientFill borderRadius={radii.tile} />
        <Icon icon={ShoppingBag} size={24} color="onAccent" />
      </View>
      <Text variant="headline">{t('appName')}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center', width: 40, height: 40 },
});
