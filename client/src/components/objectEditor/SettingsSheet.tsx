import { type GameObject, listParentCandidates, MAX_NUMBER_MAGNITUDE } from '@spritefold/core';
import { useState } from 'react';

import { useProject, useResourceUpdater } from '../../stores/useProject';
import { RenameResourceDialog, ResourcePickerRow, UsedByRow } from '../resources';
import { Button, ListRow, NumberField, RowGroup, Sheet, SwitchRow } from '../shared';
import { VariableList } from '../variables';
import { InheritedVariables } from './InheritedVariables';

interface SettingsSheetProps {
  isOpen: boolean;
  object: GameObject;
  onClose: () => void;
}

export function SettingsSheet({ object, ...sheetProps }: SettingsSheetProps) {
  return (
    <Sheet
      {...sheetProps}
      title="Object settings"
      footer={<Button label="Done" onPress={sheetProps.onClose} />}
    >
      <SettingsFields object={object} />
    </Sheet>
  );
}

function SettingsFields({ object }: Pick<SettingsSheetProps, 'object'>) {
  const updateObject = useResourceUpdater('objects', object.id);
  const project = useProject((currentProject) => currentProject);
  const [isRenaming, setIsRenaming] = useState(false);
  const parentIds = new Set(listParentCandidates(project, object).map(({ id }) => id));

  return (
    <>
      <RowGroup>
        <ListRow title="Name" value={object.name} onPress={() => setIsRenaming(true)} />
        <ResourcePickerRow
          label="Sprite"
          type="sprites"
          noneLabel="No sprite"
          selectedId={object.spriteId}
          onSelect={(spriteId) => updateObject({ spriteId })}
        />
        <ResourcePickerRow
          label="Parent"
          description="Share another object’s events."
          type="objects"
          noneLabel="No parent"
          selectedId={object.parentId}
          isSelectable={(id) => parentIds.has(id)}
          onSelect={(parentId) => updateObject({ parentId })}
        />
        <UsedByRow resource={object} />
      </RowGroup>
      <RowGroup>
        <SwitchRow
          label="Visible"
          description="A hidden object still acts and collides."
          value={object.visible}
          onChange={(visible) => updateObject({ visible })}
        />
        <SwitchRow
          label="Solid"
          description="Blocks what runs into it, like a wall."
          value={object.solid}
          onChange={(solid) => updateObject({ solid, isOneWay: solid && object.isOneWay })}
        />
        <SwitchRow
          label="One-way"
          description="Solid only from above, like a ledge."
          value={object.solid && object.isOneWay}
          onChange={(isOneWay) => updateObject({ isOneWay, solid: isOneWay || object.solid })}
        />
        <SwitchRow
          label="HUD"
          description="Stays fixed to the screen, and works while the game is paused."
          value={object.isHud}
          onChange={(isHud) => updateObject({ isHud })}
        />
      </RowGroup>
      <NumberField
        label="Depth"
        hint="Objects with a lower depth are drawn in front."
        isInteger
        minimum={-MAX_NUMBER_MAGNITUDE}
        maximum={MAX_NUMBER_MAGNITUDE}
        value={object.depth}
        onChange={(depth, mergeKey) => updateObject({ depth }, mergeKey)}
      />
      <VariableList scope={{ kind: 'object', objectId: object.id }} variables={object.variables} />
      <InheritedVariables project={project} object={object} />
      <RenameResourceDialog
        isOpen={isRenaming}
        type="objects"
        resource={object}
        onClose={() => setIsRenaming(false)}
      />
    </>
  );
}
