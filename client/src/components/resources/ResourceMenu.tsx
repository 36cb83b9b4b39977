import {
  duplicateResource,
  findResource,
  generateId,
  type Resource,
  type ResourceType,
} from '@spritefold/core';
import { useState } from 'react';

import { showToast } from '../../stores/feedbackStore';
import { useApplyEdit, useProject, useProjectGetter } from '../../stores/useProject';
import { MenuSheet } from '../shared';
import { DeleteResourceDialog } from './DeleteResourceDialog';
import { RenameResourceDialog } from './RenameResourceDialog';
import { ResourcePicture } from './ResourcePicture';
import { ROW_PICTURE_SIZE } from './ResourceRow';
import { UsedBySheet } from './UsedBySheet';
import { useRoomMenuItems } from './useRoomMenuItems';

interface ResourceMenuProps {
  isOpen: boolean;
  type: ResourceType;
  resource: Resource;
  onDuplicated?: (copyId: string) => void;
  onDeleted?: () => void;
  onClose: () => void;
}

/** The commands that every resource has, with their dialogs. */
export function ResourceMenu({
  isOpen,
  type,
  resource,
  onDuplicated,
  onDeleted,
  onClose,
}: ResourceMenuProps) {
  const applyEdit = useApplyEdit();
  const getProject = useProjectGetter();
  const isOnlyRoom = useProject((project) => type === 'rooms' && project.rooms.length === 1);
  const roomItems = useRoomMenuItems(resource.id);
  const [command, setCommand] = useState<'rename' | 'usedBy' | 'delete'>();
  const closeCommand = () => setCommand(undefined);

  function addCopy(): void {
    const copyId = generateId();
    if (!applyEdit((project) => duplicateResource(project, resource.id, copyId))) return;
    showToast(`Made ${findResource(getProject(), type, copyId)?.name}.`);
    onDuplicated?.(copyId);
  }

  return (
    <>
      <MenuSheet
        isOpen={isOpen}
        title={resource.name}
        leading={<ResourcePicture type={type} id={resource.id} height={ROW_PICTURE_SIZE} />}
        onClose={onClose}
        items={[
          { label: 'Rename', icon: 'pencil-outline', onPress: () => setCommand('rename') },
          { label: 'Duplicate', icon: 'content-copy', onPress: addCopy },
          ...roomItems,
          { label: 'Used by', icon: 'link-variant', onPress: () => setCommand('usedBy') },
          {
            label: 'Delete',
            description: isOnlyRoom ? 'A game needs at least one room.' : undefined,
            icon: 'trash-can-outline',
            isDestructive: true,
            isDisabled: isOnlyRoom,
            onPress: () => setCommand('delete'),
          },
        ]}
      />
      <RenameResourceDialog
        isOpen={command === 'rename'}
        type={type}
        resource={resource}
        onClose={closeCommand}
      />
      <UsedBySheet isOpen={command === 'usedBy'} resource={resource} onClose={closeCommand} />
      <DeleteResourceDialog
        isOpen={command === 'delete'}
        resource={resource}
        onDeleted={onDeleted}
        onClose={closeCommand}
      />
    </>
  );
}
