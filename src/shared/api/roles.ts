import { api } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { defineOutboxAction, selectOutboxEntries } from '@/shared/outbox';
import type { Role } from '@/shared/redux/sessionSlice';
import type { RootState } from '@/shared/redux/types';

/** Sets the account's last role, adding the role if the account lacks it. */
export const switchRoleAction = defineOutboxAction({
  type: 'switchRole',
  endpoint: api.endpoints.updateMe,
  getQueueKey: () => 'role',
  buildArgument: (role: Role) => ({ body: { lastRole: role } }),
  describe: role => i18n.t('switchToRole', { role: i18n.t(`roles.${role}`) }),
});

/** Returns the role of the newest queued switch, or else the role that the server last stored. */
export function selectCurrentRole(state: RootState): Role | null {
  const queuedSwitch = selectOutboxEntries(state)
    .filter(switchRoleAction.isOwnEntry)
    .filter(entry => entry.status !== 'refused')
    .at(-1);
  return queuedSwitch?.payload ?? state.session.user?.lastRole ?? null;
}
