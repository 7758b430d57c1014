import { screen } from '@testing-library/react-native';
import { createFakeServices, pressButton, renderScreen, setAppState } from '@testing';

import { BatteryHelpScreen } from './BatteryHelpScreen';

test.each([
  ['tecno', 'Tecno', 'Change Battery Lab'],
  ['itel', 'Itel', 'Allow auto-start'],
  ['samsung', 'Samsung', 'Never let Tumako sleep'],
  ['nokia', 'Other', 'Allow background data'],
])('opens on the steps for a %s phone', async (brand, expectedLabel, expectedStep) => {
  const services = createFakeServices();
  services.powerManager.brand = brand;

  await renderScreen(BatteryHelpScreen, { services });

  expect(screen.getByRole('radio', { name: expectedLabel })).toBeChecked();
  expect(screen.getByText(expectedStep)).toBeOnTheScreen();
});

test('marks the first step done on return from the battery settings', async () => {
  const { services } = await renderScreen(BatteryHelpScreen);

  await pressButton('Battery settings');
  await setAppState('background');
  services.powerManager.isOptimized = false;
  await setAppState('active');

  expect(services.appLauncher.history).toEqual(['settings:battery']);
  expect(await screen.findByText('Done')).toBeOnTheScreen();
});
