import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme, type Theme } from '@/design-system';
import { useCurrentRole } from '@/hooks/useSession';
import { useAppSelector } from '@/shared/redux';
import type { User } from '@/shared/redux/sessionSlice';

import { navigationRef } from './navigationRef';
import { OfflineBannerLayout } from './OfflineBannerLayout';
import { PendingScreenOpener } from './openScreen';
import { headlessComponents, stackScreens } from './registry';
import { RoleTabNavigator } from './RoleTabNavigator';
import type { RootStackParamList, SessionPhase } from './types';

const Stack = createStackNavigator<RootStackParamList>();

function getSessionPhase(user: User | null): SessionPhase {
  if (!user) {
    return 'signedOut';
  }
  return user.name && user.lastRole ? 'signedIn' : 'onboarding';
}

function createNavigationTheme({ name, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: name === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.canvas },
  };
}

function renderScreens(phase: SessionPhase | 'any'): ReactNode {
  return stackScreens
    .filter(screen => (screen.phase ?? 'signedIn') === phase)
    .map(({ name, getComponent, options }) => (
      <Stack.Screen key={name} name={name} getComponent={getComponent} options={options} />
    ));
}

/** The root stack. A change of session phase or role resets it to that phase's first screen. */
export function RootNavigator(): ReactNode {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const phase = useAppSelector(state => getSessionPhase(state.session.user));
  const role = useCurrentRole();
  const animation = useReducedMotion() ? 'none' : undefined;
  const [isReady, setIsReady] = useState(false);

  return (
    <OfflineBannerLayout>
      <NavigationContainer
        ref={navigationRef}
        theme={navigationTheme}
        documentTitle={{ enabled: false }}
        onReady={() => setIsReady(true)}
      >
        <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: styles.card, animation }}>
          <Stack.Group navigationKey={`${phase}:${role}`}>
            {phase === 'signedIn' && role && (
              <Stack.Screen name="Tabs">{() => <RoleTabNavigator role={role} />}</Stack.Screen>
            )}
            {renderScreens(phase)}
            {renderScreens('any')}
          </Stack.Group>
        </Stack.Navigator>
        {phase === 'signedIn' && isReady && (
          <>
            <PendingScreenOpener />
            {headlessComponents.map((HeadlessComponent, index) => (
              <HeadlessComponent key={index} />
            ))}
          </>
        )}
      </NavigationContainer>
    </OfflineBannerLayout>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
