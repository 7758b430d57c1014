import { useEffect, useState } from 'react';

import { useIsForeground } from '@/hooks/useIsForeground';

/** Calls the stable function `readSetting` on mount and on each return to the foreground. */
export function useSystemSetting<Value>(readSetting: () => Promise<Value>): Value | undefined {
  const isForeground = useIsForeground();
  const [value, setValue] = useState<Value>();

  useEffect(() => {
    if (isForeground) {
      readSetting().then(setValue);
    }
  }, [isForeground, readSetting]);

  return value;
}
