import {
  addVariable,
  type GameObject,
  listInheritedVariables,
  type Project,
  type VariableDeclaration,
} from '@spritefold/core';

import { useApplyEdit } from '../../stores/useProject';
import { FormField, Icon, ListRow, RowGroup } from '../shared';

interface InheritedVariablesProps {
  project: Project;
  object: GameObject;
}

export function InheritedVariables({ project, object }: InheritedVariablesProps) {
  const applyEdit = useApplyEdit();
  const variables = listInheritedVariables(project, object);
  if (variables.length === 0) return null;

  function overrideVariable(variable: VariableDeclaration): void {
    applyEdit((currentProject) =>
      addVariable(currentProject, { kind: 'object', objectId: object.id }, variable),
    );
  }

  return (
    <FormField label="Inherited variables" hint="Tap one to give it another starting value here.">
      <RowGroup>
        {variables.map(({ item, owner }) => (
          <ListRow
            key={item.name}
            title={item.name}
            titleVariant="code"
            color="textSecondary"
            description={`From ${owner.name}`}
            value={String(item.initialValue)}
            trailing={<Icon name="pencil-outline" color="textSecondary" />}
            onPress={() => overrideVariable(item)}
          />
        ))}
      </RowGroup>
    </FormField>
  );
}
