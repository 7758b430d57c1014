import { act, waitFor } from '@testing-library/react-native';

import { fakeApi, killApp, renderAppHook } from '@testing';

import { useServerNow } from './useServerNow';

const HOUR_MS = 3_600_000;

const getOffsetHours = (serverNow: Date) =>
  Math.round((serverNow.getTime() - Date.now()) / HOUR_MS);

test("follows the server's clock, also after a restart with no network", async () => {
  fakeApi.clockOffsetMs = 3 * HOUR_MS;
  const app = await renderAppHook(useServerNow);
  await waitFor(() => expect(getOffsetHours(app.result.current)).toBe(3));
  act(() => app.services.connectivity.setConnected(false));

  const { result } = await renderAppHook(useServerNow, { services: await killApp(app) });

  expect(getOffsetHours(result.current)).toBe(3);
});
