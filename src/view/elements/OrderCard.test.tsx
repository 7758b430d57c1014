import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { buildOrder } from '@/shared/api/orders.fixtures';
import { renderElement } from '@testing';

import { OrderCard } from './OrderCard';

const FAILED_ORDER = buildOrder({
  status: 'failed',
  closedAt: '2026-03-04T09:00:00Z',
  earningNgwee: 3600,
});

test.each([
  [false, 'line-through'],
  [true, undefined],
])(
  'with isSettledAsDelivered=%s, the decoration of a failed order’s earning is %s',
  async (isSettledAsDelivered, expected) => {
    await renderElement(
      <OrderCard
        order={{ ...FAILED_ORDER, isSettledAsDelivered }}
        amount="earning"
        onPress={jest.fn()}
      />,
    );

    expect(StyleSheet.flatten(screen.getByText('K36').props.style).textDecorationLine).toBe(
      expected,
    );
  },
);
