import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/design-system';
import { validateAmount, validatePhone, type AmountRange } from '@/shared/utils';

import { AmountField, type AmountFieldProps } from './AmountField';
import { PhoneField, type PhoneFieldProps } from './PhoneField';

/** Returns the message to show, or undefined if `text` is valid. */
type TextValidator = (text: string) => string | undefined;

type BoundProps = Pick<PhoneFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'>;

type FormFieldProps<Values extends FieldValues, Props> = Omit<Props, keyof BoundProps> & {
  control: Control<Values>;
  /** The form holds the text as typed under this name. */
  name: FieldPath<Values>;
  validate?: TextValidator;
};

function useBoundProps<Values extends FieldValues>(
  { control, name }: UseControllerProps<Values>,
  validate: TextValidator,
): BoundProps {
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  const { value, onChange, onBlur, ref } = field;
  return { value, onChangeText: onChange, onBlur, ref, error: fieldState.error?.message };
}

interface TextRules {
  /** Makes the field required. Text of only whitespace counts as missing. */
  requiredMessage?: string;
}

/** A `TextField` bound to a react-hook-form `control`. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  validate,
  requiredMessage,
  ...fieldProps
}: FormFieldProps<Values, TextFieldProps & TextRules>): ReactNode {
  const boundProps = useBoundProps({ control, name }, text =>
    requiredMessage && text.trim() === '' ? requiredMessage : validate?.(text),
  );

  return <TextField {...fieldProps} {...boundProps} />;
}

/** A bound `PhoneField` that requires a valid number, then runs `validate`. */
export function FormPhoneField<Values extends FieldValues>({
  control,
  name,
  validate,
  ...fieldProps
}: FormFieldProps<Values, PhoneFieldProps>): ReactNode {
  const boundProps = useBoundProps(
    { control, name },
    text => validatePhone(text) ?? validate?.(text),
  );

  return <PhoneField {...fieldProps} {...boundProps} />;
}

interface AmountRules extends AmountRange {
  /** Accepts empty text. */
  optional?: boolean;
}

/** A bound `AmountField` that requires an amount within its range, then runs `validate`. */
export function FormAmountField<Values extends FieldValues>({
  control,
  name,
  validate,
  minNgwee,
  maxNgwee,
  optional = false,
  ...fieldProps
}: FormFieldProps<Values, AmountFieldProps & AmountRules>): ReactNode {
  const boundProps = useBoundProps({ control, name }, text =>
    optional && text.trim() === ''
      ? undefined
      : (validateAmount(text, { minNgwee, maxNgwee }) ?? validate?.(text)),
  );

  return <AmountField {...fieldProps} {...boundProps} />;
}
