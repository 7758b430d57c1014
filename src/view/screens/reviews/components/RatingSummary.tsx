import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Hero, ProgressBar, Row, Stack, StarRating, Text } from '@/design-system';
import type { ReviewPage } from '@/shared/api';

const STAR_VALUES = [5, 4, 3, 2, 1];

/** The average rating beside the share of each number of stars. */
export function RatingSummary({ page }: { page: ReviewPage }): ReactNode {
  const { t } = useTranslation(['reviews', 'common']);
  const ratingAvg = page.ratingAvg ?? 0;

  return (
    <Hero>
      <Row gap="xl">
        <Stack gap="xs" align="center">
          <Text variant="metric" color="onBrand">
            {ratingAvg.toFixed(1)}
          </Text>
          <StarRating rating={ratingAvg} />
          <Text variant="caption" color="onBrandSecondary">
            {t('list.ratingCount', { count: page.ratingCount })}
          </Text>
        </Stack>
        <Stack gap="xs" flex>
          {STAR_VALUES.map(stars => (
            <Row key={stars} gap="sm">
              <Text variant="captionBold" color="onBrand" align="center" style={styles.starValue}>
                {stars}
              </Text>
              <Stack flex>
                <ProgressBar
                  label={t('common:rating.stars', { count: stars })}
                  progress={(page.starCounts[stars - 1] ?? 0) / page.ratingCount}
                  color="gold"
                  trackColor="onBrandBorder"
                />
              </Stack>
            </Row>
          ))}
        </Stack>
      </Row>
    </Hero>
  );
}

const styles = StyleSheet.create({
  starValue: { minWidth: 12 },
});
