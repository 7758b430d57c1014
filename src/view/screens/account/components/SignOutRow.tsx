import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, requestConfirmation } from '@/design-system';
import { useOutboxCount } from '@/hooks/useOutbox';
import { useSignOut } from '@/hooks/useSession';

/** Signs out after a confirmation, which warns about actions still in the outbox. */
export function SignOutRow(): ReactNode {
  const { t } = useTranslation('account');
  const signOut = useSignOut();
  const queuedCount = useOutboxCount();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('signOut.title'),
      message:
        queuedCount > 0 ? t('signOut.queuedMessage', { count: queuedCount }) : t('signOut.message'),
      confirmLabel: t('signOut.action'),
      icon: LogOut,
      destructive: true,
    });
    if (isConfirmed) {
      await signOut();
    }
  }

  return (
    <ListRow
      icon={LogOut}
      tone="danger"
      title={t('signOut.action')}
      titleColor="danger"
      trailing={null}
      onPress={confirmSignOut}
    />
  );
}
