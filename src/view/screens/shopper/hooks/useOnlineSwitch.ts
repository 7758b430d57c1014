import { showToast, usePendingAction } from '@/design-system';
import { useLocationConsent } from '@/hooks/useLocationSharing';
import { useOnlineAction } from '@/hooks/useOnlineAction';
import { useDeviceServices } from '@/services';
import { api } from '@/shared/api';
import {
  discardQueuedOptOuts,
  goOfflineAction,
  selectOnlineRole,
  type WorkRole,
} from '@/shared/api/presence';
import { translateError } from '@/shared/i18n';
import { requestPosition } from '@/shared/location/locationAccess';
import { useAppDispatch, useAppSelector } from '@/shared/redux';

export interface OnlineSwitch {
  isOnline: boolean;
  isConnecting: boolean;
  /** Obtains consent, then the permissions, then a position, and only then goes online. */
  goOnline: () => void;
  /** Takes effect on the phone at once, with or without a connection. */
  goOffline: () => void;
}

export function useOnlineSwitch(role: WorkRole): OnlineSwitch {
  const dispatch = useAppDispatch();
  const { notifier } = useDeviceServices();
  const isOnline = useAppSelector(selectOnlineRole) === role;
  const ensureConsent = useLocationConsent();
  const { run } = useOnlineAction(api.endpoints.goOnline);

  const [goOnline, isConnecting] = usePendingAction(async () => {
    const position = (await ensureConsent()) && (await dispatch(requestPosition()));
    if (!position) {
      return;
    }
    await notifier.requestPermission();
    dispatch(discardQueuedOptOuts());
    const { error } = await run({ body: { role, lat: position.lat, lng: position.lng } });
    if (error) {
      showToast(translateError(error), 'danger');
    }
  });

  return {
    isOnline,
    isConnecting,
    goOnline,
    goOffline: () => dispatch(goOfflineAction.enqueue(null)),
  };
}
