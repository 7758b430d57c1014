import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Divider, Hero, Row, Stack, Text, useIsCompactLayout } from '@/design-system';
import { useAppNavigation } from '@/navigation';
import type { Wallet } from '@/shared/api';
import { formatKwacha } from '@/shared/utils';
import { formatReleaseTime } from '@/view/elements/walletWording';

export function BalanceHero({ wallet, now }: { wallet: Wallet; now: Date }): ReactNode {
  const { availableNgwee, pendingNgwee, nextCredit } = wallet;
  const { t } = useTranslation('wallet');
  const navigation = useAppNavigation();
  const isCompact = useIsCompactLayout();
  const PendingLayout = isCompact ? Stack : Row;
  const pendingDetail = nextCredit?.availableAt
    ? t('wallet.nextCredit', {
        amount: formatKwacha(nextCredit.amountNgwee),
        time: formatReleaseTime(nextCredit.availableAt, now),
      })
    : t(pendingNgwee > 0 ? 'wallet.allHeld' : 'wallet.nothingPending');

  return (
    <Hero>
      <Stack accessible gap="none">
        <Text color="onBrandSecondary">{t('wallet.available')}</Text>
        <Text testID="available-balance" variant="metric" color="onBrand">
          {formatKwacha(availableNgwee)}
        </Text>
      </Stack>
      <Divider color="onBrandBorder" />
      <PendingLayout>
        <Stack accessible gap="none" flex={!isCompact}>
          <Text variant="title" color="onBrand">
            {t('wallet.pending', { amount: formatKwacha(pendingNgwee) })}
          </Text>
          <Text variant="caption" color="onBrandSecondary">
            {pendingDetail}
          </Text>
        </Stack>
        <Button
          label={t('wallet.withdraw')}
          variant="gold"
          size="medium"
          onPress={() => navigation.navigate('Withdrawal')}
        />
      </PendingLayout>
    </Hero>
  );
}
