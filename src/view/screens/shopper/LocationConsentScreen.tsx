import Eye from 'lucide-react-native/icons/eye';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Power from 'lucide-react-native/icons/power';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FieldMessage,
  ListGroup,
  ListRow,
  requestConfirmation,
  Screen,
  showToast,
} from '@/design-system';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import { useAppNavigation } from '@/navigation';
import { api } from '@/shared/api';
import {
  discardQueuedOptOuts,
  selectHasLocationConsent,
  withdrawConsentAction,
} from '@/shared/api/presence';
import { useAppDispatch, useAppSelector } from '@/shared/redux';
import { IntroductionHero, StackHeader } from '@/view/elements';

const DISCLOSURES = [
  { name: 'when', icon: Timer, tone: 'info' },
  { name: 'who', icon: Eye, tone: 'purple' },
  { name: 'storage', icon: ShieldCheck, tone: 'success' },
  { name: 'control', icon: Power, tone: 'warning' },
] as const;

/** The disclosure that precedes the permission prompt. It also withdraws a given consent. */
export function LocationConsentScreen(): ReactNode {
  const { t } = useTranslation('shopper');
  // The footer keeps its buttons while the screen closes after an answer.
  const [hadConsent] = useState(useAppSelector(selectHasLocationConsent));

  return (
    <Screen
      header={<StackHeader title={t('consent.title')} />}
      footer={hadConsent ? <WithdrawButton /> : <ConsentButtons />}
    >
      <IntroductionHero
        illustration="map"
        title={t('consent.headline')}
        message={t('consent.message')}
      />
      <ListGroup>
        {DISCLOSURES.map(({ name, ...artwork }) => (
          <ListRow
            key={name}
            {...artwork}
            title={t(`consent.${name}.title`)}
            subtitle={t(`consent.${name}.message`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}

function ConsentButtons(): ReactNode {
  const { t } = useTranslation('shopper');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { run, errorMessage } = useOnlineAction(api.endpoints.giveLocationConsent);

  async function giveConsent(): Promise<void> {
    const { ok } = await run({});
    if (ok) {
      dispatch(discardQueuedOptOuts());
    }
    if (ok && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <>
      <FieldMessage error={errorMessage} />
      <Button label={t('consent.agree')} onPress={giveConsent} />
      <Button
        label={t('consent.decline')}
        variant="ghost"
        size="small"
        onPress={() => navigation.goBack()}
      />
    </>
  );
}

function WithdrawButton(): ReactNode {
  const { t } = useTranslation('shopper');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();

  async function withdrawConsent(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('consent.withdraw.title'),
      message: t('consent.withdraw.message'),
      confirmLabel: t('consent.withdraw.confirm'),
      icon: MapPinOff,
      destructive: true,
    });
    if (isConfirmed) {
      await dispatch(withdrawConsentAction.enqueue(null));
      showToast(t('consent.withdraw.done'));
      navigation.goBack();
    }
  }

  return (
    <Button
      label={t('consent.withdraw.action')}
      variant="dangerGhost"
      icon={MapPinOff}
      onPress={withdrawConsent}
    />
  );
}
