import { fireEventAsync, screen } from '@testing-library/react-native';
import { createErrorResponse, fakeApi, pressButton, renderScreen } from '@testing';

import type { ReferralLink } from '@/shared/api';
import { LINK } from '@/shared/api/referrals.fixtures';

import { ReferralCard } from './ReferralCard';

const READ_ROUTE = 'GET /stores/:id/referral';
const APPLY_ROUTE = 'PUT /stores/:id/referral';

function renderCard(link: ReferralLink | null) {
  fakeApi.stub(READ_ROUTE, { link });
  return renderScreen(() => <ReferralCard storeId="store-1" />);
}

async function submitCode(code: string) {
  await pressButton(/Have a promoter’s code/);
  await fireEventAsync.changeText(await screen.findByLabelText('Code'), code);
  await pressButton('Apply code');
}

test("says that the user's own link earns no commission", async () => {
  await renderCard({ ...LINK, isOwn: true });

  expect(await screen.findByText('You earn no commission on your own order.')).toBeOnTheScreen();
});

test('names the promoter once a typed code is applied', async () => {
  fakeApi.stub(APPLY_ROUTE, () => {
    fakeApi.stub(READ_ROUTE, { link: LINK });
    return { link: LINK };
  });
  await renderCard(null);

  await submitCode('k7m2qx9a');

  expect(await screen.findByText('Shared by Natasha Z.')).toBeOnTheScreen();
});

test('a refused code stays in the field beside its error', async () => {
  fakeApi.stub(APPLY_ROUTE, createErrorResponse(422, 'unknown_referral_code'));
  await renderCard(null);

  await submitCode('ZZZZ9999');

  expect(await screen.findByText(/We can’t find that code/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('ZZZZ9999')).toBeOnTheScreen();
});
