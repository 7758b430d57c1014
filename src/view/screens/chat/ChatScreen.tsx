import Lock from 'lucide-react-native/icons/lock';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState, Note, Screen, spacing } from '@/design-system';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOutboxEntries } from '@/hooks/useOutbox';
import { useServerNow } from '@/hooks/useServerNow';
import { useCurrentUser } from '@/hooks/useSession';
import type { RootScreenProps } from '@/navigation';
import { useGetOrderQuery } from '@/shared/api';
import { sendMessageAction } from '@/shared/api/chat/actions';
import { getOlderCursor } from '@/shared/api/chat/thread';
import { isAccessError, QueryError, StackHeader } from '@/view/elements';

import { ChatHeader } from './components/ChatHeader';
import { ChatSkeleton } from './components/ChatSkeleton';
import { Composer } from './components/Composer';
import { MessageList } from './components/MessageList';
import { QuickReplies } from './components/QuickReplies';
import { useThread } from './hooks/useThread';
import { getLockReason, listRecipients } from './participants';
import { buildRows } from './rows';

export function ChatScreen({ navigation, route }: RootScreenProps<'Chat'>): ReactNode {
  const { orderId } = route.params;
  const { t } = useTranslation('chat');
  const userId = useCurrentUser()?.id;
  const isOnline = useIsOnline();
  const now = useServerNow();
  const order = useGetOrderQuery({ orderId }).currentData;
  const { thread, error, refetch } = useThread(orderId);
  const entries = useOutboxEntries(sendMessageAction, orderId);

  const recipients = order ? listRecipients(order) : [];
  const soleRecipientId = recipients.length === 1 ? recipients[0]?.id : undefined;
  const rows = useMemo(
    () => buildRows({ thread, entries, order, userId, soleRecipientId, isOnline }),
    [thread, entries, order, userId, soleRecipientId, isOnline],
  );
  const isReadOnly = thread?.readOnlyAt ? now >= new Date(thread.readOnlyAt) : false;
  const lockReason = getLockReason(order, isReadOnly);

  if (isAccessError(error)) {
    return (
      <Screen header={<StackHeader title={t('title')} />}>
        <EmptyState
          illustration="lock"
          title={t('removed.title')}
          message={t('removed.message')}
          action={{ label: t('removed.action'), onPress: () => navigation.popTo('Tabs') }}
        />
      </Screen>
    );
  }

  function renderPlaceholder(): ReactNode {
    if (thread === undefined) {
      return error ? <QueryError error={error} onRetry={refetch} /> : <ChatSkeleton />;
    }
    const message = t(lockReason ? 'empty.lockedMessage' : 'empty.message');
    return (
      <>
        <Note icon={Lock} text={t('privacyNote')} centered />
        <EmptyState illustration="chat" title={t('empty.title')} message={message} />
      </>
    );
  }

  return (
    <Screen
      scroll={false}
      header={<ChatHeader orderId={orderId} order={order} />}
      footer={
        lockReason ? (
          <Note icon={Lock} text={t(`locked.${lockReason}`)} centered />
        ) : (
          <Composer orderId={orderId} />
        )
      }
    >
      {(thread ? rows : entries).length > 0 ? (
        <MessageList
          orderId={orderId}
          rows={rows}
          olderCursor={thread ? getOlderCursor(thread) : null}
        />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.placeholder}>
          {renderPlaceholder()}
        </ScrollView>
      )}
      {order && thread && !lockReason && (
        <QuickReplies order={order} isThreadEmpty={thread.messages.length === 0} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, paddingBottom: spacing.sm },
});
