import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Hero, Illustration, Row, Stack, Text, useIsCompactLayout } from '@/design-system';
import { useAppNavigation } from '@/navigation';

export function ShopperHero(): ReactNode {
  const { t } = useTranslation('customer');
  const navigation = useAppNavigation();
  const isCompact = useIsCompactLayout();

  return (
    <Hero>
      <Row gap="xs">
        <Stack gap="sm" align="flex-start" flex>
          <Stack gap="xxs">
            <Text role="heading" variant="heading" color="onBrand">
              {t('home.hero.title')}
            </Text>
            <Text color="onBrandSecondary">{t('home.hero.message')}</Text>
          </Stack>
          <Button
            label={t('home.hero.action')}
            variant="gold"
            size="small"
            onPress={() => navigation.navigate('NewRequest')}
          />
        </Stack>
        <Illustration name="basket" size={isCompact ? 56 : 96} />
      </Row>
    </Hero>
  );
}
