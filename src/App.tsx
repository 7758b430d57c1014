import type { ReactNode } from 'react';

import type { AppConfig } from '@/config';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { DeviceServices } from '@/services';
import { CrashFallbackScreen } from '@/view/screens/account/CrashFallbackScreen';
import { ReferralLinkReceiver } from '@/view/screens/promoter/links/ReferralLinkReceiver';

import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './ErrorBoundary';

interface AppProps {
  /** Create it once: each object gets its own store. */
  services: DeviceServices;
  config: AppConfig;
}

export function App({ services, config }: AppProps): ReactNode {
  return (
    <AppProviders services={services} config={config}>
      <ErrorBoundary crashReporter={services.crashReporter} Fallback={CrashFallbackScreen}>
        <RootNavigator />
      </ErrorBoundary>
      <ReferralLinkReceiver />
    </AppProviders>
  );
}
