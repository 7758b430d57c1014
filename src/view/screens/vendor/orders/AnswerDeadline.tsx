import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Note, type ColorName } from '@/design-system';
import { useServerNow } from '@/hooks/useServerNow';
import { formatDuration, getSecondsUntil } from '@/shared/utils';

const URGENT_SECONDS = 10 * 60;
const UPDATE_INTERVAL_MS = 5000;

interface AnswerDeadlineProps {
  deadlineAt: string;
  /** Replaces the colour of urgency, for use on a `Hero`. */
  color?: ColorName;
}

export function AnswerDeadline({ deadlineAt, color }: AnswerDeadlineProps): ReactNode {
  const { t } = useTranslation('vendor');
  const remainingSeconds = getSecondsUntil(deadlineAt, useServerNow(UPDATE_INTERVAL_MS));
  const text =
    remainingSeconds > 0
      ? t('orders.answerWithin', { duration: formatDuration(remainingSeconds) })
      : t('orders.answerOverdue');

  return (
    <Note
      icon={Clock}
      bold
      text={text}
      color={color ?? (remainingSeconds <= URGENT_SECONDS ? 'danger' : 'warning')}
    />
  );
}
