import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListGroup, ListRow } from '@/design-system';
import { IntroductionHero } from '@/view/elements';

const STEPS = [
  { name: 'store', illustration: 'pin', tone: 'danger' },
  { name: 'product', illustration: 'camera', tone: 'info' },
  { name: 'payment', illustration: 'coin', tone: 'warning' },
] as const;

export function StoreInvitation(): ReactNode {
  const { t } = useTranslation('vendor');

  return (
    <>
      <IntroductionHero
        illustration="store"
        title={t('invitation.title')}
        message={t('invitation.message')}
      />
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
