import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  FieldMessage,
  Note,
  Screen,
  showToast,
  Stack,
  StarRatingInput,
  Text,
} from '@/design-system';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAppNavigation, useUnsavedChangesGuard } from '@/navigation';
import type { NewReview, Order, ReviewTarget } from '@/shared/api';
import { createReviewAction } from '@/shared/api/reviews';
import { useAppDispatch } from '@/shared/redux';
import {
  FormTextField,
  getReviewQuestion,
  getReviewTargetName,
  ROLE_ARTWORK,
  Thumbnail,
  UserAvatar,
} from '@/view/elements';

const MAX_TEXT_LENGTH = 500;
const IMAGE_SIZE = 76;

interface ReviewFormProps {
  header: ReactNode;
  order: Order;
  target: ReviewTarget;
  /** 0 for no choice. */
  initialStars: number;
}

export function ReviewForm({ header, order, target, initialStars }: ReviewFormProps): ReactNode {
  const { t } = useTranslation('reviews');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { control, handleSubmit } = useForm({ defaultValues: { stars: initialStars, text: '' } });
  const { field: starsField, fieldState: starsState } = useController({
    control,
    name: 'stars',
    rules: { min: { value: 1, message: t('editor.starsRequired') } },
  });
  const { length } = useWatch({ control, name: 'text' }).trim();
  const lengths = { length, maxLength: MAX_TEXT_LENGTH };
  const allowExit = useUnsavedChangesGuard(length > 0);
  const targetName = getReviewTargetName(order, target);

  async function submitReview(review: NewReview): Promise<void> {
    await dispatch(createReviewAction.enqueue({ ...review, orderId: order.id, targetName }));
    showToast(t(isOnline ? 'editor.thanks' : 'editor.queued'));
    allowExit();
    navigation.goBack();
  }

  return (
    <Screen
      header={header}
      footer={<Button label={t('editor.submit')} onPress={handleSubmit(submitReview)} />}
    >
      <Card padding="xl">
        <Stack align="center">
          {target.role === 'vendor' ? (
            <Thumbnail url={order.store?.logoUrl} size={IMAGE_SIZE} artwork={ROLE_ARTWORK.vendor} />
          ) : (
            <UserAvatar user={target.user} size={IMAGE_SIZE} />
          )}
          <Text role="heading" variant="heading" align="center">
            {getReviewQuestion(order, target)}
          </Text>
          <StarRatingInput
            label={t('editor.stars')}
            value={starsField.value}
            onChange={starsField.onChange}
          />
          {starsState.error ? (
            <FieldMessage error={starsState.error.message} />
          ) : (
            <Text variant="label" color={starsField.value ? 'accent' : 'textSecondary'}>
              {t('editor.starLabels', { returnObjects: true })[starsField.value]}
            </Text>
          )}
        </Stack>
      </Card>
      <Card>
        <FormTextField
          control={control}
          name="text"
          label={t('editor.text')}
          placeholder={t('editor.placeholder')}
          hint={t('editor.characterCount', lengths)}
          validate={text =>
            text.trim().length > MAX_TEXT_LENGTH
              ? t('editor.textTooLong', { ...lengths, length: text.trim().length })
              : undefined
          }
          multiline
        />
      </Card>
      <Note icon={Eye} text={t('editor.privacy')} />
    </Screen>
  );
}
