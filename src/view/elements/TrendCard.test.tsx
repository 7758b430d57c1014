import { renderElement } from '@testing';
import { fireEvent, screen } from '@testing-library/react-native';

import { TrendCard } from './TrendCard';

const days = [1000, 0, 0, 9000, 0, 0, 1200].map((amountNgwee, index) => ({
  day: `2027-03-0${index + 1}`,
  amountNgwee,
  orderCount: Math.sign(amountNgwee),
}));

async function renderCard(previousAmountNgwee = 0) {
  const trend = { days, amountNgwee: 11_200, orderCount: 3, previousAmountNgwee };
  await renderElement(<TrendCard title="Revenue" trend={trend} onDayCountChange={jest.fn()} />);
  const chart = screen.getByRole('slider', { name: 'Revenue by day' });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 280 } } });
  return chart;
}

test.each([
  [10_000, '12% more than the week before'],
  [22_400, '50% less than the week before'],
  [11_210, 'About the same as the week before'],
  [200, 'K110 more than the week before'],
  [0, 'K112 more than the week before'],
])('against %i ngwee the change reads "%s"', async (previousAmountNgwee, expected) => {
  await renderCard(previousAmountNgwee);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a touch selects the day under it', async () => {
  const chart = await renderCard();

  fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 275 } });

  expect(chart).toHaveAccessibilityValue({ text: 'Sun 7 Mar · K12 from 1 order' });
});

test('a screen reader steps from the best day to the next one', async () => {
  const chart = await renderCard();

  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(chart).toHaveAccessibilityValue({ text: 'Fri 5 Mar · K0 from 0 orders' });
});
