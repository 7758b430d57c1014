import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  Card,
  createThemedStyles,
  Illustration,
  radii,
  spacing,
  Text,
  Touchable,
  useIsCompactLayout,
} from '@/design-system';

import { RemoteImage } from './RemoteImage';

const PHOTO_INSET = 6;

interface ProductCardProps {
  product: { name: string; photoUrl: string; stock: number };
  /** The line under the name, such as the store or the price. */
  caption?: ReactNode;
  /** A `Badge`, shown over the photo. */
  badge?: ReactNode;
  onPress: () => void;
  /** The accessible name of the pressable area. Defaults to its text. */
  label?: string;
  /** The card's bottom rows, outside its pressable area: a price, a button. */
  children?: ReactNode;
}

/** A product in a two-column grid. The photo of a sold-out product is dimmed. */
export function ProductCard({
  product,
  caption,
  badge,
  onPress,
  label,
  children,
}: ProductCardProps): ReactNode {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();

  return (
    <Card padding="none" gap="xxs" style={styles.card}>
      <Touchable aria-label={label} onPress={onPress} style={styles.link}>
        <View style={styles.frame}>
          <RemoteImage
            url={product.photoUrl}
            access="public"
            contentFit="cover"
            fallback={<Illustration name="parcel" size={56} />}
            style={[styles.photo, product.stock === 0 && styles.dimmed]}
          />
        </View>
        <View style={styles.section}>
          <Text variant="label" numberOfLines={isCompact ? 3 : 2}>
            {product.name}
          </Text>
          {caption ? (
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {caption}
            </Text>
          ) : null}
        </View>
        {badge ? <View style={styles.badge}>{badge}</View> : null}
      </Touchable>
      <View style={[styles.section, styles.footer]}>{children}</View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexGrow: 1, padding: PHOTO_INSET },
  link: { flexGrow: 1, gap: spacing.sm },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: 1.3,
    borderRadius: radii.tile,
    backgroundColor: colors.inset,
  },
  photo: { width: '100%', height: '100%', borderRadius: radii.tile },
  dimmed: { opacity: 0.45 },
  badge: { position: 'absolute', top: PHOTO_INSET, left: PHOTO_INSET, right: PHOTO_INSET },
  section: { paddingHorizontal: PHOTO_INSET },
  footer: { gap: spacing.sm, paddingBottom: spacing.xs },
}));
