import Banknote from 'lucide-react-native/icons/banknote';
import Clock from 'lucide-react-native/icons/clock';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, SectionHeader } from '@/design-system';
import type { WorkRole } from '@/shared/api/presence';

const BENEFITS = [
  { name: 'hours', icon: Clock, tone: 'info' },
  { name: 'pay', icon: Banknote, tone: 'success' },
  { name: 'wallet', icon: Wallet, tone: 'purple' },
] as const;

/** What the work offers, for a user who is not approved yet. */
export function WorkIntroduction({ role }: { role: WorkRole }): ReactNode {
  const { t } = useTranslation('shopper');

  return (
    <>
      <SectionHeader title={t(`${role}.introduction`)} />
      <ListGroup>
        {BENEFITS.map(({ name, ...artwork }) => (
          <ListRow
            key={name}
            {...artwork}
            title={t(`benefits.${name}.title`)}
            subtitle={t(`benefits.${name}.message`)}
          />
        ))}
      </ListGroup>
    </>
  );
}
