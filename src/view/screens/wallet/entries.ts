import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';

import type { IconComponent, StatusTone, Tone } from '@/design-system';
import type { WalletTxn } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { formatSignedKwacha } from '@/shared/utils';

export type EntryState = WalletTxn['status'] | 'held' | 'sending';

interface EntryAppearance {
  icon: IconComponent;
  iconTone: Tone;
  statusTone: StatusTone;
}

export const ENTRY_APPEARANCES: Record<EntryState, EntryAppearance> = {
  pending: { icon: Clock, iconTone: 'warning', statusTone: 'warning' },
  held: { icon: CirclePause, iconTone: 'warning', statusTone: 'warning' },
  sending: { icon: ArrowUpRight, iconTone: 'warning', statusTone: 'warning' },
  available: { icon: ArrowDownLeft, iconTone: 'success', statusTone: 'success' },
  paid: { icon: ArrowUpRight, iconTone: 'accent', statusTone: 'success' },
  failed: { icon: Undo2, iconTone: 'danger', statusTone: 'danger' },
};

/** Returns the entry's status, with `pending` divided by what it is waiting for. */
export function getEntryState({ status, kind, isHeld }: WalletTxn): EntryState {
  if (status !== 'pending') {
    return status;
  }
  if (kind === 'withdrawal') {
    return 'sending';
  }
  return isHeld ? 'held' : 'pending';
}

export function getEntryTitle({ reason, orderReference, withdrawal }: WalletTxn): string {
  return withdrawal
    ? i18n.t('wallet:entry.withdrawalTitle', {
        provider: i18n.t(`wallet:providers.${withdrawal.provider}`),
      })
    : i18n.t(`wallet:entry.titles.${reason}`, { reference: orderReference });
}

export function formatEntryAmount({ kind, amountNgwee }: WalletTxn): string {
  const isDebit = kind === 'payment' || kind === 'withdrawal';
  return formatSignedKwacha(isDebit ? -amountNgwee : amountNgwee);
}
