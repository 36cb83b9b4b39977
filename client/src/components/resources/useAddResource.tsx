import {
  addResource,
  createObject,
  createRoom,
  createScript,
  createSound,
  findResource,
  generateId,
  getUniqueResourceName,
  type ResourceByType,
  type ResourceType,
  validateResourceCapacity,
} from '@spritefold/core';
import { type ReactNode, useState } from 'react';

import { useEditorNavigation } from '../../navigation/useEditorNavigation';
import type { ImportedSound } from '../../services/sounds/SoundImporter';
import { showError } from '../../stores/feedbackStore';
import { useApplyEdit, useProjectGetter } from '../../stores/useProject';
import { useImageImport } from '../imageImport';
import { useSoundImport } from '../soundImport';
import { ResourcePickerSheet } from './ResourcePickerSheet';
import { RESOURCE_TYPE_INFO } from './resourceTypeInfo';

interface ResourceAdder {
  /** Asks for what a resource of `type` needs, adds it and opens its editor. */
  startAdding: (type: ResourceType) => void;
  /** The sheets that `startAdding` opens. The caller renders it. */
  adderElement: ReactNode;
}

export function useAddResource(): ResourceAdder {
  const getProject = useProjectGetter();
  const applyEdit = useApplyEdit();
  const { openResource } = useEditorNavigation();
  const { chooseSource, importerElement } = useImageImport();
  const soundImport = useSoundImport('New sound', addSound);
  const [pendingType, setPendingType] = useState<ResourceType>();

  function addAndOpen<Type extends ResourceType>(type: Type, resource: ResourceByType[Type]): void {
    if (applyEdit((project) => addResource(project, type, resource)))
      openResource(type, resource.id);
  }

  function addObject(spriteId: string | undefined): void {
    const sprite = findResource(getProject(), 'sprites', spriteId);
    const name = getUniqueResourceName(getProject(), 'objects', sprite?.name);
    addAndOpen('objects', createObject(sprite ? { name, spriteId } : { name }));
  }

  function addSound(sound: ImportedSound): void {
    const name = getUniqueResourceName(getProject(), 'sounds', sound.name);
    addAndOpen('sounds', createSound({ ...sound, name }));
  }

  function addRoom(): void {
    const { rooms } = getProject();
    const { name: lastName, width, height, gridSize, backgroundColor } = rooms[rooms.length - 1];
    const name = getUniqueResourceName(
      getProject(),
      'rooms',
      /\d$/.test(lastName) ? lastName : undefined,
    );
    addAndOpen('rooms', createRoom({ name, width, height, gridSize, backgroundColor }));
  }

  function startAdding(type: ResourceType): void {
    const project = getProject();
    const capacityError = validateResourceCapacity(project, type);
    if (capacityError) {
      showError(`No room for another ${RESOURCE_TYPE_INFO[type].noun}`, capacityError);
    } else if (type === 'sprites' || type === 'backgrounds') {
      chooseSource(`New ${RESOURCE_TYPE_INFO[type].noun}`, { type, id: generateId() });
    } else if (type === 'sounds') {
      soundImport.openSheet('sources');
    } else if (type === 'rooms') {
      addRoom();
    } else if (type === 'scripts') {
      addAndOpen(type, createScript({ name: getUniqueResourceName(project, type) }));
    } else if (type === 'objects' && project.sprites.length === 0) {
      addObject(undefined);
    } else {
      setPendingType(type);
    }
  }

  const adderElement = (
    <>
      <ResourcePickerSheet
        isOpen={pendingType === 'objects'}
        title="New object"
        subtitle="Choose how it looks. You can change this later."
        type="sprites"
        noneLabel="No sprite"
        onSelect={addObject}
        onClose={() => setPendingType(undefined)}
      />
      {importerElement}
      {soundImport.sheetsElement}
    </>
  );

  return { startAdding, adderElement };
}
