import {
  arrangeCatalogueOrder,
  createAccount,
  createVendor,
  expect,
  getVisibleText,
  test,
} from '../support';
import { fillReview, openReviewEditor } from '../support/buyingSteps';

test('a review of a delivered order is saved, and a second one is refused', async ({
  openApp,
  server,
}) => {
  const [customer, vendor] = await Promise.all([createAccount(server), createVendor(server)]);
  const { reference } = await arrangeCatalogueOrder('delivered', { customer, vendor });
  // One phone stops offering the form after a review, so the second comes from another phone.
  const firstPage = await openApp(customer);
  const secondPage = await openApp(customer);
  await openReviewEditor(secondPage, reference);
  await fillReview(secondPage, 1, 'I changed my mind.');

  await openReviewEditor(firstPage, reference);
  await fillReview(firstPage, 5, 'Sweet and fresh.');
  await firstPage.getByRole('button', { name: 'Send review' }).click();
  await expect(firstPage.getByRole('heading', { name: 'Your review' })).toBeVisible();
  await expect(firstPage.getByText('Waiting to be sent')).toBeHidden();
  await expect(firstPage.getByRole('button', { name: /^Rate / })).toBeHidden();

  await secondPage.getByRole('button', { name: 'Send review' }).click();
  await expect(getVisibleText(secondPage, 'You have already reviewed this order.')).toBeVisible();
  const { items } = await vendor.api.call('listReviews', { userId: vendor.user.id });
  expect(items).toMatchObject([{ stars: 5, text: 'Sweet and fresh.' }]);
});
