import Eraser from 'lucide-react-native/icons/eraser';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, SectionHeader } from '@/design-system';

const EFFECTS = [
  { name: 'erased', icon: Eraser, tone: 'danger' },
  { name: 'kept', icon: ReceiptText, tone: 'neutral' },
  { name: 'number', icon: Smartphone, tone: 'accent' },
] as const;

export function DeletionEffects(): ReactNode {
  const { t } = useTranslation('account');

  return (
    <>
      <SectionHeader title={t('deletion.effects.title')} small />
      <ListGroup>
        {EFFECTS.map(({ name, ...artwork }) => (
          <ListRow
            key={name}
            {...artwork}
            title={t(`deletion.effects.${name}.title`)}
            subtitle={t(`deletion.effects.${name}.text`)}
          />
        ))}
      </ListGroup>
    </>
  );
}
