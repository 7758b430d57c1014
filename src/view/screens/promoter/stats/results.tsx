import Clock from 'lucide-react-native/icons/clock';
import Truck from 'lucide-react-native/icons/truck';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider, Hero, ListGroup, ListRow, Row, Stack, Text } from '@/design-system';
import type { ReferralResults } from '@/shared/api';
import { formatKwacha } from '@/shared/utils';

const STAGES = [
  { field: 'awaitingDeliveryNgwee', icon: Truck, tone: 'info' },
  { field: 'pendingNgwee', icon: Clock, tone: 'warning' },
  { field: 'availableNgwee', icon: Wallet, tone: 'success' },
] as const;

interface ResultsProps {
  results: ReferralResults;
}

/** Returns the commission on delivered orders. */
export function getEarnedNgwee({ pendingNgwee, availableNgwee }: ReferralResults): number {
  return pendingNgwee + availableNgwee;
}

export function ResultsHero({ title, results }: ResultsProps & { title: string }): ReactNode {
  const { t } = useTranslation('promoter', { keyPrefix: 'stats' });
  const { clickCount, orderCount, conversionPct } = results;
  const figures = [
    { id: 'clicks', value: clickCount, label: t('clicks', { count: clickCount }) },
    { id: 'orders', value: orderCount, label: t('orders', { count: orderCount }) },
    {
      id: 'conversion',
      value: conversionPct === null ? '–' : `${conversionPct}%`,
      label: t('conversion'),
    },
  ];

  return (
    <Hero>
      <Stack accessible gap="none">
        <Text color="onBrandSecondary">{title}</Text>
        <Text variant="metric" color="onBrand">
          {formatKwacha(getEarnedNgwee(results))}
        </Text>
      </Stack>
      <Divider color="onBrandBorder" />
      <Row justify="space-between" wrap>
        {figures.map(({ id, value, label }) => (
          <Stack key={id} accessible gap="none">
            <Text testID={`results-${id}`} variant="heading" color="onBrand">
              {value}
            </Text>
            <Text variant="caption" color="onBrandSecondary">
              {label}
            </Text>
          </Stack>
        ))}
      </Row>
    </Hero>
  );
}

/** The commission at each stage from a paid order to the wallet. */
export function CommissionStages({ results }: ResultsProps): ReactNode {
  const { t } = useTranslation('promoter', { keyPrefix: 'stats.stages' });

  return (
    <ListGroup>
      {STAGES.map(({ field, ...artwork }) => (
        <ListRow
          key={field}
          {...artwork}
          title={t(`${field}.title`)}
          subtitle={t(`${field}.description`)}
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
