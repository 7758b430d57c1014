import { createContext, useContext } from 'react';

import type { AppConfig } from './buildConfig';

export const AppConfigContext = createContext<AppConfig | null>(null);

export function useAppConfig(): AppConfig {
  const config = useContext(AppConfigContext);
  if (config === null) {
    throw new Error('useAppConfig was called outside AppConfigContext');
  }
  return config;
}
