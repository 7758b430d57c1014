import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListGroup, ListRow } from '@/design-system';
import { useAppNavigation } from '@/navigation';
import { useGetVendorOrderCountsQuery } from '@/shared/api';
import { OPEN_STAGES } from '@/shared/api/vendorOrders';

import { STAGE_ILLUSTRATIONS } from '../orders/stageIllustrations';

/** Counts the orders in each open stage, and opens the earliest stage that has any. */
export function OpenOrders(): ReactNode {
  const { t } = useTranslation('vendor');
  const navigation = useAppNavigation();
  const { data: counts } = useGetVendorOrderCountsQuery();
  const stages = OPEN_STAGES.filter(name => counts?.[name]);
  const [title, ...otherTitles] = stages.map(name =>
    t(`dashboard.openOrders.${name}`, { count: counts?.[name] ?? 0 }),
  );
  const [stage] = stages;

  if (stage === undefined || title === undefined) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        leading={
          <IconTile
            illustration={STAGE_ILLUSTRATIONS[stage]}
            tone={stage === 'new' ? 'warning' : 'accent'}
          />
        }
        title={title}
        subtitle={otherTitles.join(' · ')}
        onPress={() => navigation.popTo('Tabs', { screen: 'VendorOrders', params: { stage } })}
      />
    </ListGroup>
  );
}
