import { type KeyboardTypeOptions, Platform } from 'react-native';

import { type NumberRules, parseNumberText, validateNumberText } from './numberText';
import { ValidatedTextField, type ValidatedTextFieldProps } from './ValidatedTextField';

// The number pads of iOS have no minus sign and no return key.
const NUMBER_KEYBOARD_TYPE: KeyboardTypeOptions =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface NumberFieldProps
  extends NumberRules, Omit<ValidatedTextFieldProps, 'value' | 'validateText' | 'onChange'> {
  value: number;
  onChange: (value: number, mergeKey: string) => void;
}

export function NumberField({
  value,
  minimum,
  maximum,
  isInteger,
  onChange,
  ...fieldProps
}: NumberFieldProps) {
  return (
    <ValidatedTextField
      isCode
      selectTextOnFocus
      keyboardType={NUMBER_KEYBOARD_TYPE}
      returnKeyType="done"
      {...fieldProps}
      value={String(value)}
      validateText={(text) => validateNumberText(text, { minimum, maximum, isInteger })}
      onChange={(text, mergeKey) => onChange(parseNumberText(text) ?? value, mergeKey)}
    />
  );
}
