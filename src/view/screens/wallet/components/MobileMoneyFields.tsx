import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useRef, type ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, FieldMessage, IconTile, Note, Row, Text, type Tone } from '@/design-system';
import { detectNetwork } from '@/shared/utils';
import { FormPhoneField } from '@/view/elements';

import { PROVIDERS, suggestProvider, type MobileMoneyValues, type Provider } from '../mobileMoney';

const PROVIDER_TONES: Record<Provider, Tone> = { airtel: 'danger', mtn: 'warning' };

/** The service and number of the enclosing form. A new prefix selects its network's service. */
export function MobileMoneyFields(): ReactNode {
  const { t } = useTranslation(['wallet', 'common']);
  const { control } = useFormContext<MobileMoneyValues>();
  const phone = useWatch({ control, name: 'phone' });
  const {
    field: { value: provider, onChange: selectProvider },
    fieldState,
  } = useController({
    control,
    name: 'provider',
    rules: { required: t('account.providerRequired') },
  });
  const network = detectNetwork(phone);
  const suggestedProvider = suggestProvider(phone);
  const previousNetwork = useRef(network);

  useEffect(() => {
    if (network && network !== previousNetwork.current) {
      selectProvider(suggestedProvider);
    }
    previousNetwork.current = network;
  }, [network, selectProvider, suggestedProvider]);

  function getNetworkWarning(): string | undefined {
    if (network && !suggestedProvider) {
      return t('account.unsupportedNetwork', { network: t(`common:networks.${network}`) });
    }
    if (network && provider && provider !== suggestedProvider) {
      return t('account.otherNetwork', {
        network: t(`common:networks.${network}`),
        provider: t(`providers.${provider}`),
      });
    }
    return undefined;
  }
  const warning = getNetworkWarning();

  return (
    <>
      <Row role="radiogroup" aria-label={t('account.providerLabel')} gap="sm" align="stretch">
        {PROVIDERS.map(option => (
          <Card
            key={option}
            flex
            padding="md"
            role="radio"
            aria-checked={option === provider}
            highlighted={option === provider}
            onPress={() => selectProvider(option)}
          >
            <Row gap="sm">
              <IconTile icon={Smartphone} tone={PROVIDER_TONES[option]} size={34} />
              <Text variant="label" flex>
                {t(`providers.${option}`)}
              </Text>
            </Row>
          </Card>
        ))}
      </Row>
      <FieldMessage error={fieldState.error?.message} />
      <Card gap="sm">
        <FormPhoneField control={control} name="phone" label={t('account.phoneLabel')} />
        {warning ? <Note role="alert" icon={TriangleAlert} color="warning" text={warning} /> : null}
      </Card>
    </>
  );
}
