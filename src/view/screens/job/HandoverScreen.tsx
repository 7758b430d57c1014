import Handshake from 'lucide-react-native/icons/handshake';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import {
  Banner,
  Button,
  Card,
  CodeInput,
  FieldMessage,
  IconTile,
  Note,
  Row,
  Screen,
  Stack,
  Text,
} from '@/design-system';
import { useAppNavigation, useUnsavedChangesGuard, type RootScreenProps } from '@/navigation';
import { getFirstName, PhotoField, StackHeader, UserAvatar } from '@/view/elements';
import { isSynchronized, type JobProps } from '@/view/elements/job';

import { JobLoader } from './components/JobLoader';
import { SyncNote } from './components/SyncNote';
import { COURIER_CODE_LENGTH, useHandover } from './hooks/useHandover';

/** The shopper or the vendor gives the goods to a courier. */
export function HandoverScreen({ route }: RootScreenProps<'Handover'>): ReactNode {
  const { t } = useTranslation('job');

  return (
    <JobLoader orderId={route.params.orderId} title={t('handover.title')}>
      {job => <HandoverForm job={job} />}
    </JobLoader>
  );
}

function HandoverForm({ job }: JobProps): ReactNode {
  const { t } = useTranslation('job');
  const navigation = useAppNavigation();
  const { errors, ...handover } = useHandover(job.id);
  const { courier } = job;
  const isHandedOver = job.handoverPhotoUrl !== null;
  const disableGuard = useUnsavedChangesGuard(Boolean(handover.code || handover.photoUrl));

  // Follows the order instead of the response, which can be lost after the server has applied it.
  useEffect(() => {
    if (isHandedOver) {
      disableGuard();
      navigation.goBack();
    }
  }, [disableGuard, isHandedOver, navigation]);

  return (
    <Screen
      header={
        <StackHeader
          title={t('handover.title')}
          subtitle={t('orderReference', { reference: job.reference })}
        />
      }
      footer={
        <>
          <FieldMessage error={errors.form} />
          <SyncNote job={job} />
          <Button
            label={t('handover.submit')}
            icon={Handshake}
            disabled={!isSynchronized(job)}
            onPress={handover.submitHandover}
          />
        </>
      }
    >
      <Card gap="lg">
        <Row>
          {courier ? (
            <UserAvatar user={courier} size={48} />
          ) : (
            <IconTile illustration="scooter" tone="teal" size={48} />
          )}
          <Stack gap="xxs" flex>
            <Text variant="title">
              {courier
                ? t('handover.askNamedCourier', { name: getFirstName(courier) })
                : t('handover.askCourier')}
            </Text>
            <Note text={t(courier ? 'handover.assignedHint' : 'handover.onSiteHint')} />
          </Stack>
        </Row>
        <CodeInput
          label={t('handover.code')}
          length={COURIER_CODE_LENGTH}
          value={handover.code}
          onChangeText={handover.changeCode}
          onComplete={() => Keyboard.dismiss()}
          error={errors.code}
        />
      </Card>
      <PhotoField
        label={t('handover.photo')}
        url={handover.photoUrl}
        captureHint={t('handover.captureHint')}
        hint={t('handover.captureHint')}
        progress={handover.uploadProgress}
        error={errors.photo}
        height={200}
        onChange={handover.changePhoto}
      />
      <Banner icon={ShieldCheck} message={t('handover.safetyNote')} />
    </Screen>
  );
}
