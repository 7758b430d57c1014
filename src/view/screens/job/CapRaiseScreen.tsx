import Info from 'lucide-react-native/icons/info';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  BillRow,
  Button,
  Card,
  ChipRow,
  Divider,
  Note,
  Screen,
  useIsCompactLayout,
} from '@/design-system';
import { useAppNavigation, useUnsavedChangesGuard, type RootScreenProps } from '@/navigation';
import { requestCapRaiseAction } from '@/shared/api/job';
import { useAppDispatch } from '@/shared/redux';
import { formatAmount, formatKwacha, formatSignedKwacha, parseKwacha } from '@/shared/utils';
import { FormAmountField, FormTextField, getFirstName, StackHeader } from '@/view/elements';
import { calculateTotals, type JobProps } from '@/view/elements/job';

import { JobLoader } from './components/JobLoader';
import { useMaxCap } from './hooks/useMaxCap';

const INCREASE_PRESETS_NGWEE = [2000, 5000, 10_000, 20_000];
const MAX_NOTE_LENGTH = 300;

export function CapRaiseScreen({ route }: RootScreenProps<'CapRaise'>): ReactNode {
  const { t } = useTranslation('job');
  const { orderId, requiredCapNgwee } = route.params;

  return (
    <JobLoader orderId={orderId} title={t('capRaise.title')}>
      {job => (
        <CapRaiseForm job={job} totalNgwee={requiredCapNgwee ?? calculateTotals(job).spentNgwee} />
      )}
    </JobLoader>
  );
}

function CapRaiseForm({ job, totalNgwee }: JobProps & { totalNgwee: number }): ReactNode {
  const { t } = useTranslation('job');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const maxCapNgwee = useMaxCap();
  // A compact row would clip its last chip from "+K200" to "+K20".
  const presetsNgwee = useIsCompactLayout()
    ? INCREASE_PRESETS_NGWEE.slice(0, -1)
    : INCREASE_PRESETS_NGWEE;
  const { capNgwee } = calculateTotals(job);
  const name = getFirstName(job.customer);
  const { control, handleSubmit, setValue, formState } = useForm({
    defaultValues: { newCap: totalNgwee > capNgwee ? formatAmount(totalNgwee) : '', note: '' },
  });
  const disableGuard = useUnsavedChangesGuard(formState.isDirty);
  const newCapNgwee = parseKwacha(useWatch({ control, name: 'newCap' })).value ?? 0;
  const increaseNgwee = Math.max(0, newCapNgwee - capNgwee);

  function validateIncrease(text: string): string | undefined {
    const isHigher = (parseKwacha(text).value ?? 0) > capNgwee;
    return isHigher ? undefined : t('errors.cap_not_higher', { capNgwee: formatKwacha(capNgwee) });
  }

  function applyPreset(presetNgwee: number): void {
    setValue('newCap', formatAmount(capNgwee + presetNgwee), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  const submitRequest = handleSubmit(async ({ note }) => {
    await dispatch(
      requestCapRaiseAction.enqueue({ orderId: job.id, body: { newCapNgwee, note: note.trim() } }),
    );
    disableGuard();
    navigation.goBack();
  });

  return (
    <Screen
      header={
        <StackHeader title={t('capRaise.title')} subtitle={t('capRaise.subtitle', { name })} />
      }
      footer={
        <Button
          label={t('capRaise.submit')}
          icon={Send}
          loading={formState.isSubmitSuccessful}
          onPress={submitRequest}
        />
      }
    >
      <FormAmountField
        control={control}
        name="newCap"
        label={t('capRaise.newCap')}
        maxNgwee={maxCapNgwee}
        validate={validateIncrease}
        large
      />
      <ChipRow
        label={t('capRaise.presets')}
        options={presetsNgwee.map(value => ({ value, label: formatSignedKwacha(value) }))}
        value={increaseNgwee}
        onChange={applyPreset}
      />
      <Card>
        <BillRow label={t('capRaise.currentCap')} value={formatKwacha(capNgwee)} />
        <BillRow
          label={t('capRaise.shoppingTotal')}
          value={formatKwacha(totalNgwee)}
          valueColor={totalNgwee > capNgwee ? 'danger' : 'text'}
        />
        <Divider dashed />
        <BillRow label={t('capRaise.extra', { name })} value={formatKwacha(increaseNgwee)} total />
      </Card>
      <FormTextField
        control={control}
        name="note"
        label={t('capRaise.note')}
        placeholder={t('capRaise.notePlaceholder')}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
      <Note icon={Info} text={t('capRaise.explanation', { name })} />
    </Screen>
  );
}
