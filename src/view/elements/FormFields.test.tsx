import { fireEventAsync, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { Button } from '@/design-system';
import { renderElement } from '@testing';

import { FormAmountField } from './FormFields';

function AmountForm({ onSubmit }: { onSubmit: () => void }) {
  const { control, handleSubmit } = useForm({ defaultValues: { amount: '' } });

  return (
    <>
      <FormAmountField
        control={control}
        name="amount"
        label="Amount"
        minNgwee={2000}
        maxNgwee={300000}
      />
      <Button label="Submit" onPress={handleSubmit(onSubmit)} />
    </>
  );
}

async function submitAmount(text: string) {
  const onSubmit = jest.fn();
  await renderElement(<AmountForm onSubmit={onSubmit} />);
  await fireEventAsync.changeText(screen.getByLabelText('Amount'), text);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Submit' }));
  return onSubmit;
}

test.each(['20', 'K3,000'])('FormAmountField accepts the boundary %j', async text => {
  expect(await submitAmount(text)).toHaveBeenCalledTimes(1);
});

test.each([
  ['', 'Enter an amount.'],
  ['19.99', 'The minimum is K20.'],
  ['3000.01', 'The maximum is K3,000.'],
])('FormAmountField refuses %j and keeps it', async (text, expected) => {
  expect(await submitAmount(text)).not.toHaveBeenCalled();
  expect(screen.getByRole('alert')).toHaveTextContent(expected);
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue(text);
});
