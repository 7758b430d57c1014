import { renderAsync } from '@testing-library/react-native';

import { App } from '@/App';

import { startTestStore, TEST_CONFIG, type TestApp, type TestAppOptions } from './testStore';

/** Renders the whole app. It loads every screen, so `@testing` does not re-export it. */
export async function renderApp(options?: TestAppOptions): Promise<TestApp> {
  const app = await startTestStore(options);
  await renderAsync(<App services={app.services} config={TEST_CONFIG} />);
  return app;
}
