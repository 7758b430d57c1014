import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, CodeDisplay, Hero, Icon, Row, spacing, Stack, Text } from '@/design-system';
import type { Order } from '@/shared/api';

import { useCodeReissue } from './useCodeReissue';

export function DeliveryCodeHero({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('orders');
  const reissueCode = useCodeReissue(order.id);

  if (order.deliveryCode === null) {
    return null;
  }
  if (order.isDeliveryCodeLocked) {
    return (
      <Hero gap="sm">
        <Row gap="sm">
          <Icon icon={Lock} color="gold" />
          <Text role="alert" variant="title" color="onBrand" flex>
            {t('tracking.code.lockedTitle')}
          </Text>
        </Row>
        <Text color="onBrandSecondary">{t('tracking.code.lockedMessage')}</Text>
        <Button
          label={t('tracking.code.reissue')}
          variant="gold"
          size="medium"
          onPress={reissueCode}
        />
      </Hero>
    );
  }
  return (
    <Hero style={styles.hero}>
      <Row wrap>
        <Stack gap="xxs" style={styles.caption}>
          <Text variant="label" color="onBrand">
            {t('tracking.code.label')}
          </Text>
          <Text variant="caption" color="onBrandSecondary">
            {t('tracking.code.hint')}
          </Text>
        </Stack>
        <CodeDisplay label={t('tracking.code.label')} code={order.deliveryCode} />
      </Row>
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: { padding: spacing.card },
  caption: { flexGrow: 1, flexBasis: 116 },
});
