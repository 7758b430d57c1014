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
  const { t } = useTranslation('wallet');
  const ageSeconds = -getSecondsUntil(payment.createdAt, useServerNow(5000));
  const account = describeAccount(payment);

  return (
    <Stack gap="lg">
      <ResultHeading
        mark={<PendingMark illustration="phonePrompt" />}
        title={t('payment.pending.title')}
        message={t('payment.pending.canLeave')}
      />
      <Card padding="lg">
        <Timeline
          steps={[
            {
              state: 'complete',
              title: t('payment.pending.sent', { amount: formatKwacha(payment.amountNgwee) }),
              description: t('payment.pending.account', account),
              time: formatTime(payment.createdAt),
            },
            {
              state: 'current',
              icon: KeyRound,
              title: t('payment.pending.enterPin', account),
              description: t('payment.pending.enterPinDetail'),
            },
            { state: 'upcoming', title: t('payment.pending.confirmed') },
          ]}
        />
      </Card>
      <Row gap="sm" justify="center">
        <Spinner label={t('payment.pending.waiting', account)} />
        <Text aria-hidden variant="label" color="textSecondary">
          {t('payment.pending.waiting', account)}
        </Text>
      </Row>
      {ageSeconds >= HELP_DELAY_SECONDS && (
        <Banner title={t('payment.pending.slowTitle')} message={t('payment.pending.slowMessage')} />
      )}
    </Stack>
  );
}
