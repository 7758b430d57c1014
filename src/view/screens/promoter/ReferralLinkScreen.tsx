import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, showToast, SkeletonList } from '@/design-system';
import type { RootScreenProps } from '@/navigation';
import { useGetReferralLinkQuery } from '@/shared/api';
import { isAccessError, QueryView, StackHeader } from '@/view/elements';

/** Resolves a link's code, and is then replaced by the link's product. */
export function ReferralLinkScreen({
  navigation,
  route,
}: RootScreenProps<'ReferralLink'>): ReactNode {
  const { t } = useTranslation('promoter');
  const query = useGetReferralLinkQuery(route.params);
  const { productId, isOwn } = query.currentData ?? {};
  const skeleton = <SkeletonList heroHeight={298} rowCount={2} />;

  useEffect(() => {
    if (productId) {
      navigation.replace('ProductDetail', { productId });
    }
    if (isOwn) {
      showToast(t('link.own'), 'info');
    }
  }, [isOwn, navigation, productId, t]);

  return (
    <Screen header={<StackHeader title={t('link.title')} />}>
      {query.isError && isAccessError(query.error) ? (
        <EmptyState
          illustration="search"
          title={t('link.unknownTitle')}
          message={t('link.unknownMessage')}
          action={{ label: t('link.search'), onPress: () => navigation.replace('Search') }}
        />
      ) : (
        <QueryView query={query} skeleton={skeleton}>
          {() => skeleton}
        </QueryView>
      )}
    </Screen>
  );
}
