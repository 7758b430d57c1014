import { screen, waitFor } from '@testing-library/react-native';
import { fakeApi, fillField, pressButton } from '@testing';

import { MARKED_ORDER, renderJobScreen } from '@/view/elements/job/job.fixtures';

import { CapRaiseScreen } from './CapRaiseScreen';

const CAP_RAISES_ROUTE = 'POST /orders/:id/cap-raises';

test('the required cap is prefilled and sent with the note', async () => {
  fakeApi.stub(CAP_RAISES_ROUTE, MARKED_ORDER);
  await renderJobScreen(CapRaiseScreen, MARKED_ORDER, { params: { requiredCapNgwee: 43_250 } });
  expect(await screen.findByText('K32.50')).toBeOnTheScreen();

  await fillField('Why is it needed? (optional)', 'Eggs have gone up');
  await pressButton('Send request');

  await waitFor(() =>
    expect(fakeApi.getRequestBodies(CAP_RAISES_ROUTE)).toEqual([
      { newCapNgwee: 43_250, note: 'Eggs have gone up' },
    ]),
  );
});

test.each([
  ['400', 'Enter more than the current cap of K400.'],
  ['3000.01', 'The maximum is K3,000.'],
])('a new cap of %s is refused', async (text, expectedMessage) => {
  fakeApi.stub('GET /config', { budgetCapMaxNgwee: 300_000 });
  await renderJobScreen(CapRaiseScreen, MARKED_ORDER);

  await fillField('New budget cap', text);
  await pressButton('Send request');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
