import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Clock from 'lucide-react-native/icons/clock';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Link from 'lucide-react-native/icons/link';
import Lock from 'lucide-react-native/icons/lock';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, SectionHeader } from '@/design-system';
import { useAppNavigation } from '@/navigation';
import { ORDER_ROUTE_BY_ROLE } from '@/navigation/orderRoutes';
import type { DeletionState } from '@/shared/api';
import { formatKwacha } from '@/shared/utils';

const ICONS = {
  order: ShoppingBag,
  dispute: LifeBuoy,
  indirectOrder: Link,
  balance: Wallet,
  smallBalance: Wallet,
  lastBalance: Wallet,
  failedPayout: Wallet,
  pendingBalance: Clock,
  transfer: ArrowLeftRight,
  blockedWallet: Lock,
};

function getSmallBalanceKind(state: DeletionState): keyof typeof ICONS {
  if (!state.isClosingPayoutDue) {
    return 'smallBalance';
  }
  return state.hasFailedClosingPayout ? 'failedPayout' : 'lastBalance';
}

/** Everything that blocks the deletion, each with its way forward. */
export function BlockerList({ state }: { state: DeletionState }): ReactNode {
  const { blockers } = state;
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const openWallet = (): void => navigation.popTo('Tabs', { screen: 'Wallet' });
  const balance = formatKwacha(blockers.availableNgwee);

  const balanceRow = blockers.isBalanceBelowMinimum ? (
    <BlockerRow kind={getSmallBalanceKind(state)} value={balance} />
  ) : (
    <BlockerRow kind="balance" value={balance} onPress={() => navigation.navigate('Withdrawal')} />
  );

  return (
    <>
      <SectionHeader title={t('deletion.blockers.title')} small />
      <ListGroup>
        {blockers.activeOrders.map(({ id, reference, role }) => (
          <BlockerRow
            key={id}
            kind="order"
            value={reference}
            onPress={() => navigation.navigate(ORDER_ROUTE_BY_ROLE[role], { orderId: id })}
          />
        ))}
        {blockers.disputedOrders.map(({ id, reference }) => (
          <BlockerRow
            key={id}
            kind="dispute"
            value={reference}
            onPress={() => navigation.navigate('ProblemReport', { orderId: id })}
          />
        ))}
        {blockers.hasIndirectOrder && <BlockerRow kind="indirectOrder" />}
        {blockers.availableNgwee > 0 && balanceRow}
        {blockers.pendingNgwee > 0 && (
          <BlockerRow
            kind="pendingBalance"
            value={formatKwacha(blockers.pendingNgwee)}
            onPress={openWallet}
          />
        )}
        {blockers.hasUnresolvedTransfer && <BlockerRow kind="transfer" onPress={openWallet} />}
        {blockers.isWalletBlocked && (
          <BlockerRow kind="blockedWallet" onPress={() => navigation.navigate('Help')} />
        )}
      </ListGroup>
    </>
  );
}

interface BlockerRowProps {
  kind: keyof typeof ICONS;
  /** The order reference or amount in the title. */
  value?: string;
  onPress?: () => void;
}

function BlockerRow({ kind, value = '', onPress }: BlockerRowProps): ReactNode {
  const { t } = useTranslation('account');

  return (
    <ListRow
      icon={ICONS[kind]}
      tone="warning"
      title={t(`deletion.blockers.${kind}.title`, { value })}
      subtitle={t(`deletion.blockers.${kind}.text`)}
      onPress={onPress}
    />
  );
}
