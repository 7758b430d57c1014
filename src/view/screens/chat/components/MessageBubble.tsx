import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import ImageOff from 'lucide-react-native/icons/image-off';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  createThemedStyles,
  Icon,
  radii,
  Row,
  spacing,
  Stack,
  Text,
  Touchable,
} from '@/design-system';
import { useAppNavigation } from '@/navigation';
import { formatTime } from '@/shared/utils';
import { RemoteImage } from '@/view/elements';

import type { BubbleContent, MessageStatus } from '../rows';
import { RefusalNotice } from './RefusalNotice';

const TAIL_RADIUS = 6;
const STATUS_ICONS = {
  waiting: Clock,
  sending: Clock,
  refused: CircleAlert,
  sent: Check,
  read: CheckCheck,
};

export const MessageBubble = memo((content: BubbleContent): ReactNode => {
  const { time, text, imageUrl, status, sender, entryId, error } = content;
  const { t } = useTranslation(['chat', 'common']);
  const styles = useStyles();

  return (
    <Stack gap="xs" align={status ? 'flex-end' : 'flex-start'}>
      {sender && (
        <Text variant="captionBold" color="textSecondary" style={styles.sender}>
          {t('sender', { name: sender.senderName, role: t(`common:roles.${sender.senderRole}`) })}
        </Text>
      )}
      <View style={[styles.bubble, status ? styles.own : styles.received]}>
        {imageUrl !== null && <MessagePhoto url={imageUrl} />}
        {text !== null && (
          <Text selectable variant="bodyLarge" color={status ? 'onBrand' : 'text'}>
            {text}
          </Text>
        )}
        {text === null && imageUrl === null && <Text color="textSecondary">{t('erased')}</Text>}
        {status ? (
          <DeliveryMark time={time} status={status} />
        ) : (
          <Text variant="caption" color="textSecondary">
            {formatTime(time)}
          </Text>
        )}
      </View>
      {status === 'refused' && entryId ? <RefusalNotice entryId={entryId} error={error} /> : null}
    </Stack>
  );
});

function DeliveryMark({ time, status }: { time: string; status: MessageStatus }): ReactNode {
  const { t } = useTranslation('chat');
  const label = t(`status.${status}`);
  const isStored = status === 'sent' || status === 'read';
  const color = status === 'read' || status === 'refused' ? 'gold' : 'onBrandSecondary';

  return (
    <Row gap="xs" justify="flex-end">
      <Text variant="caption" color="onBrandSecondary">
        {isStored ? formatTime(time) : label}
      </Text>
      <View accessible={isStored} role="img" aria-label={label}>
        <Icon icon={STATUS_ICONS[status]} size={15} color={color} />
      </View>
    </Row>
  );
}

function MessagePhoto({ url }: { url: string }): ReactNode {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const navigation = useAppNavigation();

  return (
    <Touchable
      aria-label={t('viewPhoto')}
      onPress={() => navigation.navigate('PhotoViewer', { url })}
      style={styles.photoFrame}
    >
      <RemoteImage
        url={url}
        style={styles.photo}
        fallback={<Icon icon={ImageOff} size={28} color="textSecondary" />}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sender: { marginLeft: spacing.sm },
  bubble: {
    gap: spacing.xxs,
    maxWidth: '82%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  own: {
    backgroundColor: colors.brand,
    borderColor: colors.brand,
    borderBottomRightRadius: TAIL_RADIUS,
  },
  received: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderBottomLeftRadius: TAIL_RADIUS,
  },
  // The size is fixed, so that the list does not shift when the photo loads.
  photoFrame: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 216,
    height: 162,
    marginHorizontal: -spacing.sm,
    marginTop: -spacing.xs,
    marginBottom: spacing.xxs,
    borderRadius: radii.button,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
  photo: { width: '100%', height: '100%' },
}));
