import { type Action, addVariable } from '@spritefold/core';

import { useApplyEdit, useProject } from '../../stores/useProject';
import { Banner } from '../shared';
import { findUndeclaredVariable } from './findUndeclaredVariable';

interface UndeclaredVariableHintProps {
  action: Action;
  /** The object that `action` applies to. */
  objectId: string | undefined;
}

/** Offers to declare the variable of `action`, which would be unset when the game reads it. */
export function UndeclaredVariableHint({ action, objectId }: UndeclaredVariableHintProps) {
  const applyEdit = useApplyEdit();
  const project = useProject((currentProject) => currentProject);
  const undeclaredVariable = findUndeclaredVariable(project, action, objectId);
  if (!undeclaredVariable) return null;

  const { scope, scopeLabel, variable } = undeclaredVariable;
  return (
    <Banner
      tone="warning"
      message={`${scopeLabel} has no variable “${variable.name}”.`}
      action={{
        label: 'Add it',
        onPress: () => applyEdit((currentProject) => addVariable(currentProject, scope, variable)),
      }}
    />
  );
}
