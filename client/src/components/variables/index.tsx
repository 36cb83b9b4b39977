import {
  findResource,
  isVariableUsed,
  listAncestors,
  type Project,
  removeVariable,
  setVariableValue,
  type VariableDeclaration,
  type VariableScope,
} from '@spritefold/core';
import { useState } from 'react';

import { useSingleTap } from '../../hooks/useSingleTap';
import { useUndoableEdit } from '../../hooks/useUndoableEdit';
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

function isDeclaredByAncestor(project: Project, scope: VariableScope, name: string): boolean {
  const object = scope.kind === 'object' && findResource(project, 'objects', scope.objectId);
  const ancestors = object ? listAncestors(project, object) : [];
  return ancestors.some(({ variables }) => variables.some((variable) => variable.name === name));
}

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
  const applyUndoableEdit = useUndoableEdit();
  const getProject = useProjectGetter();
  const [isAdding, setIsAdding] = useState(false);
  const [nameToRename, setNameToRename] = useState<string>();

  async function deleteVariable(name: string): Promise<void> {
    const isRequired =
      !isDeclaredByAncestor(getProject(), scope, name) &&
      isVariableUsed(getProject(), name, scope.kind === 'global');
    if (isRequired && !(await confirmDeletion(name))) return;
    applyUndoableEdit((project) => removeVariable(project, scope, name), 'Variable deleted.');
  }

  // The second tap of a double tap would hit the row that replaces the deleted one.
  const handleDeletePress = useSingleTap((name: string) => void deleteVariable(name));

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
            onRename={() => setNameToRename(variable.name)}
          >
            <IconButton
              icon="trash-can-outline"
              label={`Delete variable ${variable.name}`}
              color="textSecondary"
              onPress={() => handleDeletePress(variable.name)}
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
