import { useEffect } from 'react';

import { useAppNavigation } from '@/navigation';

import { useLatestCallback } from './useLatestCallback';

/** Calls `refresh` when the screen regains focus after at least `minAbsenceMs` without it. */
export function useRefreshOnReturn(refresh: () => unknown, minAbsenceMs = 0): void {
  const navigation = useAppNavigation();
  const handleReturn = useLatestCallback(refresh);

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
  }, [handleReturn, minAbsenceMs, navigation]);
}
