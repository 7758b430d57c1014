import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Card,
  ListGroup,
  ListRow,
  requestConfirmation,
  showToast,
  Switch,
} from '@/design-system';
import { useAppNavigation } from '@/navigation';
import type { VendorProduct } from '@/shared/api';
import { deleteProductAction } from '@/shared/api/vendorProducts';
import { useAppDispatch } from '@/shared/redux';
import { normalizeName } from '@/shared/utils';
import { FormTextField, StackHeader } from '@/view/elements';

import { QueuedFormScreen } from '../components/QueuedFormScreen';
import { useQueuedSave } from '../hooks/useQueuedSave';
import { CommissionCard } from './CommissionCard';
import { buildFormValues, enqueueProduct } from './formValues';
import { PhotoGrid } from './PhotoGrid';
import { PriceAndStockFields } from './PriceAndStockFields';
import { PRODUCT_LIMITS } from './productInput';

interface ProductFormProps {
  /** Omitted for a new product. */
  product?: VendorProduct;
  /** An earlier change of the photos is still in the outbox, so `product` has outdated ones. */
  hasQueuedPhotos?: boolean;
}

export function ProductForm({ product, hasQueuedPhotos = false }: ProductFormProps): ReactNode {
  const { t } = useTranslation('vendor');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [original] = useState(product);
  const [arePhotosOutdated] = useState(hasQueuedPhotos);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: buildFormValues(original),
  });
  const photos = useController({
    control,
    name: 'photos',
    rules: { validate: value => value.length > 0 || t('photos.required') },
  }).field;
  const hidden = useController({ control, name: 'hidden' }).field;
  const { errors, isDirty } = formState;
  const mode = original ? 'edit' : 'create';

  const save = useQueuedSave({
    hasUnsavedChanges: isDirty,
    onAccepted: () => {
      showToast(t(`editor.${mode}.done`), 'success');
      if (original) {
        navigation.goBack();
      } else {
        navigation.popTo('Tabs', { screen: 'VendorProducts' });
      }
    },
  });

  async function deleteProduct({ id, name }: VendorProduct): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('editor.deleteTitle', { name }),
      message: t('editor.deleteMessage'),
      confirmLabel: t('editor.deleteConfirm'),
      destructive: true,
      icon: Trash,
    });
    if (isConfirmed) {
      await dispatch(deleteProductAction.enqueue({ productId: id, productName: name }));
      showToast(t('editor.deleted', { name }));
      save.leaveScreen();
    }
  }

  return (
    <QueuedFormScreen
      header={
        <StackHeader
          title={t(`editor.${mode}.title`)}
          subtitle={original?.name ?? t('editor.create.subtitle')}
        />
      }
      save={save}
      submitLabel={t(`editor.${mode}.submit`)}
      onSubmit={handleSubmit(values => save.submitEntry(enqueueProduct(original, values)))}
      validationMessage={
        (errors.photos ?? errors.name ?? errors.price ?? errors.stockEdit ?? errors.commission)
          ?.message
      }
    >
      {product?.blockReason ? (
        <Banner
          tone="danger"
          title={t('editor.blockedTitle')}
          message={t('editor.blockedMessage', { reason: product.blockReason })}
        />
      ) : null}
      {arePhotosOutdated ? (
        <Banner message={t('photos.queued')} />
      ) : (
        <PhotoGrid
          photos={photos.value}
          onChange={photos.onChange}
          uploadProgress={save.entry?.uploadProgress}
          error={errors.photos?.message}
        />
      )}
      <Card gap="lg">
        <FormTextField
          control={control}
          name="name"
          label={t('editor.name')}
          placeholder={t('editor.namePlaceholder')}
          validate={text =>
            normalizeName(text).length < PRODUCT_LIMITS.minNameLength
              ? t('editor.nameRequired')
              : undefined
          }
          maxLength={PRODUCT_LIMITS.maxNameLength}
        />
        <PriceAndStockFields control={control} currentStock={product?.stock ?? 0} />
        <FormTextField
          control={control}
          name="description"
          label={t('editor.description')}
          placeholder={t('editor.descriptionPlaceholder')}
          maxLength={PRODUCT_LIMITS.maxDescriptionLength}
          multiline
        />
      </Card>
      <CommissionCard control={control} />
      {original && (
        <>
          <ListGroup>
            <ListRow
              icon={hidden.value ? EyeOff : Eye}
              title={t('editor.visible')}
              subtitle={t(hidden.value ? 'editor.hiddenHint' : 'editor.visibleHint')}
              trailing={
                <Switch
                  label={t('editor.visible')}
                  value={!hidden.value}
                  onChange={isVisible => hidden.onChange(!isVisible)}
                />
              }
            />
          </ListGroup>
          <Button
            label={t('editor.delete')}
            icon={Trash}
            variant="dangerGhost"
            size="medium"
            onPress={() => deleteProduct(original)}
          />
        </>
      )}
    </QueuedFormScreen>
  );
}
