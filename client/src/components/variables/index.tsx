import {
  isVariableUsed,
  removeVariable,
  setVariableValue,
  type VariableDeclaration,
  type VariableScope,
} from '@spritefold/core';
import { useState } from 'react';

import { showDialog } from '../../stores/feedbackStore';
import { useApplyEdit, useProjectGetter } from '../../stores/useProject';
import { FormField, IconButton, ListRow, RowGroup } from '../shared';
import { NewVariableDialog } from './NewVariableDialog';
import { RenameVariableDialog } from './RenameVariableDialog';
import { VariableRow } from './VariableRow';

const SCOPE_TEXTS: Record<VariableScope['kind'], { label: string; hint: string }> = {
  global: {
    label: 'Game variables',
    hint: 'Every object shares them, and they last from room to room.',
  },
  object: { label: 'Variables', hint: 'Each copy of this object in a room has its own.' },
};

function confirmDeletion(name: string): Promise<boolean> {
  return showDialog({
    title: `Delete ${name}?`,
    message: 'Actions or code use it. The game will stop if they read it before it has a value.',
    icon: 'trash-can-outline',
    cancelLabel: 'Cancel',
    confirmLabel: 'Delete',
    isDestructive: true,
  });
}

interface VariableListProps {
  scope: VariableScope;
  variables: readonly VariableDeclaration[];
}

/** Edits the variables that the game or an object declares, and their starting values. */
export function VariableList({ scope, variables }: VariableListProps) {
  const applyEdit = useApplyEdit();
  const getProject = useProjectGetter();
  const [isAdding, setIsAdding] = useState(false);
  const [nameToRename, setNameToRename] = useState<string>();

  async function deleteVariable(name: string): Promise<void> {
    const isUsed = isVariableUsed(getProject(), name, scope.kind === 'global');
    if (isUsed && !(await confirmDeletion(name))) return;
    applyEdit((project) => removeVariable(project, scope, name));
  }

  return (
    <FormField {...SCOPE_TEXTS[scope.kind]}>
      <RowGroup>
        {variables.map((variable) => (
          <VariableRow
            key={variable.name}
            variable={variable}
            onChange={(value, mergeKey) =>
              applyEdit(
                (project) => setVariableValue(project, scope, variable.name, value),
                mergeKey,
              )
            }
          >
            <IconButton
              icon="pencil-outline"
              label={`Rename variable ${variable.name}`}
              color="textSecondary"
              onPress={() => setNameToRename(variable.name)}
            />
            <IconButton
              icon="trash-can-outline"
              label={`Delete variable ${variable.name}`}
              color="textSecondary"
              onPress={() => deleteVariable(variable.name)}
            />
          </VariableRow>
        ))}
        <ListRow
          title="Add variable"
          icon="plus"
          color="accent"
          trailing={null}
          onPress={() => setIsAdding(true)}
        />
      </RowGroup>
      <NewVariableDialog isOpen={isAdding} scope={scope} onClose={() => setIsAdding(false)} />
      <RenameVariableDialog
        variableName={nameToRename}
        isGlobal={scope.kind === 'global'}
        onClose={() => setNameToRename(undefined)}
      />
    </FormField>
  );
}
