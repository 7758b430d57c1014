import Clock from 'lucide-react-native/icons/clock';
import Repeat from 'lucide-react-native/icons/repeat-2';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Card, IconTile, Note, Row, Screen, showToast, Stack, Text } from '@/design-system';
import { useAppNavigation, useUnsavedChangesGuard, type RootScreenProps } from '@/navigation';
import type { LocalImage } from '@/services';
import { proposeSubstituteAction } from '@/shared/api/job';
import { useAppDispatch } from '@/shared/redux';
import { formatAmount, formatKwacha, parseKwacha, unwrapParseResult } from '@/shared/utils';
import {
  FormAmountField,
  FormTextField,
  getFirstName,
  PhotoField,
  StackHeader,
} from '@/view/elements';
import {
  calculateItemBudget,
  hasSubstitute,
  type JobItem,
  type JobProps,
} from '@/view/elements/job';

import { JobLoader } from './components/JobLoader';
import { useMaxCap } from './hooks/useMaxCap';

const MAX_NAME_LENGTH = 120;

export function SubstituteEditorScreen({ route }: RootScreenProps<'SubstituteEditor'>): ReactNode {
  const { t } = useTranslation('job');
  const { orderId, itemId } = route.params;

  return (
    <JobLoader orderId={orderId} title={t('substitute.title')}>
      {job => {
        const item = job.items.find(({ id }) => id === itemId);
        return item && <SubstituteForm job={job} item={item} />;
      }}
    </JobLoader>
  );
}

function SubstituteForm({ job, item }: JobProps & { item: JobItem }): ReactNode {
  const { t } = useTranslation('job');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const maxCapNgwee = useMaxCap();
  const customerName = getFirstName(job.customer);
  const isEdit = hasSubstitute(item);
  const [keepPhoto, setKeepPhoto] = useState(isEdit);
  const [newPhoto, setNewPhoto] = useState<LocalImage | null>(null);
  const { control, handleSubmit, setFocus, formState } = useForm({
    defaultValues: isEdit
      ? { name: item.substituteName ?? '', price: formatAmount(item.priceNgwee ?? 0) }
      : { name: '', price: '' },
  });
  const disableGuard = useUnsavedChangesGuard(formState.isDirty || newPhoto !== null);

  function replacePhoto(image: LocalImage | null): void {
    setKeepPhoto(false);
    setNewPhoto(image);
  }

  const submitProposal = handleSubmit(async ({ name, price }) => {
    const proposal = {
      name: name.trim(),
      priceNgwee: unwrapParseResult(parseKwacha(price)),
      keepPhoto,
    };
    try {
      await dispatch(
        proposeSubstituteAction.enqueue(
          { orderId: job.id, itemId: item.id, itemName: item.name, proposal },
          newPhoto ? [{ image: newPhoto, purpose: 'substitute_photo' }] : [],
        ),
      );
    } catch {
      showToast(t('photoNotStored'), 'danger');
      return;
    }
    disableGuard();
    navigation.goBack();
  });

  return (
    <Screen
      header={
        <StackHeader
          title={t('substitute.title')}
          subtitle={t('substitute.subtitle', { name: customerName })}
        />
      }
      footer={<Button label={t('substitute.submit')} icon={Send} onPress={submitProposal} />}
    >
      <Card>
        <Row>
          <IconTile icon={Repeat} tone="warning" />
          <Stack gap="none" flex>
            <Note text={t('substitute.insteadOf')} />
            <Text variant="title">{item.name}</Text>
          </Stack>
        </Row>
      </Card>
      <FormTextField
        control={control}
        name="name"
        label={t('substitute.name')}
        placeholder={t('substitute.namePlaceholder')}
        requiredMessage={t('substitute.nameRequired')}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('price')}
      />
      <FormAmountField
        control={control}
        name="price"
        label={t('item.price')}
        hint={t('substitute.priceHint', { amount: formatKwacha(calculateItemBudget(job, item)) })}
        minNgwee={1}
        maxNgwee={maxCapNgwee}
      />
      <PhotoField
        label={t('substitute.photo')}
        url={keepPhoto ? item.substitutePhotoUrl : newPhoto?.uri}
        captureHint={t('substitute.captureHint')}
        onChange={replacePhoto}
        onRemove={() => replacePhoto(null)}
      />
      <Note icon={Clock} text={t('substitute.timeoutNote', { name: customerName })} />
    </Screen>
  );
}
