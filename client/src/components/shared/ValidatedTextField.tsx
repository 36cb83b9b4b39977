import { generateId } from '@spritefold/core';
import { useState } from 'react';

import { TextField, type TextFieldProps } from './TextField';

export interface ValidatedTextFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur'
> {
  value: string;
  /** Returns the message to show, or undefined when `text` is valid. */
  validateText?: (text: string) => string | undefined;
  /** Receives only valid text. `mergeKey` is constant for a run of typing. */
  onChange: (text: string, mergeKey: string) => void;
}

interface Draft {
  text: string;
  mergeKey: string;
  /** `value` before the first keystroke. */
  initialValue: string;
  /** True from a call of `onChange` until the `value` that it causes arrives. */
  isValuePending: boolean;
}

/**
 * Edits a stored value on each keystroke. Invalid text stays in the field, beside its error, and
 * restores the initial value, so that a refused "9000" does not store its prefix "900".
 */
export function ValidatedTextField({
  value,
  validateText,
  onChange,
  ...fieldProps
}: ValidatedTextFieldProps) {
  const [draft, setDraft] = useState<Draft>();
  const error = draft && validateText?.(draft.text);

  // A value that another control sets, such as a preset or Undo, replaces the draft.
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setDraft(draft?.isValuePending ? { ...draft, isValuePending: false } : undefined);
  }

  function handleChangeText(text: string): void {
    const mergeKey = draft?.mergeKey ?? generateId();
    const initialValue = draft?.initialValue ?? value;
    const nextValue = validateText?.(text) === undefined ? text : initialValue;
    const hasChanged = nextValue !== value;
    setDraft({ text, mergeKey, initialValue, isValuePending: hasChanged });
    if (hasChanged) onChange(nextValue, mergeKey);
  }

  function handleBlur(): void {
    setDraft(draft && error !== undefined ? { ...draft, isValuePending: false } : undefined);
  }

  return (
    <TextField
      {...fieldProps}
      value={draft?.text ?? value}
      error={error ?? fieldProps.error}
      onChangeText={handleChangeText}
      onBlur={handleBlur}
    />
  );
}
