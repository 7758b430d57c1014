import type { Order } from '@/shared/api';
import type { OrderStatus } from '@/shared/api/orders';
import { buildOrder } from '@/shared/api/orders.fixtures';

import { buildTimelineSteps } from './timelineSteps';

/** The events are one minute apart, from 10:00 in Lusaka. */
function listReachedSteps(statuses: OrderStatus[], overrides: Partial<Order> = {}) {
  const events = statuses.map((status, index) => ({
    status,
    action: 'confirm_payment' as const,
    createdAt: `2026-03-04T08:0${index}:00Z`,
  }));
  return buildTimelineSteps(buildOrder({ events, status: statuses.at(-1), ...overrides }))
    .filter(step => step.state !== 'upcoming')
    .map(({ time, title, state }) => `${time} ${title}: ${state}`);
}

test('a released request returns to its first step', () => {
  expect(listReachedSteps(['posted', 'accepted', 'posted'])).toEqual([
    '10:02 Request posted: current',
  ]);
});

test('an event without a new status keeps the time of its step', () => {
  expect(listReachedSteps(['posted', 'accepted', 'shopping', 'shopping']).at(-1)).toBe(
    '10:02 Shopping: current',
  );
});

test('a picked-up catalogue order is on the way', () => {
  const steps = listReachedSteps(['placed', 'accepted', 'preparing', 'ready', 'picked_up'], {
    type: 'catalogue',
  });

  expect(steps.at(-1)).toBe('10:04 On the way: current');
});

test('a cancelled order ends after the steps that it reached', () => {
  expect(listReachedSteps(['posted', 'cancelled'], { closedAt: '2026-03-04T08:01:00Z' })).toEqual([
    '10:00 Request posted: complete',
    '10:01 Cancelled: failed',
  ]);
});
