import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  EmptyState,
  IconButton,
  ListGroupItem,
  Screen,
  SectionHeader,
  spacing,
} from '@/design-system';
import { usePagedList } from '@/hooks/usePagedList';
import { useServerNow } from '@/hooks/useServerNow';
import type { RootScreenProps } from '@/navigation';
import type { Notification } from '@/shared/api';
import {
  markAllNotificationsReadAction,
  notificationPages,
} from '@/shared/api/notifications/actions';
import { cancelAllAlerts } from '@/shared/api/notifications/alerts';
import { useAppDispatch } from '@/shared/redux';
import { formatDay, getDayIndex } from '@/shared/utils';
import { PagedListView, StackHeader } from '@/view/elements';

import { NotificationRow } from './components/NotificationRow';
import { PermissionBanner } from './components/PermissionBanner';
import { useOpenNotification } from './hooks/useOpenNotification';
import { useUnreadNotifications } from './hooks/useUnreadNotifications';

function isSameDay(notification: Notification, other: Notification | undefined): boolean {
  return (
    other !== undefined && getDayIndex(other.createdAt) === getDayIndex(notification.createdAt)
  );
}

export function NotificationListScreen({
  navigation,
}: RootScreenProps<'NotificationList'>): ReactNode {
  const { t } = useTranslation('notifications');
  const dispatch = useAppDispatch();
  const now = useServerNow();
  const list = usePagedList(notificationPages, {});
  const { unreadCount, isUnread } = useUnreadNotifications();
  const openNotification = useOpenNotification();
  const newest = list.items?.[0];
  const openSettings = (): void => navigation.navigate('NotificationSettings');

  function markAllRead({ createdAt }: Notification): void {
    dispatch(markAllNotificationsReadAction.enqueue(createdAt));
    dispatch(cancelAllAlerts());
  }

  function renderRow({ item, index }: { item: Notification; index: number }): ReactElement {
    const isFirst = !isSameDay(item, list.items?.[index - 1]);
    const markAllAction = { label: t('markAllRead'), onPress: () => markAllRead(item) };
    return (
      <>
        {isFirst && (
          <View style={[styles.day, index > 0 && styles.laterDay]}>
            <SectionHeader
              small
              title={formatDay(item.createdAt, now)}
              action={index === 0 && unreadCount > 0 ? markAllAction : undefined}
            />
          </View>
        )}
        <ListGroupItem isFirst={isFirst} isLast={!isSameDay(item, list.items?.[index + 1])}>
          <NotificationRow
            notification={item}
            isUnread={isUnread(item)}
            onPress={openNotification}
          />
        </ListGroupItem>
      </>
    );
  }

  return (
    <Screen
      scroll={false}
      header={
        <StackHeader
          title={t('title')}
          subtitle={
            newest && t(unreadCount > 0 ? 'unreadCount' : 'allRead', { count: unreadCount })
          }
          trailing={
            <IconButton icon={Settings} label={t('settings.title')} onPress={openSettings} />
          }
        />
      }
    >
      <PagedListView
        extendUnderHeader
        header={<PermissionBanner />}
        list={list}
        gap="none"
        keyExtractor={notification => notification.id}
        renderItem={renderRow}
        empty={
          <EmptyState
            illustration="bell"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.action'), onPress: openSettings }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  day: { paddingBottom: spacing.sm },
  laterDay: { paddingTop: spacing.md },
});
