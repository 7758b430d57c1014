import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  CodeInput,
  FieldMessage,
  IconTile,
  Note,
  Screen,
  useIsCompactLayout,
} from '@/design-system';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import { useAppNavigation, type RootScreenProps } from '@/navigation';
import { api } from '@/shared/api';
import { getOrderTag } from '@/shared/api/orders';
import { useAppDispatch } from '@/shared/redux';
import { CenteredHeadline, ChatButton, getFirstName, StackHeader } from '@/view/elements';
import type { JobProps } from '@/view/elements/job';

import { JobLoader } from './components/JobLoader';
import { SyncNote } from './components/SyncNote';

const DELIVERY_CODE_LENGTH = 4;

/** The delivery agent (shopper, courier or vendor) confirms delivery with the customer's code. */
export function DeliveryCodeScreen({ route }: RootScreenProps<'DeliveryCode'>): ReactNode {
  const { t } = useTranslation('job');

  return (
    <JobLoader orderId={route.params.orderId} title={t('deliveryCode.title')}>
      {job => (job.isDeliveryCodeLocked ? <LockedCode job={job} /> : <CodeForm job={job} />)}
    </JobLoader>
  );
}

function DeliveryHeader({ job }: JobProps): ReactNode {
  const { t } = useTranslation('job');

  return (
    <StackHeader
      title={t('deliveryCode.title')}
      subtitle={t('orderReference', { reference: job.reference })}
      trailing={<ChatButton orderId={job.id} />}
    />
  );
}

function CodeForm({ job }: JobProps): ReactNode {
  const { t } = useTranslation('job');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const delivery = useOnlineAction(api.endpoints.deliverOrder);
  const isCompact = useIsCompactLayout();
  const [code, setCode] = useState('');
  const orderId = job.id;
  const isDelivered = job.status === 'delivered';
  const isWrongCode = delivery.error?.code === 'wrong_delivery_code';

  // Follows the order instead of the response, which can be lost after the server has applied it.
  useEffect(() => {
    if (isDelivered) {
      navigation.replace('JobComplete', { orderId });
    }
  }, [isDelivered, navigation, orderId]);

  function changeCode(newCode: string): void {
    setCode(newCode);
    delivery.reset();
  }

  // Attempts are limited, so a complete code is sent by the button and never automatically.
  async function submitCode(): Promise<void> {
    const { error } = await delivery.run({ orderId, body: { code } });
    if (error?.code === 'wrong_delivery_code') {
      setCode('');
    } else if (error?.status === 409) {
      dispatch(api.util.invalidateTags([getOrderTag(orderId)]));
    }
  }

  return (
    <Screen
      header={<DeliveryHeader job={job} />}
      footer={
        <>
          {!isWrongCode && <FieldMessage error={delivery.errorMessage} />}
          <SyncNote job={job} />
          <Button
            label={t('deliveryCode.submit')}
            disabled={code.length < DELIVERY_CODE_LENGTH || job.queuedEntries.length > 0}
            onPress={submitCode}
          />
        </>
      }
    >
      <CenteredHeadline
        artwork={!isCompact && <IconTile illustration="key" size={88} round />}
        title={t('deliveryCode.prompt', { name: getFirstName(job.customer) })}
        message={t('deliveryCode.explanation')}
      />
      <CodeInput
        label={t('deliveryCode.title')}
        length={DELIVERY_CODE_LENGTH}
        value={code}
        onChangeText={changeCode}
        error={isWrongCode ? delivery.errorMessage : undefined}
        autoFocus
      />
      {!isWrongCode && <Note icon={ShieldCheck} text={t('deliveryCode.noCash')} centered />}
    </Screen>
  );
}

function LockedCode({ job }: JobProps): ReactNode {
  const { t } = useTranslation('job');
  const navigation = useAppNavigation();
  const name = getFirstName(job.customer);

  return (
    <Screen
      header={<DeliveryHeader job={job} />}
      footer={
        <Button
          label={t('deliveryCode.openChat')}
          icon={MessageCircle}
          onPress={() => navigation.navigate('Chat', { orderId: job.id })}
        />
      }
    >
      <CenteredHeadline
        artwork={<IconTile illustration="lock" tone="danger" size={88} round />}
        title={t('deliveryCode.lockedTitle')}
        message={t('deliveryCode.lockedMessage')}
      />
      <Banner
        tone="warning"
        title={t('deliveryCode.reissueTitle', { name })}
        message={t('deliveryCode.reissueMessage')}
      />
    </Screen>
  );
}
