import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { buildOrder } from '@/shared/api/orders.fixtures';
import { ProblemReportRow } from '@/view/elements';
import {
  createErrorResponse,
  fakeApi,
  fakeSocket,
  pressButton,
  renderScreen,
  setConnected,
} from '@testing';

import { buildDispute } from './account.fixtures';
import { ProblemReportScreen } from './ProblemReportScreen';

const order = buildOrder();
const options = { params: { orderId: order.id } };
const OPEN_STATE = { disputes: [buildDispute()], refusal: 'dispute_already_open' };

async function fillReport(): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('radio', { name: 'Missing items' }));
  await fireEventAsync.changeText(screen.getByLabelText('Tell us what happened'), 'No kapenta');
}

beforeEach(() => {
  fakeApi.stub('GET /orders/:id', order);
  fakeApi.stub('GET /orders/:id/disputes', { disputes: [], refusal: null });
});

test('requires a reason and a description', async () => {
  await renderScreen(ProblemReportScreen, options);

  await pressButton('Send report');

  expect(screen.getByText('Choose what went wrong.')).toBeOnTheScreen();
  expect(screen.getByText(/Write a few words/)).toBeOnTheScreen();
});

test('sends the report and then shows its status', async () => {
  fakeApi.stub('POST /orders/:id/disputes', () => {
    fakeApi.stub('GET /orders/:id/disputes', OPEN_STATE);
    return OPEN_STATE;
  });
  await renderScreen(ProblemReportScreen, options);
  await fillReport();

  await pressButton('Send report');

  expect(await screen.findByText('We are looking into it')).toBeOnTheScreen();
  expect(fakeApi.getRequests('POST /orders/:id/disputes')).toMatchObject([
    { body: { reason: 'missing_items', description: 'No kapenta' } },
  ]);
});

test.each([
  ['customer', /goes to your wallet/],
  ['shopper', /goes to the customer’s wallet/],
] as const)('tells a reporting %s where a refund goes', async (reporterRole, expectedText) => {
  const disputes = [buildDispute({ reporterRole, isOwn: true })];
  fakeApi.stub('GET /orders/:id/disputes', { ...OPEN_STATE, disputes });
  await renderScreen(ProblemReportScreen, options);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('queues the report while offline', async () => {
  const { services } = await renderScreen(ProblemReportScreen, options);
  await fillReport();
  await setConnected(services, false);

  await pressButton('Send report');

  expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
});

test('shows a refused report with its text and the reason', async () => {
  fakeApi.stub('POST /orders/:id/disputes', createErrorResponse(409, 'dispute_period_ended'));
  await renderScreen(ProblemReportScreen, options);
  await fillReport();

  await pressButton('Send report');

  expect(await screen.findByText(/until 24 hours after/)).toBeOnTheScreen();
  expect(screen.getByText('No kapenta')).toBeOnTheScreen();
});

test('offers support once the reporting period has ended', async () => {
  fakeApi.stub('GET /orders/:id/disputes', { disputes: [], refusal: 'dispute_period_ended' });
  await renderScreen(ProblemReportScreen, options);

  expect(await screen.findByRole('button', { name: 'Contact support' })).toBeOnTheScreen();
});

test('the order row shows a deduction as soon as it is decided', async () => {
  fakeApi.stub('GET /orders/:id/disputes', OPEN_STATE);
  await renderScreen(() => <ProblemReportRow order={order} />);
  await screen.findByText('We are looking into it');
  const dispute = buildDispute({ status: 'refunded', refundNgwee: 5000, deductionNgwee: 3600 });
  fakeApi.stub('GET /orders/:id/disputes', { disputes: [dispute], refusal: null });

  await act(async () => fakeSocket.emitToApp('dispute:updated', { orderId: order.id }));

  expect(await screen.findByText(/K50 went back.*K36 of it/)).toBeOnTheScreen();
});
