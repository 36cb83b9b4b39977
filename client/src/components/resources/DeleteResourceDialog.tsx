import { deleteResource, type Resource } from '@spritefold/core';

import { useUndoableEdit } from '../../hooks/useUndoableEdit';
import { Dialog } from '../shared';
import { describeDeletion } from './describeDeletion';
import { ReferenceList } from './ReferenceList';
import { useReferences } from './useReferences';

interface DeleteResourceDialogProps {
  isOpen: boolean;
  resource: Resource;
  onDeleted?: () => void;
  onClose: () => void;
}

export function DeleteResourceDialog({
  isOpen,
  resource,
  onDeleted,
  onClose,
}: DeleteResourceDialogProps) {
  const applyUndoableEdit = useUndoableEdit();
  const references = useReferences(resource.id, isOpen);

  function confirmDeletion(): void {
    onClose();
    applyUndoableEdit(
      (project) => deleteResource(project, resource.id),
      `Deleted ${resource.name}.`,
    );
    onDeleted?.();
  }

  return (
    <Dialog
      isOpen={isOpen}
      icon="trash-can-outline"
      iconColor="error"
      title={`Delete ${resource.name}?`}
      message={describeDeletion(references)}
      onClose={onClose}
      buttons={[
        { label: 'Cancel', variant: 'secondary', onPress: onClose },
        { label: 'Delete', variant: 'destructive', onPress: confirmDeletion },
      ]}
    >
      {references.length > 0 && <ReferenceList references={references} onLeave={onClose} />}
    </Dialog>
  );
}
