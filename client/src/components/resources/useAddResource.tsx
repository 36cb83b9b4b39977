import {
  addResource,
  createScript,
  createSound,
  generateId,
  getUniqueResourceName,
  type ResourceByType,
  type ResourceType,
  type SoundKind,
  validateResourceCapacity,
} from '@spritefold/core';
import { type ReactNode, useState } from 'react';

import { useEditorNavigation } from '../../navigation/useEditorNavigation';
import type { ImportedSound } from '../../services/sounds/SoundImporter';
import { showError } from '../../stores/feedbackStore';
import { useApplyEdit, useProjectGetter } from '../../stores/useProject';
import { useImageImport } from '../imageImport';
import { useSoundImport } from '../soundImport';
import { NewObjectSheet } from './NewObjectSheet';
import { createNextRoom, createObjectForSprite } from './newResources';
import { RESOURCE_TYPE_INFO } from './resourceTypeInfo';

interface ResourceAdder {
  /** Asks for what a resource of `type` needs, and adds it. */
  startAdding: (type: ResourceType) => void;
  /** The sheets that `startAdding` opens. The caller renders it. */
  adderElement: ReactNode;
}

/**
 * Without `onAdded`, the new resource's editor opens. With it the user stays on the current screen,
 * unless the resource is a room or a script, which starts empty.
 */
export function useAddResource(
  onAdded?: (resourceId: string) => void,
  starterSoundKind?: SoundKind,
): ResourceAdder {
  const getProject = useProjectGetter();
  const applyEdit = useApplyEdit();
  const { openResource } = useEditorNavigation();
  const imageImport = useImageImport(({ type, id }) => finishAdding(type, id));
  const soundImport = useSoundImport('New sound', addSound, starterSoundKind);
  const [isChoosingSprite, setIsChoosingSprite] = useState(false);

  function finishAdding(type: ResourceType, id: string): void {
    onAdded?.(id);
    if (!onAdded || type === 'rooms' || type === 'scripts') openResource(type, id);
  }

  function addToProject<Type extends ResourceType>(
    type: Type,
    resource: ResourceByType[Type],
  ): void {
    if (applyEdit((project) => addResource(project, type, resource)))
      finishAdding(type, resource.id);
  }

  function addSound(sound: ImportedSound): void {
    const name = getUniqueResourceName(getProject(), 'sounds', sound.name);
    addToProject('sounds', createSound({ ...sound, name }));
  }

  function startAdding(type: ResourceType): void {
    const project = getProject();
    const { noun } = RESOURCE_TYPE_INFO[type];
    const capacityError = validateResourceCapacity(project, type);
    if (capacityError) return showError(`Can’t add another ${noun}`, capacityError);

    switch (type) {
      case 'sprites':
      case 'backgrounds':
        return imageImport.chooseSource(`New ${noun}`, { type, id: generateId() });
      case 'sounds':
        return soundImport.openSheet('sources');
      case 'rooms':
        return addToProject(type, createNextRoom(project));
      case 'scripts':
        return addToProject(type, createScript({ name: getUniqueResourceName(project, type) }));
      case 'objects':
        return setIsChoosingSprite(true);
    }
  }

  const adderElement = (
    <>
      <NewObjectSheet
        isOpen={isChoosingSprite}
        onSelect={(spriteId) =>
          addToProject('objects', createObjectForSprite(getProject(), spriteId))
        }
        onClose={() => setIsChoosingSprite(false)}
      />
      {imageImport.importerElement}
      {soundImport.sheetsElement}
    </>
  );

  return { startAdding, adderElement };
}
