import { getParameterValue } from '@spritefold/core';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { ParameterFieldProps } from './formState';

interface NumberControl {
  /** Undefined when the parameter holds an expression. */
  storedNumber: number | undefined;
  previewValue: number | undefined;
  onPreview: (value: number | undefined) => void;
  onChange: (value: number) => void;
}

/** Connects a dial or slider to the parameter that a text field beside it also edits. */
export function useNumberControl({ parameter, form }: ParameterFieldProps): NumberControl {
  const [previewValue, setPreviewValue] = useState<number>();
  const storedValue = getParameterValue(form.action, parameter);
  return {
    storedNumber: typeof storedValue === 'number' ? storedValue : undefined,
    previewValue,
    onPreview: setPreviewValue,
    onChange: (value) => {
      // A focused field shows what was typed, not the stored value.
      Keyboard.dismiss();
      form.setValue(parameter.name, value);
    },
  };
}
