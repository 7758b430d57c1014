import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/design-system';
import type { RootScreenProps } from '@/navigation';
import { useGetOrderQuery, useGetReviewStateQuery } from '@/shared/api';
import { translateError } from '@/shared/i18n';
import { QueryView, StackHeader } from '@/view/elements';

import { ReviewForm } from './components/ReviewForm';

export function ReviewEditorScreen({
  navigation,
  route,
}: RootScreenProps<'ReviewEditor'>): ReactNode {
  const { orderId, stars = 0 } = route.params;
  const { t } = useTranslation('reviews');
  const orderQuery = useGetOrderQuery({ orderId });
  const stateQuery = useGetReviewStateQuery({ orderId });
  const order = orderQuery.currentData;
  const state = stateQuery.currentData;
  const header = (
    <StackHeader
      title={t('editor.title')}
      subtitle={order && t('editor.orderReference', { reference: order.reference })}
    />
  );

  if (order && state?.target && !state.refusal) {
    return <ReviewForm header={header} order={order} target={state.target} initialStars={stars} />;
  }
  return (
    <Screen header={header}>
      <QueryView<unknown> query={order ? stateQuery : orderQuery}>
        {() => (
          <EmptyState
            illustration="star"
            tone="warning"
            title={t('editor.unavailable')}
            message={translateError({ code: state?.refusal })}
            action={{ label: t('goBack'), onPress: navigation.goBack }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
