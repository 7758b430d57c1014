import { NavigationContainer, type NavigationAction } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { renderAsync, renderHookAsync } from '@testing-library/react-native';
import type { ComponentType, JSXElementConstructor, ReactElement, ReactNode } from 'react';

import { AppProviders } from '@/AppProviders';

import { startTestStore, TEST_CONFIG, type TestApp, type TestAppOptions } from './testStore';

interface ScreenOptions extends TestAppOptions {
  params?: object;
  /** Puts an empty screen below, so that hardware back has a route to return to. */
  hasPreviousScreen?: boolean;
}

interface RenderedScreen extends TestApp {
  /** Each attempt to leave the screen, such as `{type: 'NAVIGATE', payload: {name, params}}`. */
  navigationActions: NavigationAction[];
}

const Stack = createStackNavigator();

function createWrapper({ services }: TestApp): ComponentType<{ children: ReactNode }> {
  return ({ children }) => (
    <AppProviders services={services} config={TEST_CONFIG}>
      {children}
    </AppProviders>
  );
}

/** Renders `element` inside the app's providers, without a navigator. */
export async function renderElement(
  element: ReactElement,
  options?: TestAppOptions,
): Promise<TestApp> {
  const app = await startTestStore(options);
  await renderAsync(element, { wrapper: createWrapper(app) });
  return app;
}

/** Renders `Screen` as the top route of a stack. */
export async function renderScreen(
  Screen: JSXElementConstructor<never>,
  { params, hasPreviousScreen = false, ...options }: ScreenOptions = {},
): Promise<RenderedScreen> {
  const navigationActions: NavigationAction[] = [];
  const routeNames = hasPreviousScreen ? ['Previous', 'Subject'] : ['Subject'];
  const app = await renderElement(
    <NavigationContainer
      initialState={{ routes: routeNames.map(name => ({ name })) }}
      onUnhandledAction={action => navigationActions.push(action)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
        <Stack.Screen name="Subject" component={Screen as ComponentType} initialParams={params} />
        <Stack.Screen name="Previous">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
    options,
  );
  return { ...app, navigationActions };
}

export async function renderAppHook<Result>(
  useHook: () => Result,
  options?: TestAppOptions,
): Promise<TestApp & { result: { current: Result }; unmount: () => Promise<void> }> {
  const app = await startTestStore(options);
  const { result, unmountAsync } = await renderHookAsync(useHook, { wrapper: createWrapper(app) });
  return { ...app, result, unmount: unmountAsync };
}
