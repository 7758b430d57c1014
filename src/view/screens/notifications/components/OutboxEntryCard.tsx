import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Badge,
  Button,
  Card,
  IconTile,
  ProgressBar,
  radii,
  Row,
  Stack,
  Text,
} from '@/design-system';
import { useOutboxControls } from '@/hooks/useOutboxControls';
import { selectCachedOrder } from '@/shared/api/orders';
import { translateError } from '@/shared/i18n';
import { describeOutboxEntry, type OutboxEntry } from '@/shared/outbox';
import { useAppSelector } from '@/shared/redux';
import { formatDayAndTime } from '@/shared/utils';
import { RemoteImage } from '@/view/elements';

const TILE_SIZE = 44;
const STATUS_ARTWORK = {
  waiting: { icon: Clock, tone: 'neutral' },
  sending: { icon: CloudUpload, tone: 'accent' },
  delayed: { icon: RotateCw, tone: 'warning' },
  refused: { icon: CircleAlert, tone: 'danger' },
} as const;

export const OutboxEntryCard = memo(
  ({ entry, now }: { entry: OutboxEntry; now: Date }): ReactNode => {
    const { t } = useTranslation(['notifications', 'chat']);
    const { retry, discard } = useOutboxControls(entry.id);
    const reference = useAppSelector(state => selectCachedOrder(state, entry.queueKey)?.reference);
    const { status, photos } = entry;
    const hasFailed = status === 'delayed' || status === 'refused';
    const time = formatDayAndTime(entry.createdAt, now);

    return (
      <Card>
        <Row>
          {photos[0] ? (
            <RemoteImage url={photos[0].image.uri} access="sensitive" style={styles.photo} />
          ) : (
            <IconTile {...STATUS_ARTWORK[status]} size={TILE_SIZE} />
          )}
          <Stack gap="xxs" flex>
            <Text variant="label" numberOfLines={3}>
              {describeOutboxEntry(entry)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {reference ? `${t('chat:orderReference', { reference })} · ${time}` : time}
            </Text>
          </Stack>
        </Row>
        {status === 'sending' && photos.length > 0 && (
          <ProgressBar label={t('outbox.status.sending')} progress={entry.uploadProgress} />
        )}
        {hasFailed && (
          <Text color={status === 'refused' ? 'danger' : 'textSecondary'}>
            {translateError(entry.error)}
          </Text>
        )}
        <Row gap="sm" justify="space-between" wrap>
          <Badge label={t(`outbox.status.${status}`)} tone={STATUS_ARTWORK[status].tone} />
          <Row gap="sm">
            <Button
              {...discard}
              variant="dangerGhost"
              size="small"
              disabled={status === 'sending'}
            />
            {hasFailed && <Button {...retry} variant="secondary" size="small" />}
          </Row>
        </Row>
      </Card>
    );
  },
);

const styles = StyleSheet.create({
  photo: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radii.tile },
});
