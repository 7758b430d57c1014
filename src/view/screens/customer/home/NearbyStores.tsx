import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HorizontalScroll, SectionHeader, SkeletonList } from '@/design-system';
import { useAppNavigation } from '@/navigation';
import type { NearbyStore } from '@/shared/api';

import { StoreCard } from '../components/StoreCard';

/** `stores` is undefined while they load. */
export function NearbyStores({ stores }: { stores: NearbyStore[] | undefined }): ReactNode {
  const { t } = useTranslation(['customer', 'common']);
  const navigation = useAppNavigation();

  if (stores?.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('home.stores')}
        action={{
          label: t('common:actions.seeAll'),
          onPress: () => navigation.navigate('Search', { resultType: 'stores' }),
        }}
      />
      {stores ? (
        <HorizontalScroll aria-label={t('home.stores')}>
          {stores.map(store => (
            <StoreCard key={store.id} store={store} compact />
          ))}
        </HorizontalScroll>
      ) : (
        <SkeletonList rowCount={1} />
      )}
    </>
  );
}
