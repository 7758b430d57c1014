import { screen } from '@testing-library/react-native';

import { buildUser, fakeApi, pressButton, renderScreen } from '@testing';

import { HelpScreen } from './HelpScreen';

beforeEach(() => {
  fakeApi.stub('GET /config', { supportPhone: '+260970000100', supportEmail: 'help@example.com' });
});

test('dials the support number of the server', async () => {
  const { services } = await renderScreen(HelpScreen);
  const openDialer = jest.spyOn(services.appLauncher, 'openDialer');

  await pressButton(/Call support/);

  expect(openDialer).toHaveBeenCalledWith('+260970000100');
});

test.each([
  ['customer', 'Orders'],
  ['shopper', 'Jobs'],
  ['vendor', 'Selling'],
  ['promoter', 'Promoting'],
] as const)('a %s starts on the topic %s', async (lastRole, expected) => {
  await renderScreen(HelpScreen, { user: buildUser({ lastRole }) });

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(expected);
});

test('a question expands to its answer', async () => {
  await renderScreen(HelpScreen);

  await pressButton('Can I cancel an order?');

  expect(screen.getByText(/until the shopper starts shopping/)).toBeOnTheScreen();
});
