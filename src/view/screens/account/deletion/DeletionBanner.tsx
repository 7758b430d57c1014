import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/design-system';
import { useAppNavigation } from '@/navigation';

export function DeletionBanner(): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();

  return (
    <Banner
      tone="warning"
      message={t('deletion.banner')}
      action={{ label: t('deletion.review'), onPress: () => navigation.navigate('DataDeletion') }}
    />
  );
}
