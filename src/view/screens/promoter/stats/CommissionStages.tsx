import Clock from 'lucide-react-native/icons/clock';
import Truck from 'lucide-react-native/icons/truck';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Text, useIsCompactLayout } from '@/design-system';
import type { ReferralResults } from '@/shared/api';
import { formatKwacha } from '@/shared/utils';

const STAGES = [
  { field: 'awaitingDeliveryNgwee', icon: Truck, tone: 'info' },
  { field: 'pendingNgwee', icon: Clock, tone: 'warning' },
  { field: 'availableNgwee', icon: Wallet, tone: 'success' },
] as const;

/** The commission at each stage from a paid order to the wallet. */
export function CommissionStages({ results }: { results: ReferralResults }): ReactNode {
  const { t } = useTranslation('promoter');
  const isCompact = useIsCompactLayout();

  return (
    <ListGroup>
      {STAGES.map(({ field, icon, tone }) => (
        <ListRow
          key={field}
          icon={isCompact ? undefined : icon}
          tone={tone}
          title={t(`stats.stages.${field}.title`)}
          subtitle={t(`stats.stages.${field}.description`)}
          trailing={
            <Text testID={`results-${field}`} variant="label">
              {formatKwacha(results[field])}
            </Text>
          }
        />
      ))}
    </ListGroup>
  );
}
