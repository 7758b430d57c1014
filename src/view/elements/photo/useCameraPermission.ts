import { useCallback, useEffect, useState } from 'react';

import { useIsForeground } from '@/hooks/useIsForeground';
import { useDeviceServices, type PermissionStatus } from '@/services';

interface CameraPermission {
  /** Null until the first request has been answered. */
  permission: PermissionStatus | null;
  requestPermission: () => Promise<void>;
}

/** Requests the camera permission on mount, and detects a grant made in the system settings. */
export function useCameraPermission(): CameraPermission {
  const { camera } = useDeviceServices();
  const isForeground = useIsForeground();
  const [permission, setPermission] = useState<PermissionStatus | null>(null);
  const isRefused = permission === 'denied' || permission === 'blocked';

  const requestPermission = useCallback(
    () => camera.requestPermission().then(setPermission),
    [camera],
  );

  useEffect(() => {
    requestPermission();
  }, [requestPermission]);

  useEffect(() => {
    if (isForeground && isRefused) {
      // Android reads a blocked permission as denied, so only a grant replaces the known status.
      camera.getPermission().then(status => status === 'granted' && setPermission(status));
    }
  }, [camera, isForeground, isRefused]);

  return { permission, requestPermission };
}
