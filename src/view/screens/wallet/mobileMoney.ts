import type { Payment } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { detectNetwork, formatPhone } from '@/shared/utils';

export type Provider = Payment['provider'];

export const PROVIDERS = ['airtel', 'mtn'] as const satisfies readonly Provider[];

/** A result normally arrives over the socket. Polling covers a socket that is down. */
export const RESULT_POLL_INTERVAL_MS = 5000;

/** The form values that `MobileMoneyFields` edits. */
export interface MobileMoneyValues {
  phone: string;
  provider: Provider | null;
}

/** Returns the service of the network that issued `phone`, or null if it has none. */
export function suggestProvider(phone: string): Provider | null {
  return PROVIDERS.find(provider => provider === detectNetwork(phone)) ?? null;
}

/** Returns the interpolation values that name a transfer's service and number. */
export function describeAccount({ provider, msisdn }: Pick<Payment, 'provider' | 'msisdn'>): {
  provider: string;
  phone: string;
} {
  return {
    provider: i18n.t(`wallet:providers.${provider}`),
    // Non-breaking spaces keep the number on one line.
    phone: formatPhone(msisdn).replace(/ /g, '\u00a0'),
  };
}
