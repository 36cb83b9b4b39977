import {
  BUILTIN_VARIABLE_OPTIONS,
  findResource,
  listObjectVariables,
  type VariableDeclaration,
  type VariableScope,
} from '@spritefold/core';
import { useState } from 'react';

import { useProject } from '../../stores/useProject';
import { ListRow } from '../shared';
import { NewVariableDialog } from '../variables/NewVariableDialog';
import { type OptionChoiceProps, OptionSection } from './OptionSection';

interface VariableSectionsProps extends OptionChoiceProps {
  objectId: string | undefined;
}

/** The variables that an instance of an object can use: its own, the game's and the built-in. */
export function VariableSections({ objectId, ...choiceProps }: VariableSectionsProps) {
  const project = useProject((currentProject) => currentProject);
  const object = findResource(project, 'objects', objectId);
  return (
    <>
      {object && (
        <DeclaredVariableSection
          {...choiceProps}
          title={`Variables of ${object.name}`}
          scope={{ kind: 'object', objectId: object.id }}
          variables={listObjectVariables(project, object)}
        />
      )}
      <DeclaredVariableSection
        {...choiceProps}
        title="Game variables"
        scope={{ kind: 'global' }}
        variables={project.settings.globalVariables}
      />
      <OptionSection
        {...choiceProps}
        title="Built-in variables"
        options={BUILTIN_VARIABLE_OPTIONS}
      />
    </>
  );
}

interface DeclaredVariableSectionProps extends OptionChoiceProps {
  title: string;
  scope: VariableScope;
  variables: readonly VariableDeclaration[];
}

function DeclaredVariableSection({
  scope,
  variables,
  ...sectionProps
}: DeclaredVariableSectionProps) {
  const [isAdding, setIsAdding] = useState(false);
  const isGlobal = scope.kind === 'global';
  const prefix = isGlobal ? 'global.' : '';
  const options = variables.map(({ name, initialValue }) => ({
    name: prefix + name,
    description: `Starts as ${typeof initialValue === 'string' ? `“${initialValue}”` : initialValue}`,
  }));

  return (
    <>
      <OptionSection {...sectionProps} options={options}>
        <ListRow
          title={isGlobal ? 'New game variable' : 'New variable'}
          icon="plus"
          color="accent"
          trailing={null}
          onPress={() => setIsAdding(true)}
        />
      </OptionSection>
      <NewVariableDialog
        isOpen={isAdding}
        scope={scope}
        onAdded={(name) => sectionProps.onSelect(prefix + name)}
        onClose={() => setIsAdding(false)}
      />
    </>
  );
}
