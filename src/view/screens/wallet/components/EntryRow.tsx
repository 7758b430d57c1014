import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Stack, Text, useIsCompactLayout, type ColorName } from '@/design-system';
import { useAppNavigation } from '@/navigation';
import type { WalletTxn } from '@/shared/api';
import { formatTime, maskPhone } from '@/shared/utils';
import { formatReleaseTime } from '@/view/elements/walletWording';

import {
  ENTRY_APPEARANCES,
  formatEntryAmount,
  getEntryState,
  getEntryTitle,
  type EntryState,
} from '../entries';

const AMOUNT_COLORS: Partial<Record<EntryState, ColorName>> = {
  available: 'success',
  failed: 'textSecondary',
};

export function EntryRow({ entry, now }: { entry: WalletTxn; now: Date }): ReactNode {
  const { t } = useTranslation('wallet');
  const navigation = useAppNavigation();
  const isCompact = useIsCompactLayout();
  const title = getEntryTitle(entry);
  const state = getEntryState(entry);
  const { icon, iconTone, statusTone } = ENTRY_APPEARANCES[state];

  function getSubtitle(): string {
    if (state === 'pending' && entry.availableAt) {
      return t('entry.availableAt', { time: formatReleaseTime(entry.availableAt, now) });
    }
    if (state === 'held' || state === 'failed') {
      return t(state === 'held' ? 'entry.held' : 'entry.returned');
    }
    const time = formatTime(entry.createdAt);
    if (entry.orderReference && title.includes(entry.orderReference)) {
      return t('entry.earnedAt', { time });
    }
    const source = entry.withdrawal
      ? maskPhone(entry.withdrawal.msisdn)
      : t('orderReference', { reference: entry.orderReference });
    return `${source} · ${time}`;
  }

  return (
    <ListRow
      icon={isCompact ? undefined : icon}
      tone={iconTone}
      title={title}
      subtitle={getSubtitle()}
      onPress={() => navigation.navigate('TransactionDetail', { transactionId: entry.id })}
      trailing={
        <Stack gap="none" align="flex-end">
          <Text variant="label" color={AMOUNT_COLORS[state]} strikethrough={state === 'failed'}>
            {formatEntryAmount(entry)}
          </Text>
          {state !== 'available' && (
            <Text variant="caption" color={statusTone}>
              {t(`entry.statuses.${state}`)}
            </Text>
          )}
        </Stack>
      }
    />
  );
}
