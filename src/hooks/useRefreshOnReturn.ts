import { useEffect, useEffectEvent } from 'react';

import { useAppNavigation } from '@/navigation';

/** Calls `refresh` when the screen regains focus after at least `minAbsenceMs` without it. */
export function useRefreshOnReturn(refresh: () => unknown, minAbsenceMs = 0): void {
  const navigation = useAppNavigation();
  const handleReturn = useEffectEvent(refresh);

  useEffect(() => {
    let blurredAt = Infinity;
    const removeBlurListener = navigation.addListener('blur', () => {
      blurredAt = Date.now();
    });
    const removeFocusListener = navigation.addListener('focus', () => {
      if (Date.now() - blurredAt >= minAbsenceMs) {
        handleReturn();
      }
    });
    return () => {
      removeBlurListener();
      removeFocusListener();
    };
  }, [minAbsenceMs, navigation]);
}
