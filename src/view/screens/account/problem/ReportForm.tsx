import Eye from 'lucide-react-native/icons/eye';
import { useEffect, useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Card, ChipRow, FieldMessage, Note, Screen, Text } from '@/design-system';
import { useCurrentUser } from '@/hooks/useSession';
import { useUnsavedChangesGuard } from '@/navigation';
import type { LocalImage } from '@/services';
import type { NewDispute, Order } from '@/shared/api';
import { openDisputeAction } from '@/shared/api/disputes';
import { useAppDispatch } from '@/shared/redux';
import { FormTextField, PhotoField } from '@/view/elements';

type Reason = NewDispute['reason'];

const MAX_DESCRIPTION_LENGTH = 1000;
const EARNER_REASONS: Reason[] = [
  'unreachable_person',
  'wrong_amount',
  'missing_items',
  'damaged_items',
  'behaviour',
  'other',
];
const CUSTOMER_REASONS: Reason[] = [
  'missing_items',
  'damaged_items',
  'not_delivered',
  'wrong_amount',
  'behaviour',
  'other',
];

interface ReportFormProps {
  header: ReactNode;
  order: Order;
  /** Receives true on the first input, and false once the report is queued. */
  onWritingChange: (isWriting: boolean) => void;
}

export function ReportForm({ header, order, onWritingChange }: ReportFormProps): ReactNode {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const reasons = useCurrentUser()?.id === order.customer.id ? CUSTOMER_REASONS : EARNER_REASONS;
  const [image, setImage] = useState<LocalImage | null>(null);
  const { control, formState, handleSubmit, setError } = useForm<NewDispute>({
    defaultValues: { reason: undefined, description: '' },
  });
  const reason = useController({
    control,
    name: 'reason',
    rules: { required: t('problem.reasonRequired') },
  });

  const isDirty = formState.isDirty || image !== null;
  useUnsavedChangesGuard(isDirty);
  useEffect(() => {
    if (isDirty) {
      onWritingChange(true);
    }
  }, [isDirty, onWritingChange]);

  function validateDescription(text: string): string | undefined {
    const { length } = text.trim();
    if (length > MAX_DESCRIPTION_LENGTH) {
      return t('problem.descriptionTooLong', { length, maxLength: MAX_DESCRIPTION_LENGTH });
    }
    return length === 0 ? t('problem.descriptionRequired') : undefined;
  }

  async function submitReport(report: NewDispute): Promise<void> {
    const photos = image ? [{ image, purpose: 'dispute_photo' as const }] : [];
    try {
      await dispatch(openDisputeAction.enqueue({ ...report, orderId: order.id }, photos));
      onWritingChange(false);
    } catch {
      setError('root', { message: t('photoNotStored') });
    }
  }

  return (
    <Screen
      header={header}
      footer={<Button label={t('problem.submit')} onPress={handleSubmit(submitReport)} />}
    >
      <Card>
        <Text role="heading" variant="title">
          {t('problem.reasonLabel')}
        </Text>
        <ChipRow
          wrap
          label={t('problem.reasonLabel')}
          options={reasons.map(value => ({ value, label: t(`problem.reasons.${value}`) }))}
          value={reason.field.value}
          onChange={reason.field.onChange}
        />
        <FieldMessage error={reason.fieldState.error?.message} />
      </Card>
      <Card>
        <FormTextField
          multiline
          control={control}
          name="description"
          label={t('problem.descriptionLabel')}
          placeholder={t('problem.descriptionPlaceholder')}
          validate={validateDescription}
        />
        <PhotoField
          label={t('problem.photoLabel')}
          url={image?.uri}
          height={104}
          error={formState.errors.root?.message}
          onChange={setImage}
          onRemove={() => setImage(null)}
        />
      </Card>
      <Note icon={Eye} text={t('problem.privacy')} />
    </Screen>
  );
}
