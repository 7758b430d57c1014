import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../icons';
import { spacing } from '../tokens';
import { Row } from './Stack';
import { Touchable } from './Touchable';

const STAR_COUNTS = [1, 2, 3, 4, 5];

function StarIcon({ filled, size }: { filled: boolean; size: number }): ReactNode {
  const color = filled ? 'star' : 'borderStrong';

  return <Icon icon={Star} size={size} color={color} filled={filled} strokeWidth={1.5} />;
}

/** A read-only rating, rounded to whole stars. */
export function StarRating({ rating, size = 16 }: { rating: number; size?: number }): ReactNode {
  const { t } = useTranslation();
  const label = t('rating.summary', { rating: Number(rating.toFixed(1)) });

  return (
    <Row accessible role="img" aria-label={label} gap="xxs">
      {STAR_COUNTS.map(starCount => (
        <StarIcon key={starCount} size={size} filled={starCount <= Math.round(rating)} />
      ))}
    </Row>
  );
}

interface StarRatingInputProps {
  /** The accessible name of the group. */
  label: string;
  /** From 1 to 5, or 0 before a choice. */
  value: number;
  onChange: (starCount: number) => void;
}

export function StarRatingInput({ label, value, onChange }: StarRatingInputProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Row role="radiogroup" aria-label={label} gap="xs" justify="center">
      {STAR_COUNTS.map(starCount => (
        <Touchable
          key={starCount}
          role="radio"
          aria-label={t('rating.stars', { count: starCount })}
          aria-checked={starCount === value}
          onPress={() => onChange(starCount)}
          style={styles.star}
        >
          <StarIcon size={40} filled={starCount <= value} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  star: { padding: spacing.xs },
});
