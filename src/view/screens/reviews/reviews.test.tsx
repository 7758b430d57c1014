import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ReviewState } from '@/shared/api';
import { buildOrder, buildPublicUser } from '@/shared/api/orders.fixtures';
import { ReviewPrompt } from '@/view/elements';
import { fakeApi, renderScreen } from '@testing';

import { ReviewEditorScreen } from './ReviewEditorScreen';

const ORDER = buildOrder({ status: 'delivered' });
const REVIEW = {
  id: 'review-1',
  raterName: 'Chanda M.',
  stars: 4,
  text: 'Quick and careful',
  createdAt: '2027-01-08T10:00:00Z',
};

function stubReviewState(overrides: Partial<ReviewState> = {}) {
  const target = { user: buildPublicUser({ name: 'Mutale B.' }), role: 'shopper' };
  fakeApi.stub('GET /orders/:id/review', { target, review: null, refusal: null, ...overrides });
}

async function submitReview(text: string, stars?: number) {
  await renderScreen(ReviewEditorScreen, { params: { orderId: ORDER.id, stars } });
  fireEvent.changeText(await screen.findByLabelText('Tell others more (optional)'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send review' }));
}

function PromptScreen() {
  return <ReviewPrompt order={ORDER} />;
}

beforeEach(() => {
  fakeApi.stub('GET /orders/:id', ORDER);
  fakeApi.stub('POST /orders/:id/review', REVIEW);
  stubReviewState();
});

test('the editor sends the stars and the text', async () => {
  await submitReview('Quick and careful', 4);

  await waitFor(() =>
    expect(fakeApi.getRequests('POST /orders/:id/review')).toMatchObject([
      { body: { stars: 4, text: 'Quick and careful' } },
    ]),
  );
});

test('the editor requires a rating', async () => {
  await submitReview('Quick and careful');

  expect(await screen.findByText('Tap a star to give your rating.')).toBeOnTheScreen();
});

test('the editor names the limit of a text that is too long', async () => {
  await submitReview('x'.repeat(501), 5);

  expect(await screen.findByText('Use at most 500 characters. You have 501.')).toBeOnTheScreen();
});

test('a star on the prompt opens the editor with that rating', async () => {
  const { navigationActions } = await renderScreen(PromptScreen);

  fireEvent.press(await screen.findByRole('radio', { name: '4 stars' }));

  expect(navigationActions).toMatchObject([
    { payload: { name: 'ReviewEditor', params: { orderId: ORDER.id, stars: 4 } } },
  ]);
});

test('the prompt shows a saved review instead of the Rate button', async () => {
  stubReviewState({ review: REVIEW, refusal: 'review_exists' });
  await renderScreen(PromptScreen);

  expect(await screen.findByText('Quick and careful')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Rate Mutale' })).toBeNull();
});

test('the prompt says why an order from one’s own store cannot be rated', async () => {
  stubReviewState({ refusal: 'review_of_self' });
  await renderScreen(PromptScreen);

  expect(await screen.findByText(/from your own store/)).toBeOnTheScreen();
});
