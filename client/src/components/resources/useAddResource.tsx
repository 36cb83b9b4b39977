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
  const [isChoosingSprite, setIsChoosingSprite] = useState(false);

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
    const { noun } = RESOURCE_TYPE_INFO[type];
    const capacityError = validateResourceCapacity(project, type);
    if (capacityError) return showError(`No room for another ${noun}`, capacityError);

    switch (type) {
      case 'sprites':
      case 'backgrounds':
        return chooseSource(`New ${noun}`, { type, id: generateId() });
      case 'sounds':
        return soundImport.openSheet('sources');
      case 'rooms':
        return addRoom();
      case 'scripts':
        return addAndOpen(type, createScript({ name: getUniqueResourceName(project, type) }));
      case 'objects':
        return project.sprites.length > 0 ? setIsChoosingSprite(true) : addObject(undefined);
    }
  }

  const adderElement = (
    <>
      <ResourcePickerSheet
        isOpen={isChoosingSprite}
        title="New object"
        subtitle="Choose how it looks. You can change this later."
        type="sprites"
        noneLabel="No sprite"
        onSelect={addObject}
        onClose={() => setIsChoosingSprite(false)}
      />
      {importerElement}
      {soundImport.sheetsElement}
    </>
  );

  return { startAdding, adderElement };
}
