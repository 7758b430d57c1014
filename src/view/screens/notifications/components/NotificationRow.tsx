import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, ListRow, radii, Stack, Text } from '@/design-system';
import type { Notification } from '@/shared/api';
import { getNotificationText } from '@/shared/api/notifications/wording';
import { formatTime } from '@/shared/utils';

import { getNotificationArtwork } from '../artwork';

interface NotificationRowProps {
  notification: Notification;
  isUnread: boolean;
  onPress: (notification: Notification) => void;
}

export const NotificationRow = memo(
  ({ notification, isUnread, onPress }: NotificationRowProps): ReactNode => {
    const { t } = useTranslation('notifications');
    const styles = useStyles();
    const { title, body } = getNotificationText(notification);

    return (
      <ListRow
        {...getNotificationArtwork(notification.type)}
        title={title}
        titleColor={isUnread ? 'text' : 'textSecondary'}
        subtitle={body}
        onPress={() => onPress(notification)}
        trailing={
          <Stack gap="sm" align="flex-end" style={styles.trailing}>
            <Text
              variant={isUnread ? 'captionBold' : 'caption'}
              color={isUnread ? 'accent' : 'textTertiary'}
            >
              {formatTime(notification.createdAt)}
            </Text>
            {isUnread && <View role="img" aria-label={t('unread')} style={styles.dot} />}
          </Stack>
        }
      />
    );
  },
);

const useStyles = createThemedStyles(({ colors }) => ({
  trailing: { alignSelf: 'flex-start', paddingTop: 2 },
  dot: { width: 9, height: 9, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
