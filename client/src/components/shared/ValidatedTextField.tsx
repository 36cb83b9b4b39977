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
  /** Runs on each keystroke that leaves valid text. `mergeKey` is constant for a run of typing. */
  onChange: (text: string, mergeKey: string) => void;
}

interface Draft {
  text: string;
  mergeKey: string;
  /** `value` when the field lost focus. The draft is obsolete once `value` differs from it. */
  valueAtBlur?: string;
}

/** Edits a stored value in place. Invalid text stays in the field, beside its error. */
export function ValidatedTextField({
  value,
  validateText,
  onChange,
  ...fieldProps
}: ValidatedTextFieldProps) {
  const [draft, setDraft] = useState<Draft>();
  if (draft?.valueAtBlur !== undefined && draft.valueAtBlur !== value) setDraft(undefined);
  const error = draft && validateText?.(draft.text);

  function handleChangeText(text: string): void {
    const mergeKey = draft?.mergeKey ?? generateId();
    setDraft({ text, mergeKey });
    if (validateText?.(text) === undefined) onChange(text, mergeKey);
  }

  function handleBlur(): void {
    setDraft(draft && error !== undefined ? { ...draft, valueAtBlur: value } : undefined);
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
