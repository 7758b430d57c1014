import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider, Hero, Row, Stack, Text } from '@/design-system';
import type { ReferralResults } from '@/shared/api';
import { formatKwacha } from '@/shared/utils';

import { getEarnedNgwee } from './getEarnedNgwee';

interface ResultsHeroProps {
  title: string;
  results: ReferralResults;
}

export function ResultsHero({ title, results }: ResultsHeroProps): ReactNode {
  const { t } = useTranslation('promoter');
  const { clickCount, orderCount, conversionPct } = results;
  const figures = [
    { id: 'clicks', value: clickCount, label: t('stats.clicks', { count: clickCount }) },
    { id: 'orders', value: orderCount, label: t('stats.orders', { count: orderCount }) },
    {
      id: 'conversion',
      value: conversionPct === null ? '–' : `${conversionPct}%`,
      label: t('stats.conversion'),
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
