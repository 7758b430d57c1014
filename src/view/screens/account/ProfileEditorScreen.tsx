import Camera from 'lucide-react-native/icons/camera';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  FieldMessage,
  ListGroup,
  ListRow,
  Row,
  Screen,
  showToast,
  Stack,
} from '@/design-system';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAppNavigation, useUnsavedChangesGuard } from '@/navigation';
import type { LocalImage } from '@/services';
import { saveProfileAction } from '@/shared/api/profile';
import { useAppDispatch } from '@/shared/redux';
import type { User } from '@/shared/redux/sessionSlice';
import { formatPhone, normalizeName, validateName } from '@/shared/utils';
import { FormTextField, PhotoCapture, StackHeader, UserAvatar } from '@/view/elements';

import { useProfile } from './hooks/useProfile';

export function ProfileEditorScreen(): ReactNode {
  const user = useProfile();
  return user && <ProfileForm user={user} />;
}

function ProfileForm({ user }: { user: User }): ReactNode {
  const { t } = useTranslation(['account', 'auth']);
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  // Undefined keeps the current photo, and null removes it.
  const [image, setImage] = useState<LocalImage | null>();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { name: user.name ?? '' },
  });
  const disableGuard = useUnsavedChangesGuard(formState.isDirty || image !== undefined);
  const photoUrl = image === undefined ? user.photoUrl : (image?.uri ?? null);

  const saveProfile = handleSubmit(async ({ name }) => {
    const profile = {
      name: user.verified ? undefined : normalizeName(name),
      isPhotoRemoved: image === null,
    };
    const photos = image ? [{ image, purpose: 'profile_photo' as const }] : [];
    try {
      await dispatch(saveProfileAction.enqueue(profile, photos));
    } catch {
      setError('root', { message: t('photoNotStored') });
      return;
    }
    if (!isOnline) {
      showToast(t('editor.queued'));
    }
    disableGuard();
    navigation.goBack();
  });

  return (
    <Screen
      header={<StackHeader title={t('editor.title')} subtitle={t('editor.subtitle')} />}
      footer={<Button label={t('editor.save')} onPress={saveProfile} />}
    >
      <Card padding="lg" gap="lg">
        <Stack align="center">
          <UserAvatar user={{ name: user.name, photoUrl }} size={104} />
          <Row gap="sm" justify="center" wrap>
            <Button
              label={t(photoUrl ? 'editor.changePhoto' : 'editor.addPhoto')}
              icon={Camera}
              variant="secondary"
              size="small"
              onPress={() => setIsCameraOpen(true)}
            />
            {photoUrl !== null && (
              <Button
                label={t('editor.removePhoto')}
                variant="dangerGhost"
                size="small"
                onPress={() => setImage(null)}
              />
            )}
          </Row>
          <FieldMessage error={formState.errors.root?.message} />
        </Stack>
        {!user.verified && (
          <FormTextField
            control={control}
            name="name"
            label={t('auth:nameEntry.label')}
            hint={t('auth:nameEntry.privacy')}
            validate={validateName}
            autoCapitalize="words"
            autoComplete="name"
            autoCorrect={false}
          />
        )}
      </Card>
      <ListGroup>
        {user.verified && (
          <ListRow
            icon={Lock}
            tone="neutral"
            title={user.name ?? ''}
            subtitle={t('editor.verifiedNameHint')}
          />
        )}
        <ListRow
          icon={Lock}
          tone="neutral"
          title={formatPhone(user.phone)}
          subtitle={t('editor.phoneHint')}
        />
      </ListGroup>
      <PhotoCapture
        visible={isCameraOpen}
        title={t('editor.photoTitle')}
        frame="face"
        onCapture={setImage}
        onClose={() => setIsCameraOpen(false)}
      />
    </Screen>
  );
}
