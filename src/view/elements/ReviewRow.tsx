import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar, Row, spacing, Stack, StarRating, Text } from '@/design-system';
import { useServerNow } from '@/hooks/useServerNow';
import type { Review } from '@/shared/api';
import { formatDay } from '@/shared/utils';

interface ReviewRowProps {
  review: Review;
  /** Truncates the text to this many lines. */
  numberOfLines?: number;
}

/** One review, as a row of a `ListGroup`. */
export function ReviewRow({ review, numberOfLines }: ReviewRowProps): ReactNode {
  const now = useServerNow();

  return (
    <Stack gap="sm" style={styles.row}>
      <Row>
        <Avatar name={review.raterName} size={38} />
        <Stack gap="none" flex>
          <Text variant="label" numberOfLines={1}>
            {review.raterName}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatDay(review.createdAt, now)}
          </Text>
        </Stack>
        <StarRating rating={review.stars} size={14} />
      </Row>
      {review.text ? <Text numberOfLines={numberOfLines}>{review.text}</Text> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
