import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconButton, Screen, SectionHeader } from '@/design-system';
import { useAppNavigation } from '@/navigation';
import { i18n } from '@/shared/i18n';
import { PagedListView, TabHeader } from '@/view/elements';

import { CustomerOrderCard } from './list/CustomerOrderCard';
import { useCustomerOrders, type OrderListEntry } from './list/useCustomerOrders';

function renderEntry({ item }: { item: OrderListEntry }): ReactElement {
  return typeof item === 'string' ? (
    <SectionHeader title={i18n.t(`orders:list.sections.${item}`)} />
  ) : (
    <CustomerOrderCard order={item} />
  );
}

export function OrderListScreen(): ReactNode {
  const { t } = useTranslation('orders');
  const navigation = useAppNavigation();
  const list = useCustomerOrders();
  const newRequestAction = {
    label: t('request.title'),
    onPress: () => navigation.navigate('NewRequest'),
  };

  return (
    <Screen
      scroll={false}
      header={
        <TabHeader
          icon={ReceiptText}
          title={t('list.title')}
          subtitle={t('list.subtitle')}
          trailing={<IconButton icon={Plus} {...newRequestAction} label={t('list.newRequest')} />}
        />
      }
    >
      <PagedListView
        extendUnderHeader
        list={list}
        renderItem={renderEntry}
        keyExtractor={entry => (typeof entry === 'string' ? entry : entry.id)}
        getItemType={entry => typeof entry}
        empty={
          <EmptyState
            illustration="bags"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            action={newRequestAction}
          />
        }
      />
    </Screen>
  );
}
