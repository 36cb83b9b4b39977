import { type ActionParameter, getParameterValue, parseNumberInput } from '@spritefold/core';
import { useState } from 'react';
import { type KeyboardTypeOptions, Platform, StyleSheet } from 'react-native';

import { SPACING } from '../../theme';
import { AppText, IconButton, ValidatedTextField } from '../shared';
import { ExpressionPickerSheet } from './ExpressionPickerSheet';
import { insertTerm } from './expressionTerms';
import type { ParameterFieldProps } from './formState';

// Both keyboards show digits at once and also have letters, which a number pad lacks.
const EXPRESSION_KEYBOARD_TYPE: KeyboardTypeOptions =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password';

function getUnit(parameter: ActionParameter): string | undefined {
  if (parameter.kind === 'direction') return 'degrees';
  return parameter.kind === 'number' ? parameter.unit : undefined;
}

interface ExpressionFieldProps extends ParameterFieldProps {
  /** Shown in place of the stored value while a dial or slider moves. */
  previewValue?: number;
  /** Replaces the unit in a field that is too narrow for it, and is shown below the field. */
  unitHint?: string;
}

/** Takes a number or an expression. An invalid expression is stored too, and shows its problem. */
export function ExpressionField({ parameter, form, previewValue, unitHint }: ExpressionFieldProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { name, label, help, kind, defaultValue } = parameter;
  const text = String(previewValue ?? getParameterValue(form.action, parameter));
  const unit = getUnit(parameter);

  function validateText(nextText: string): string | undefined {
    return nextText.trim() === '' && defaultValue !== '' ? 'Enter a value.' : undefined;
  }

  function setText(nextText: string, mergeKey?: string): void {
    form.setValue(name, parseNumberInput(nextText), mergeKey);
  }

  return (
    <>
      <ValidatedTextField
        label={label}
        hint={help ?? unitHint}
        error={form.problem?.paramName === name ? form.problem.message : undefined}
        isCode
        selectTextOnFocus
        // A general expression can hold text in any alphabet.
        keyboardType={kind === 'expression' ? 'default' : EXPRESSION_KEYBOARD_TYPE}
        returnKeyType="done"
        value={text}
        validateText={validateText}
        onChange={setText}
        trailing={
          <>
            {unit && unitHint === undefined && (
              <AppText variant="caption" color="textSecondary">
                {unit}
              </AppText>
            )}
            <IconButton
              icon="function-variant"
              label={`Choose a variable or calculation for ${label}`}
              color="textSecondary"
              onPress={() => setIsPickerOpen(true)}
              style={styles.pickerButton}
            />
          </>
        }
      />
      <ExpressionPickerSheet
        isOpen={isPickerOpen}
        title={label}
        objectId={form.expressionObjectId}
        onSelect={(term) => setText(insertTerm(text, term))}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pickerButton: { marginLeft: -SPACING.sm, marginRight: -SPACING.md },
});
