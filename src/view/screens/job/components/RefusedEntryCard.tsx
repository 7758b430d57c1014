import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, FieldMessage, Row, Text } from '@/design-system';
import { useOutboxControls } from '@/hooks/useOutboxControls';
import { translateError } from '@/shared/i18n';
import { describeOutboxEntry, type OutboxEntry } from '@/shared/outbox';

/** An action that the server refused, with the reason. */
export function RefusedEntryCard({ entry }: { entry: OutboxEntry }): ReactNode {
  const { t } = useTranslation('job');
  const { retry, discard } = useOutboxControls(entry.id);

  return (
    <Card gap="sm">
      <Text variant="label">{t('queue.refused', { action: describeOutboxEntry(entry) })}</Text>
      <FieldMessage error={translateError(entry.error)} />
      <Row gap="sm">
        <Button {...discard} variant="secondary" size="small" flex />
        <Button {...retry} variant="secondary" size="small" flex />
      </Row>
    </Card>
  );
}
