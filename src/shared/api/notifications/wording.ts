import type { Message, Notification } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { formatKwacha } from '@/shared/utils/money';

import { isKnownType } from './categories';

export interface NotificationText {
  title: string;
  body: string;
}

export function getNotificationText({ type, role, payload }: Notification): NotificationText {
  const key = isKnownType(type) ? type : 'unknown';
  // A key with a role's suffix, such as `body_vendor`, takes precedence for that role.
  const options: Record<string, unknown> = {
    context: role,
    count: payload.messageCount,
    reference: payload.orderReference,
    amount: formatKwacha(payload.amountNgwee ?? 0),
  };
  return {
    title: i18n.t(`notifications:types.${key}.title`, options),
    body: i18n.t(`notifications:types.${key}.body`, options),
  };
}

export function getMessageText(message: Message, reference: string | undefined): NotificationText {
  return {
    title: i18n.t('notifications:messageTitle', { name: message.senderName, reference }),
    body: message.text ?? i18n.t('notifications:photoBody'),
  };
}
