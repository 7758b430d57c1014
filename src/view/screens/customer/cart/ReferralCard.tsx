import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, ListGroup, ListRow, Sheet, type ListRowProps } from '@/design-system';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import { api, useGetStoreReferralQuery, type ReferralLink } from '@/shared/api';
import { i18n, translateError } from '@/shared/i18n';
import { FormTextField } from '@/view/elements';

/** The API's limit, which admits a whole pasted message. */
const MAX_CODE_INPUT_LENGTH = 500;

function getRowProps(link: ReferralLink | null | undefined): ListRowProps {
  if (!link) {
    return {
      title: i18n.t('promoter:checkout.add'),
      subtitle: i18n.t('promoter:checkout.addHint'),
      tone: 'accent',
    };
  }
  if (link.isOwn) {
    return {
      title: i18n.t('promoter:checkout.own'),
      subtitle: i18n.t('promoter:checkout.ownHint'),
      tone: 'warning',
    };
  }
  return {
    title: i18n.t('promoter:checkout.applied', { name: link.promoterName }),
    subtitle: i18n.t('promoter:checkout.appliedHint', { code: link.code }),
    tone: 'success',
  };
}

/** Shows the promoter's link that applies to the order, and takes a typed code. */
export function ReferralCard({ storeId }: { storeId: string }): ReactNode {
  const { t } = useTranslation('promoter');
  const { currentData } = useGetStoreReferralQuery({ storeId });
  const applyCode = useOnlineAction(api.endpoints.applyReferralCode);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { control, handleSubmit, reset, setError } = useForm({ defaultValues: { code: '' } });

  const submitCode = handleSubmit(async body => {
    if (body.code.trim() === '') {
      setError('code', { message: t('checkout.required') });
      return;
    }
    const { ok, error } = await applyCode.run({ storeId, body });
    if (ok) {
      setIsSheetVisible(false);
      reset();
    } else if (error) {
      setError('code', { message: translateError(error) });
    }
  });

  return (
    <>
      <ListGroup>
        <ListRow
          {...getRowProps(currentData?.link)}
          icon={Megaphone}
          onPress={() => setIsSheetVisible(true)}
        />
      </ListGroup>
      <Sheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('checkout.title')}
        description={t('checkout.description')}
        footer={
          <Button label={t('checkout.apply')} loading={applyCode.isPending} onPress={submitCode} />
        }
      >
        <FormTextField
          control={control}
          name="code"
          label={t('checkout.label')}
          hint={t('checkout.hint')}
          maxLength={MAX_CODE_INPUT_LENGTH}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={() => submitCode()}
        />
      </Sheet>
    </>
  );
}
