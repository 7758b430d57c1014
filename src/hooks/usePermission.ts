import { useCallback, useEffect, useState } from 'react';

import type { PermissionGate, PermissionStatus } from '@/services';

import { useIsForeground } from './useIsForeground';

interface PermissionState {
  /** Null until the status has been read. */
  permission: PermissionStatus | null;
  requestPermission: () => Promise<void>;
}

/** Reads a permission without prompting, and again on each return from the system settings. */
export function usePermission(gate: PermissionGate): PermissionState {
  const isForeground = useIsForeground();
  const [permission, setPermission] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    if (isForeground) {
      gate.getPermission().then(setPermission);
    }
  }, [gate, isForeground]);

  const requestPermission = useCallback(() => gate.requestPermission().then(setPermission), [gate]);

  return { permission, requestPermission };
}
