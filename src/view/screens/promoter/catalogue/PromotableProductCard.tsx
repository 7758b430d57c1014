import Link from 'lucide-react-native/icons/link';
import Share2 from 'lucide-react-native/icons/share-2';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Button, IconButton, spacing, Text } from '@/design-system';
import type { PromotableProduct } from '@/shared/api';
import { formatKwacha } from '@/shared/utils';
import { ProductCard } from '@/view/elements';

import { useLinkSharing } from '../sharing/useLinkSharing';

interface PromotableProductCardProps {
  product: PromotableProduct;
  onPress: (product: PromotableProduct) => void;
}

export const PromotableProductCard = memo(function PromotableProductCardContent({
  product,
  onPress,
}: PromotableProductCardProps): ReactNode {
  const { t } = useTranslation('promoter');
  const { copyLink, shareLink } = useLinkSharing(product);
  const { name, commissionPct } = product;
  const price = formatKwacha(product.priceNgwee);

  return (
    <View style={styles.container}>
      <ProductCard
        product={product}
        caption={price}
        badge={<Badge label={`${commissionPct}%`} tone="gold" />}
        label={t('product.label', { name, price, rate: commissionPct })}
        onPress={() => onPress(product)}
      >
        <Text variant="labelSmall" color="success">
          {t('product.earning', { amount: formatKwacha(product.unitCommissionNgwee) })}
        </Text>
        <Button
          label={t('sharing.share')}
          aria-label={t('sharing.shareProduct', { name })}
          icon={Share2}
          size="medium"
          onPress={shareLink}
        />
      </ProductCard>
      <View style={styles.copyButton}>
        <IconButton
          icon={Link}
          label={t('sharing.copyProduct', { name })}
          variant="floating"
          size={32}
          round
          onPress={copyLink}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  // The padding contains the button's hit slop, which a parent's bounds would clip.
  copyButton: { position: 'absolute', top: spacing.xs, right: spacing.xs, padding: spacing.sm },
});
