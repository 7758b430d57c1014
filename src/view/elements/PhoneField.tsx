import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Text,
  TextField,
  useIsCompactLayout,
  type TextFieldProps,
  type Tone,
} from '@/design-system';
import {
  COUNTRY_PREFIX,
  detectNetwork,
  formatNationalNumber,
  parsePhone,
  type MobileNetwork,
} from '@/shared/utils';

const NETWORK_TONES: Record<MobileNetwork, Tone> = {
  airtel: 'danger',
  mtn: 'warning',
  zamtel: 'success',
  zedMobile: 'purple',
};

export interface PhoneFieldProps extends TextFieldProps {
  /** The text as typed, or an E.164 number. `parsePhone` reads both. */
  value: string;
  onChangeText: (text: string) => void;
}

/** A Zambian mobile number, grouped once it is valid, with the network of its prefix. */
export function PhoneField({ value, ...fieldProps }: PhoneFieldProps): ReactNode {
  const { t } = useTranslation();
  const phone = parsePhone(value).value;
  // In a compact layout the badge would clip the number.
  const network = useIsCompactLayout() ? undefined : detectNetwork(value);

  return (
    <TextField
      inputMode="tel"
      autoComplete="tel"
      placeholder={t('phonePlaceholder')}
      textVariant={value === '' ? 'bodyLarge' : 'title'}
      {...fieldProps}
      value={phone ? formatNationalNumber(phone) : value}
      leading={<Text variant="title">{COUNTRY_PREFIX}</Text>}
      trailing={network && <Badge label={t(`networks.${network}`)} tone={NETWORK_TONES[network]} />}
    />
  );
}
