import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { translateError } from '@/shared/i18n';

import type { ApiError } from './apiError';

/**
 * Shows `error` beside each form field that it names, and returns whether it named any.
 * `formFieldByApiField` lists the fields whose name in the form differs from the API's.
 */
export function applyFieldErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: ApiError | undefined,
  formFieldByApiField: Record<string, FieldPath<Values>> = {},
): boolean {
  const fieldNames = Object.keys(error?.fields ?? {})
    .map(apiField => formFieldByApiField[apiField] ?? (apiField as FieldPath<Values>))
    .filter(name => form.getValues(name) !== undefined);

  fieldNames.forEach((name, index) => {
    const fieldError = { type: 'server', message: translateError(error) };
    form.setError(name, fieldError, { shouldFocus: index === 0 });
  });
  return fieldNames.length > 0;
}
