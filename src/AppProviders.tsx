import '@/shared/i18n';

import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { AppConfigContext, type AppConfig } from '@/config';
import { OverlayProvider, ThemeProvider } from '@/design-system';
import { useThemePreference } from '@/hooks/useThemePreference';
import { DeviceServicesProvider, type DeviceServices } from '@/services';
import { useAppSelector } from '@/shared/redux';
import { getAppStore } from '@/shared/redux/store';

interface AppProvidersProps {
  services: DeviceServices;
  config: AppConfig;
  children: ReactNode;
}

/** Renders nothing until the stored state is read, so that the first frame is the right screen. */
function ThemedProviders({ children }: { children: ReactNode }): ReactNode {
  const isRestored = useAppSelector(state => state.session.isRestored);
  const [themePreference] = useThemePreference();

  return isRestored ? (
    <ThemeProvider preference={themePreference}>
      <OverlayProvider>{children}</OverlayProvider>
    </ThemeProvider>
  ) : null;
}

export function AppProviders({ services, config, children }: AppProvidersProps): ReactNode {
  return (
    <AppConfigContext value={config}>
      <DeviceServicesProvider services={services}>
        <StoreProvider store={getAppStore(services, config)}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>
                <ThemedProviders>{children}</ThemedProviders>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </StoreProvider>
      </DeviceServicesProvider>
    </AppConfigContext>
  );
}
