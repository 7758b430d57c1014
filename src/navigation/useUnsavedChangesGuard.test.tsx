import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import type { Order } from '@/shared/api';
import { buildOrder } from '@/shared/api/orders.fixtures';
import { SHOPPER } from '@/shared/api/presence.fixtures';
import type { User } from '@/shared/redux/sessionSlice';
import { MARKED_ORDER, PACKED_ORDER, SHOPPING_ORDER } from '@/view/elements/job/job.fixtures';
import { VENDOR_USER } from '@/view/screens/vendor/vendor.fixtures';
import { fakeApi, pressHardwareBack, renderScreen } from '@testing';

import { stackScreens } from './registry';
import { stubScreenQueries } from './registry.fixtures';
import type { StackRouteName } from './types';

interface FormCase {
  name: StackRouteName;
  /** Defaults to the id of `order`. */
  params?: object;
  order?: Order;
  user?: User;
}

const DELIVERED_ORDER = buildOrder({ status: 'delivered' });

const FORM_CASES: FormCase[] = [
  { name: 'AddressPicker' },
  { name: 'CapRaise', user: SHOPPER, order: SHOPPING_ORDER },
  { name: 'Handover', user: SHOPPER, order: PACKED_ORDER },
  { name: 'ProblemReport' },
  { name: 'ProductEditor', user: VENDOR_USER, params: { productId: 'product-1' } },
  { name: 'ProfileEditor' },
  { name: 'ReceiptUpload', user: SHOPPER, order: MARKED_ORDER },
  { name: 'ReviewEditor' },
  { name: 'StoreSetup', user: VENDOR_USER },
  {
    name: 'SubstituteEditor',
    user: SHOPPER,
    order: SHOPPING_ORDER,
    params: { orderId: 'order-1', itemId: 'item-1' },
  },
];

/** Resolves to the form's first text input. */
async function renderForm(formCase: FormCase) {
  const { name, user, order = DELIVERED_ORDER, params = { orderId: order.id } } = formCase;
  stubScreenQueries();
  fakeApi.stub('GET /orders/:id', order);
  const { getComponent } = stackScreens.find(route => route.name === name)!;
  await renderScreen(getComponent(), { params, user, hasPreviousScreen: true });
  return waitFor(() => screen.UNSAFE_getAllByType(TextInput)[0]!);
}

describe.each(FORM_CASES)('hardware back on $name', formCase => {
  test('leaves an unchanged form', async () => {
    await renderForm(formCase);

    await pressHardwareBack();

    expect(screen.UNSAFE_queryAllByType(TextInput)).toHaveLength(0);
  });

  test('asks before discarding typed text', async () => {
    await fireEventAsync.changeText(await renderForm(formCase), '12');

    await pressHardwareBack();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
