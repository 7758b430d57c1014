import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Card,
  Note,
  Row,
  StarRating,
  StarRatingInput,
  Text,
} from '@/design-system';
import { useOutboxEntries } from '@/hooks/useOutbox';
import { useAppNavigation } from '@/navigation';
import { useGetReviewStateQuery, type OrderSummary, type ReviewTarget } from '@/shared/api';
import { createReviewAction } from '@/shared/api/reviews';
import { i18n, translateError } from '@/shared/i18n';
import { discardOutboxEntry } from '@/shared/outbox';
import { useAppDispatch } from '@/shared/redux';

import { getFirstName } from './orderWording';

type ReviewedOrder = Pick<OrderSummary, 'id' | 'status' | 'store'>;

/** Returns the store's name for a vendor, and the first name for anyone else. */
export function getReviewTargetName(order: ReviewedOrder, target: ReviewTarget): string {
  return target.role === 'vendor' && order.store ? order.store.name : getFirstName(target.user);
}

export function getReviewQuestion(order: ReviewedOrder, target: ReviewTarget): string {
  const name = getReviewTargetName(order, target);
  return i18n.t(`reviews:question.${target.role === 'customer' ? 'customer' : 'earner'}`, { name });
}

/** Invites any party of a delivered order to rate it, or shows the review that they wrote. */
export function ReviewPrompt({ order }: { order: ReviewedOrder }): ReactNode {
  const orderId = order.id;
  const { t } = useTranslation('reviews');
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { currentData: state } = useGetReviewStateQuery(
    { orderId },
    { skip: order.status !== 'delivered' },
  );
  const [entry] = useOutboxEntries(createReviewAction, orderId);
  const ownReview = state?.review ?? entry?.payload;

  if (entry?.status === 'refused') {
    return (
      <Banner
        tone="danger"
        title={t('prompt.refused')}
        message={translateError(entry.error)}
        action={{
          label: t('prompt.dismiss'),
          onPress: () => dispatch(discardOutboxEntry(entry.id)),
        }}
      />
    );
  }
  if (ownReview) {
    return (
      <Card gap="sm">
        <Row>
          <Text role="heading" variant="title" flex>
            {t('prompt.ownReview')}
          </Text>
          <StarRating rating={ownReview.stars} size={18} />
        </Row>
        {ownReview.text ? <Text color="textSecondary">{ownReview.text}</Text> : null}
        {!state?.review && <Note icon={Clock} text={t('prompt.queued')} />}
      </Card>
    );
  }
  if (state?.refusal === 'review_of_self') {
    return <Note icon={Info} text={t('errors.review_of_self')} centered />;
  }
  if (!state?.target || state.refusal) {
    return null;
  }
  const name = getReviewTargetName(order, state.target);

  return (
    <Card gap="sm">
      <Text role="heading" variant="title" align="center">
        {getReviewQuestion(order, state.target)}
      </Text>
      <StarRatingInput
        label={t('editor.stars')}
        value={0}
        onChange={stars => navigation.navigate('ReviewEditor', { orderId, stars })}
      />
      <Button
        label={t(state.target.role === 'vendor' ? 'prompt.rateStore' : 'prompt.rate', { name })}
        variant="secondary"
        size="medium"
        onPress={() => navigation.navigate('ReviewEditor', { orderId })}
      />
    </Card>
  );
}
