import { createFormControl } from 'react-hook-form';

import { translateError } from '@/shared/i18n';

import { applyFieldErrors } from './fieldErrors';

const ERROR = {
  status: 422,
  code: 'validation_error',
  message: '',
  fields: { amountNgwee: ['Too large.'] },
};

test('shows the error beside the form field of the named API field', () => {
  const form = createFormControl({ defaultValues: { amount: '9000', note: '' } });

  expect(applyFieldErrors(form, ERROR, { amountNgwee: 'amount' })).toBe(true);
  expect(form.getFieldState('amount').error?.message).toBe(translateError(ERROR));
  expect(form.getFieldState('note').error).toBeUndefined();
});

test('returns false if the form has none of the named fields', () => {
  const form = createFormControl({ defaultValues: { note: '' } });

  expect(applyFieldErrors(form, ERROR)).toBe(false);
});
