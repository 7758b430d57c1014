import { nanoid } from '@reduxjs/toolkit';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Button, Card, ChipRow, Screen, Stack, Text } from '@/design-system';
import { useAppNavigation, useUnsavedChangesGuard, type RootScreenProps } from '@/navigation';
import type { Coordinates } from '@/services';
import { useListAddressesQuery } from '@/shared/api';
import { saveAddressAction, selectAddresses } from '@/shared/api/addresses';
import { useAppDispatch, useAppSelector } from '@/shared/redux';
import { deliveryAddressSelected } from '@/shared/redux/deliveryAddressSlice';
import {
  FormTextField,
  getAddressIcon,
  PinPicker,
  StackHeader,
  validatePin,
} from '@/view/elements';

const MIN_ADDRESS_LENGTH = 3;
const MAX_ADDRESS_LENGTH = 300;
const MAX_LABEL_LENGTH = 30;

interface AddressForm {
  pin: Coordinates | null;
  address: string;
  /** Empty when the user names the address in `customLabel`. */
  presetLabel: string;
  customLabel: string;
}

export function AddressPickerScreen({ route }: RootScreenProps<'AddressPicker'>): ReactNode {
  const { t } = useTranslation('addresses');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [id] = useState(() => route.params?.addressId ?? nanoid());
  const maxAddressCount = useListAddressesQuery().data?.maxAddressCount ?? Infinity;
  const addresses = useAppSelector(selectAddresses);
  const saved = addresses.find(address => address.id === id);
  const isNew = route.params?.addressId === undefined;
  const isLimitReached = saved === undefined && addresses.length >= maxAddressCount;

  const presetLabels: string[] = [t('labels.home'), t('labels.work')];
  const unusedLabel = presetLabels.find(label => !addresses.some(other => other.label === label));
  const initialLabel = saved?.label ?? unusedLabel ?? '';
  const { control, formState, handleSubmit, watch } = useForm<AddressForm>({
    defaultValues: {
      pin: saved ? { lat: saved.lat, lng: saved.lng } : null,
      address: saved?.address ?? '',
      presetLabel: presetLabels.includes(initialLabel) ? initialLabel : '',
      customLabel: presetLabels.includes(initialLabel) ? '' : initialLabel,
    },
  });
  // A new address gets its pin from the device, which is not input that the user could lose.
  const allowExit = useUnsavedChangesGuard(
    isNew ? Boolean(formState.dirtyFields.address) : formState.isDirty,
  );

  const saveAddress = handleSubmit(async ({ pin, address, presetLabel, customLabel }) => {
    const label = presetLabel || customLabel.trim();
    await dispatch(saveAddressAction.enqueue({ id, label, address: address.trim(), ...pin! }));
    if (isNew) {
      dispatch(deliveryAddressSelected(id));
    }
    allowExit();
    navigation.goBack();
  });

  return (
    <Screen
      header={
        <StackHeader
          title={t(isNew ? 'picker.newTitle' : 'picker.editTitle')}
          subtitle={t('picker.subtitle')}
        />
      }
      footer={<Button label={t('picker.save')} disabled={isLimitReached} onPress={saveAddress} />}
    >
      {isLimitReached && (
        <Banner
          tone="warning"
          message={t('errors.too_many_addresses', { maxAddressCount })}
          action={{ label: t('list.title'), onPress: () => navigation.navigate('AddressList') }}
        />
      )}
      <Controller
        control={control}
        name="pin"
        rules={{ validate: validatePin }}
        render={({ field, fieldState }) => (
          <PinPicker
            ref={field.ref}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Card>
        <FormTextField
          control={control}
          name="address"
          validate={text =>
            text.trim().length < MIN_ADDRESS_LENGTH ? t('picker.addressRequired') : undefined
          }
          label={t('picker.address')}
          placeholder={t('picker.addressPlaceholder')}
          autoComplete="street-address"
          maxLength={MAX_ADDRESS_LENGTH}
          multiline
          style={styles.addressInput}
        />
        <Stack gap="sm">
          <Text variant="label">{t('picker.label')}</Text>
          <Controller
            control={control}
            name="presetLabel"
            render={({ field }) => (
              <ChipRow
                label={t('picker.label')}
                options={[...presetLabels, ''].map(value => ({
                  value,
                  label: value || t('labels.other'),
                  icon: getAddressIcon(value),
                }))}
                value={field.value}
                onChange={field.onChange}
                wrap
              />
            )}
          />
        </Stack>
        {watch('presetLabel') === '' && (
          <FormTextField
            control={control}
            name="customLabel"
            requiredMessage={t('picker.customLabelRequired')}
            label={t('picker.customLabel')}
            placeholder={t('picker.customLabelPlaceholder')}
            maxLength={MAX_LABEL_LENGTH}
          />
        )}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  addressInput: { minHeight: 72 },
});
