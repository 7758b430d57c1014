import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Card, Row, Spinner, Stack, Text, Timeline } from '@/design-system';
import { useServerNow } from '@/hooks/useServerNow';
import type { Payment } from '@/shared/api';
import { formatKwacha, formatTime, getSecondsUntil } from '@/shared/utils';

import { describeAccount } from '../mobileMoney';
import { PendingMark, ResultHeading } from './ResultHeading';

const HELP_DELAY_SECONDS = 30;

export function PaymentPending({ payment }: { payment: Payment }): ReactNode {
  const { t } = useTranslation('wallet', { keyPrefix: 'payment.pending' });
  const ageSeconds = -getSecondsUntil(payment.createdAt, useServerNow(5000));
  const account = describeAccount(payment);

  return (
    <Stack gap="lg">
      <ResultHeading
        mark={<PendingMark illustration="phonePrompt" />}
        title={t('title')}
        message={t('canLeave')}
      />
      <Card padding="lg">
        <Timeline
          steps={[
            {
              state: 'complete',
              title: t('sent', { amount: formatKwacha(payment.amountNgwee) }),
              description: t('account', account),
              time: formatTime(payment.createdAt),
            },
            {
              state: 'current',
              icon: KeyRound,
              title: t('enterPin', account),
              description: t('enterPinDetail'),
            },
            { state: 'upcoming', title: t('confirmed') },
          ]}
        />
      </Card>
      <Row gap="sm" justify="center">
        <Spinner label={t('waiting', account)} />
        <Text aria-hidden variant="label" color="textSecondary">
          {t('waiting', account)}
        </Text>
      </Row>
      {ageSeconds >= HELP_DELAY_SECONDS && (
        <Banner title={t('slowTitle')} message={t('slowMessage')} />
      )}
    </Stack>
  );
}
