import type { RoomInstance, VariableDeclaration, VariableValue } from '@spritefold/core';

import { FormField, IconButton, RowGroup } from '../shared';
import { VariableRow } from '../variables/VariableRow';

interface InstanceVariablesProps {
  declarations: readonly VariableDeclaration[];
  instance: RoomInstance;
  /** An undefined `value` returns to the object's own. */
  onChange: (name: string, value: VariableValue | undefined, mergeKey?: string) => void;
}

export function InstanceVariables({ declarations, instance, onChange }: InstanceVariablesProps) {
  if (declarations.length === 0) {
    return (
      <FormField
        label="Variables"
        hint="Add a variable in the object’s settings, then give each instance its own value here."
      />
    );
  }
  return (
    <FormField label="Variables" hint="These starting values apply only to what is selected.">
      <RowGroup>
        {declarations.map((declaration) => {
          const { name } = declaration;
          const override = instance.variables?.find((variable) => variable.name === name);
          return (
            <VariableRow
              key={name}
              variable={override ?? declaration}
              onChange={(value, mergeKey) => onChange(name, value, mergeKey)}
            >
              <IconButton
                icon="restore"
                label={`Reset ${name}`}
                isDisabled={!override}
                onPress={() => onChange(name, undefined)}
              />
            </VariableRow>
          );
        })}
      </RowGroup>
    </FormField>
  );
}
