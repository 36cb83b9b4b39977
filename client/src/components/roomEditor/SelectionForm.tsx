import {
  findResource,
  listObjectVariables,
  moveInstances,
  type Point,
  type RoomInstance,
  setInstanceVariable,
} from '@spritefold/core';

import { useEditorNavigation } from '../../navigation/useEditorNavigation';
import { useApplyEdit, useProject } from '../../stores/useProject';
import { ResourceRow } from '../resources';
import { FieldRow, NumberField, RowGroup } from '../shared';
import { InstanceVariables } from './InstanceVariables';

interface SelectionFormProps {
  roomId: string;
  selection: readonly RoomInstance[];
  onLeave: () => void;
}

/** Shows the first selected instance. Changes apply to the whole selection. */
export function SelectionForm({ roomId, selection, onLeave }: SelectionFormProps) {
  const applyEdit = useApplyEdit();
  const { openResource } = useEditorNavigation();
  const currentProject = useProject((project) => project);
  const [instance] = selection;
  const instanceIds = selection.map(({ id }) => id);
  const isOneObject = selection.every(({ objectId }) => objectId === instance.objectId);
  const object = isOneObject
    ? findResource(currentProject, 'objects', instance.objectId)
    : undefined;

  function moveSelection(offset: Point, mergeKey: string): void {
    applyEdit((project) => moveInstances(project, roomId, instanceIds, offset), mergeKey);
  }

  function openObject(): void {
    onLeave();
    openResource('objects', instance.objectId);
  }

  return (
    <>
      <RowGroup>
        {object && (
          <ResourceRow
            type="objects"
            resource={object}
            description="Edit its events and settings"
            onPress={openObject}
          />
        )}
        <FieldRow>
          <NumberField
            label="x"
            value={instance.x}
            onChange={(x, mergeKey) => moveSelection({ x: x - instance.x, y: 0 }, mergeKey)}
          />
          <NumberField
            label="y"
            value={instance.y}
            onChange={(y, mergeKey) => moveSelection({ x: 0, y: y - instance.y }, mergeKey)}
          />
        </FieldRow>
      </RowGroup>
      {object && (
        <InstanceVariables
          declarations={listObjectVariables(currentProject, object)}
          instance={instance}
          onChange={(name, value, mergeKey) =>
            applyEdit(
              (project) => setInstanceVariable(project, roomId, instanceIds, name, value),
              mergeKey,
            )
          }
        />
      )}
    </>
  );
}
