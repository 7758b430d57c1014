import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, IconTile, Row, Stack, Text, TextButton } from '@/design-system';

export function AlertsPrompt({
  onAnswer,
}: {
  onAnswer: (isEnabled: boolean) => unknown;
}): ReactNode {
  const { t } = useTranslation('vendor');

  return (
    <Card>
      <Row align="flex-start">
        <IconTile illustration="bell" tone="warning" size={44} />
        <Stack gap="sm" flex>
          <Stack gap="xxs">
            <Text variant="label">{t('alerts.promptTitle')}</Text>
            <Text variant="caption" color="textSecondary">
              {t('alerts.message')}
            </Text>
          </Stack>
          <Row gap="xl">
            <TextButton label={t('alerts.turnOn')} onPress={() => onAnswer(true)} />
            <TextButton
              label={t('alerts.notNow')}
              color="textSecondary"
              onPress={() => onAnswer(false)}
            />
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}
