import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Hero,
  IconTile,
  Illustration,
  ListGroup,
  ListRow,
  Row,
  Stack,
  Text,
} from '@/design-system';

const STEPS = [
  { name: 'store', illustration: 'pin', tone: 'danger' },
  { name: 'product', illustration: 'camera', tone: 'info' },
  { name: 'payment', illustration: 'moneyBag', tone: 'warning' },
] as const;

export function StoreInvitation(): ReactNode {
  const { t } = useTranslation('vendor');

  return (
    <>
      <Hero>
        <Row>
          <Stack gap="xs" flex>
            <Text role="heading" variant="headline" color="onBrand">
              {t('invitation.title')}
            </Text>
            <Text color="onBrandSecondary">{t('invitation.message')}</Text>
          </Stack>
          <Illustration name="store" size={96} />
        </Row>
      </Hero>
      <ListGroup>
        {STEPS.map(({ name, ...artwork }) => (
          <ListRow
            key={name}
            leading={<IconTile {...artwork} size={48} />}
            title={t(`invitation.steps.${name}.title`)}
            subtitle={t(`invitation.steps.${name}.message`)}
          />
        ))}
      </ListGroup>
    </>
  );
}
