import type { VariableValue } from '@spritefold/core';

import { NumberField, type TextFieldProps, ValidatedTextField } from '../shared';

interface VariableValueFieldProps extends Pick<
  TextFieldProps,
  'label' | 'isLabelHidden' | 'style'
> {
  value: VariableValue;
  onChange: (value: VariableValue, mergeKey: string) => void;
}

/** A number field or a text field, whichever fits the variable's current value. */
export function VariableValueField({ value, ...fieldProps }: VariableValueFieldProps) {
  return typeof value === 'number' ? (
    <NumberField value={value} {...fieldProps} />
  ) : (
    <ValidatedTextField value={value} {...fieldProps} />
  );
}
