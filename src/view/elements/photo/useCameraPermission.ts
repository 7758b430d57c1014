import { useEffect, useState } from 'react';

import { usePermission } from '@/hooks/usePermission';
import { useDeviceServices } from '@/services';

/** Requests the camera permission on mount. `permission` is null until that has been answered. */
export function useCameraPermission(): ReturnType<typeof usePermission> {
  const { permission, requestPermission } = usePermission(useDeviceServices().camera);
  const [isAnswered, setIsAnswered] = useState(false);

  useEffect(() => {
    requestPermission().then(() => setIsAnswered(true));
  }, [requestPermission]);

  return { permission: isAnswered ? permission : null, requestPermission };
}
