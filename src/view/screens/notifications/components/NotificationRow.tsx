import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  createThemedStyles,
  IconTile,
  radii,
  Row,
  spacing,
  Stack,
  Text,
  Touchable,
} from '@/design-system';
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
      <Touchable onPress={() => onPress(notification)} style={styles.row}>
        <IconTile {...getNotificationArtwork(notification.type)} size={38} />
        <Stack gap="xxs" flex>
          <Row gap="sm" align="baseline">
            <Text variant="label" color={isUnread ? 'text' : 'textSecondary'} flex>
              {title}
            </Text>
            <Text
              variant={isUnread ? 'captionBold' : 'caption'}
              color={isUnread ? 'accent' : 'textTertiary'}
            >
              {formatTime(notification.createdAt)}
            </Text>
          </Row>
          <Row gap="sm">
            <Text variant="caption" color="textSecondary" flex>
              {body}
            </Text>
            {isUnread && <View role="img" aria-label={t('unread')} style={styles.dot} />}
          </Row>
        </Stack>
      </Touchable>
    );
  },
);

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  dot: { width: 9, height: 9, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
