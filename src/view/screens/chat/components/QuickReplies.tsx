import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, HorizontalScroll, spacing } from '@/design-system';
import type { Order } from '@/shared/api';
import { sendQuickReply } from '@/shared/api/chat/actions';
import { selectDraftText } from '@/shared/api/chat/chatSlice';
import { useAppDispatch, useAppSelector } from '@/shared/redux';

import { getQuickReplySet } from '../participants';

interface QuickRepliesProps {
  order: Order;
  isThreadEmpty: boolean;
}

/** One-tap messages for the user's role at this stage. Hidden while there is a draft. */
export const QuickReplies = memo(({ order, isThreadEmpty }: QuickRepliesProps): ReactNode => {
  const { t } = useTranslation('chat');
  const dispatch = useAppDispatch();
  const hasDraft = useAppSelector(state => selectDraftText(state, order.id) !== '');
  const replies = t(`quickReplies.${getQuickReplySet(order, isThreadEmpty)}`, {
    returnObjects: true,
  });

  return hasDraft ? null : (
    <View style={styles.container}>
      <HorizontalScroll role="group" aria-label={t('quickRepliesLabel')}>
        {replies.map(text => (
          <Chip key={text} label={text} onPress={() => dispatch(sendQuickReply(order.id, text))} />
        ))}
      </HorizontalScroll>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { marginTop: -spacing.sm, paddingBottom: spacing.md },
});
