import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type NativeScrollEvent } from 'react-native';

import {
  Button,
  IconButton,
  Note,
  radii,
  Row,
  sizes,
  spacing,
  Stack,
  usePendingAction,
} from '@/design-system';
import { useCurrentUser } from '@/hooks/useSession';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import { sendMessageAction } from '@/shared/api/chat/actions';
import { fetchOlderPage } from '@/shared/api/chat/threadQuery';
import { outboxActions } from '@/shared/outbox/outboxSlice';
import { startAppListening, useAppDispatch } from '@/shared/redux';

import type { ChatRow } from '../rows';
import { ChatRowView } from './ChatRowView';
import { TypingBubble } from './TypingBubble';

/** Within this fraction of the list's height from its end, the list follows new rows. */
const END_THRESHOLD = 0.3;
const CONTENT_POSITION = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: END_THRESHOLD,
  // An animation falls behind a burst of rows, and the list would then stop following.
  animateAutoScrollToBottom: false,
};

interface MessageListProps {
  orderId: string;
  rows: ChatRow[];
  olderCursor: number | null;
}

function renderRow({ item }: ListRenderItemInfo<ChatRow>): ReactElement {
  return <ChatRowView row={item} />;
}

export function MessageList({ orderId, rows, olderCursor }: MessageListProps): ReactNode {
  const { t } = useTranslation('chat');
  const dispatch = useAppDispatch();
  const userId = useCurrentUser()?.id;
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  // The messages received since the user scrolled away from the end; null while at the end.
  const [unseenCount, setUnseenCount] = useState<number | null>(null);
  const [loadOlder, isLoadingOlder] = usePendingAction(async () => {
    if (olderCursor !== null) {
      await dispatch(fetchOlderPage(orderId, olderCursor));
    }
  });

  useSocketEvent('message:new', message => {
    if (message.orderId === orderId && message.senderId !== userId) {
      setUnseenCount(count => (count === null ? null : count + 1));
    }
  });

  useEffect(
    () =>
      startAppListening({
        actionCreator: outboxActions.entryAdded,
        effect: ({ payload: entry }) => {
          if (sendMessageAction.isOwnEntry(entry) && entry.payload.orderId === orderId) {
            listRef.current?.scrollToEnd({ animated: false });
          }
        },
      }),
    [orderId],
  );

  function trackScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    const isAtEnd = distanceToEnd <= layoutMeasurement.height * END_THRESHOLD;
    setUnseenCount(count => (isAtEnd ? null : (count ?? 0)));
  }

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        testID="message-list"
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        maintainVisibleContentPosition={CONTENT_POSITION}
        onStartReached={loadOlder}
        onScroll={event => trackScroll(event.nativeEvent)}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Row justify="center" style={styles.header}>
            {olderCursor === null ? (
              <Stack flex>
                <Note icon={Lock} text={t('privacyNote')} centered />
              </Stack>
            ) : (
              <Button
                label={t('loadOlder')}
                variant="ghost"
                size="small"
                loading={isLoadingOlder}
                onPress={loadOlder}
              />
            )}
          </Row>
        }
        ListFooterComponent={<TypingBubble orderId={orderId} />}
      />
      {unseenCount !== null && (
        <IconButton
          icon={ChevronsDown}
          label={t('scrollToNewest')}
          variant="floating"
          round
          count={unseenCount}
          onPress={() => listRef.current?.scrollToEnd({ animated: false })}
          style={styles.scrollButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The list extends over the screen's margins and behind the header's rounded corners.
  container: { flex: 1, marginHorizontal: -spacing.lg, marginTop: -spacing.md - radii.floating },
  content: { paddingHorizontal: spacing.lg },
  // One height for both contents, so that the rows stay in place when the last page loads.
  header: { minHeight: sizes.touchTarget, marginTop: radii.floating },
  scrollButton: { position: 'absolute', right: spacing.lg, bottom: spacing.md },
});
