import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Card, Text } from '@/design-system';
import type { NewDispute } from '@/shared/api';
import { translateError } from '@/shared/i18n';
import { discardOutboxEntry, type OutboxEntry } from '@/shared/outbox';
import { useAppDispatch } from '@/shared/redux';

export function QueuedReportCard({ entry }: { entry: OutboxEntry<NewDispute> }): ReactNode {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();

  return (
    <Card>
      {entry.status === 'refused' ? (
        <Banner
          tone="danger"
          title={t('problem.refused')}
          message={translateError(entry.error)}
          action={{
            label: t('problem.discard'),
            onPress: () => dispatch(discardOutboxEntry(entry.id)),
          }}
        />
      ) : (
        <Banner icon={Clock} title={t('problem.queued')} message={t('problem.queuedMessage')} />
      )}
      <Text variant="title">{t(`problem.reasons.${entry.payload.reason}`)}</Text>
      <Text color="textSecondary">{entry.payload.description}</Text>
    </Card>
  );
}
