import {
  addVariable,
  describeValidationError,
  getDeclaredVariables,
  validateVariableName,
  type VariableScope,
  type VariableValue,
} from '@spritefold/core';
import { BUILTINS } from '@spritefold/engine';
import { useState } from 'react';

import { useApplyEdit, useProjectGetter } from '../../stores/useProject';
import { FormField, NameDialog, SegmentedControl, type SegmentOption } from '../shared';

const INITIAL_VALUE_OPTIONS: SegmentOption<VariableValue>[] = [
  { value: 0, label: 'A number', icon: 'numeric' },
  { value: '', label: 'Text', icon: 'format-letter-case' },
];

interface NewVariableDialogProps {
  isOpen: boolean;
  scope: VariableScope;
  onAdded?: (name: string) => void;
  onClose: () => void;
}

export function NewVariableDialog({ isOpen, scope, onAdded, onClose }: NewVariableDialogProps) {
  const getProject = useProjectGetter();
  const applyEdit = useApplyEdit();
  const [initialValue, setInitialValue] = useState<VariableValue>(0);

  function validateName(name: string): string | undefined {
    const error = validateVariableName(name, getDeclaredVariables(getProject(), scope), BUILTINS);
    return error && describeValidationError(error);
  }

  function confirmName(name: string): void {
    if (applyEdit((project) => addVariable(project, scope, { name, initialValue })))
      onAdded?.(name);
  }

  return (
    <NameDialog
      isOpen={isOpen}
      isCode
      title="New variable"
      initialName=""
      confirmLabel="Add"
      validateName={validateName}
      onConfirm={confirmName}
      onClose={onClose}
    >
      <FormField label="Holds">
        <SegmentedControl
          label="Holds"
          options={INITIAL_VALUE_OPTIONS}
          value={initialValue}
          onChange={setInitialValue}
        />
      </FormField>
    </NameDialog>
  );
}
