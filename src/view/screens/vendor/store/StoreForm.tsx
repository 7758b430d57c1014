import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, FieldMessage, SectionHeader, showToast } from '@/design-system';
import { useAppNavigation } from '@/navigation';
import type { Coordinates } from '@/services';
import type { NewStore, VendorStore, WeeklyHours } from '@/shared/api';
import type { ImageUpload } from '@/shared/api/media';
import { createStoreAction, updateStoreAction } from '@/shared/api/vendorStore';
import type { AppThunk } from '@/shared/redux/types';
import { normalizeName } from '@/shared/utils';
import {
  FormTextField,
  PinPicker,
  StackHeader,
  validatePin,
  type StoreCategory,
} from '@/view/elements';

import { QueuedFormScreen } from '../components/QueuedFormScreen';
import { useQueuedSave } from '../hooks/useQueuedSave';
import { pickChanges } from '../pickChanges';
import { CategoryPicker } from './CategoryPicker';
import { HoursEditor } from './HoursEditor';
import { LogoPicker } from './LogoPicker';
import { StoreSwitches } from './StoreSwitches';

const NAME_LENGTH = { min: 2, max: 60 };

interface StoreFormValues {
  name: string;
  category: StoreCategory | null;
  logoUrl: string | null;
  pin: Coordinates | null;
  hours: WeeklyHours | null;
}

function buildFormValues(store: VendorStore | null): StoreFormValues {
  if (store === null) {
    return { name: '', category: null, logoUrl: null, pin: null, hours: null };
  }
  const { name, category, logoUrl, lat, lng, hours } = store;
  return { name, category, logoUrl, pin: { lat, lng }, hours };
}

function enqueueStore(
  original: VendorStore | null,
  fields: NewStore,
  logoUrl: string | null,
): AppThunk<Promise<string>> {
  const hasNewLogo = logoUrl !== null && logoUrl !== original?.logoUrl;
  const photos: ImageUpload[] = hasNewLogo
    ? [{ image: { uri: logoUrl }, purpose: 'store_logo' }]
    : [];
  if (original === null) {
    return createStoreAction.enqueue(fields, photos);
  }
  const logoRemoval = logoUrl === null && original.logoUrl !== null && { logoId: null };
  return updateStoreAction.enqueue(
    { ...pickChanges<NewStore>(original, fields), ...logoRemoval },
    photos,
  );
}

/** Opens a store if `store` is null, and otherwise edits it. */
export function StoreForm({ store }: { store: VendorStore | null }): ReactNode {
  const { t } = useTranslation('vendor');
  const navigation = useAppNavigation();
  const [original] = useState(store);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: buildFormValues(original),
  });
  const logo = useController({ control, name: 'logoUrl' }).field;
  const category = useController({
    control,
    name: 'category',
    rules: { required: t('setup.categoryRequired') },
  }).field;
  const pin = useController({ control, name: 'pin', rules: { validate: validatePin } }).field;
  const hours = useController({
    control,
    name: 'hours',
    rules: {
      validate: value =>
        value === null || Object.values(value).some(Boolean) || t('hours.dayRequired'),
    },
  }).field;
  const { errors, isDirty } = formState;
  const mode = original ? 'edit' : 'create';

  const save = useQueuedSave({
    hasUnsavedChanges: isDirty,
    onAccepted: () => {
      showToast(t(`setup.${mode}.done`), 'success');
      if (original) {
        navigation.goBack();
      } else {
        navigation.replace('ProductEditor');
      }
    },
  });

  const submitStore = handleSubmit(async values => {
    if (values.category && values.pin) {
      const { lat, lng } = values.pin;
      const fields = {
        name: normalizeName(values.name),
        category: values.category,
        hours: values.hours,
        lat,
        lng,
      };
      await save.submitEntry(enqueueStore(original, fields, values.logoUrl));
    }
  });

  return (
    <QueuedFormScreen
      header={
        <StackHeader
          title={t(`setup.${mode}.title`)}
          subtitle={original?.name ?? t('setup.create.subtitle')}
        />
      }
      save={save}
      submitLabel={t(`setup.${mode}.submit`)}
      onSubmit={submitStore}
      validationMessage={(errors.name ?? errors.category ?? errors.pin ?? errors.hours)?.message}
    >
      {original && store && <StoreSwitches store={store} />}
      <Card gap="lg">
        <FormTextField
          control={control}
          name="name"
          label={t('setup.name')}
          placeholder={t('setup.namePlaceholder')}
          validate={text =>
            normalizeName(text).length < NAME_LENGTH.min ? t('setup.nameRequired') : undefined
          }
          maxLength={NAME_LENGTH.max}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <LogoPicker logoUrl={logo.value} category={category.value} onChange={logo.onChange} />
      </Card>

      <SectionHeader title={t('setup.category')} />
      <CategoryPicker value={category.value} onChange={category.onChange} />
      <FieldMessage error={errors.category?.message} />

      <SectionHeader title={t('setup.pin')} />
      <PinPicker value={pin.value} onChange={pin.onChange} error={errors.pin?.message} />

      <SectionHeader title={t('hours.title')} />
      <HoursEditor value={hours.value} onChange={hours.onChange} error={errors.hours?.message} />
    </QueuedFormScreen>
  );
}
