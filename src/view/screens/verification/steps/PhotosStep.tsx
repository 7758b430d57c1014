import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FieldMessage, Note, Row, Stack, TextButton } from '@/design-system';
import { PhotoField } from '@/view/elements';

import { StepScreen } from '../components/StepScreen';
import { PHOTO_NAMES, type PhotoName } from '../draft';
import { useIdentityPhoto } from '../hooks/useIdentityPhoto';
import type { StepProps } from './types';

export function PhotosStep({ flow }: StepProps): ReactNode {
  const { t } = useTranslation(['verification', 'common']);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const hasPendingUpload = PHOTO_NAMES.some(name => flow.draft[name]?.pendingImage);
  const fieldProps = { flow, isSubmitted };

  function submitPhotos(): void {
    setIsSubmitted(true);
    if (PHOTO_NAMES.every(name => flow.draft[name]?.media)) {
      flow.goToNextStep();
    }
  }

  return (
    <StepScreen
      flow={flow}
      heading={{ title: t('photos.title'), message: t('photos.message') }}
      footer={
        <>
          {isSubmitted && hasPendingUpload && <FieldMessage error={t('photos.notUploaded')} />}
          <Button label={t('common:actions.continue')} onPress={submitPhotos} />
        </>
      }
    >
      <Row align="flex-start">
        <IdentityPhotoField name="nrcFront" {...fieldProps} />
        <IdentityPhotoField name="nrcBack" {...fieldProps} />
      </Row>
      <IdentityPhotoField name="selfie" {...fieldProps} />
      <Note icon={Lock} text={t('privacy')} />
    </StepScreen>
  );
}

interface IdentityPhotoFieldProps extends StepProps {
  name: PhotoName;
  isSubmitted: boolean;
}

function IdentityPhotoField({ name, flow, isSubmitted }: IdentityPhotoFieldProps): ReactNode {
  const { t } = useTranslation('verification');
  const { url, progress, errorMessage, setImage, retryUpload } = useIdentityPhoto(name, flow);
  const { pendingImage, media } = flow.draft[name] ?? {};
  const isSelfie = name === 'selfie';

  return (
    <Stack gap="sm" flex={!isSelfie}>
      <PhotoField
        label={t(`photos.${name}.label`)}
        captureHint={t(`photos.${name}.captureHint`)}
        frame={isSelfie ? 'face' : 'card'}
        height={isSelfie ? 200 : 116}
        access="sensitive"
        url={url}
        progress={progress}
        onChange={setImage}
        hint={pendingImage && progress === null ? t('photos.waiting') : undefined}
        error={errorMessage ?? (isSubmitted && !url ? t('photos.required') : undefined)}
      />
      {media && !errorMessage && (
        <Note icon={CircleCheck} color="success" text={t('photos.uploaded')} />
      )}
      {pendingImage && errorMessage ? (
        <TextButton label={t('photos.retry')} onPress={retryUpload} />
      ) : null}
    </Stack>
  );
}
