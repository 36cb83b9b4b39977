import { describeValidationError, renameVariable, validateVariableRename } from '@spritefold/core';
import { BUILTINS } from '@spritefold/engine';

import { useApplyEdit, useProject, useProjectGetter } from '../../stores/useProject';
import { AppText, NameDialog } from '../shared';

interface RenameVariableDialogProps {
  /** The dialog is open while it is given. */
  variableName: string | undefined;
  isGlobal: boolean;
  onClose: () => void;
}

export function RenameVariableDialog({
  variableName,
  isGlobal,
  onClose,
}: RenameVariableDialogProps) {
  const oldName = variableName ?? '';
  const getProject = useProjectGetter();
  const applyEdit = useApplyEdit();
  const objectCount = useProject(
    ({ objects }) =>
      objects.filter(({ variables }) => variables.some(({ name }) => name === oldName)).length,
  );

  function validateName(newName: string): string | undefined {
    const error = validateVariableRename(getProject(), { isGlobal, oldName, newName }, BUILTINS);
    return error && describeValidationError(error);
  }

  return (
    <NameDialog
      isOpen={variableName !== undefined}
      isCode
      title="Rename variable"
      initialName={oldName}
      confirmLabel="Rename"
      validateName={validateName}
      onConfirm={(newName) =>
        applyEdit((project) => renameVariable(project, { isGlobal, oldName, newName }, BUILTINS))
      }
      onClose={onClose}
    >
      <AppText variant="caption" color="textSecondary">
        Actions and code get the new name.
        {!isGlobal &&
          objectCount > 1 &&
          ` So do all ${objectCount} objects that have “${oldName}”.`}
      </AppText>
    </NameDialog>
  );
}
