import { deleteResource, type Resource } from '@spritefold/core';

import { showToast } from '../../stores/feedbackStore';
import { useApplyEdit } from '../../stores/useProject';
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
  const applyEdit = useApplyEdit();
  const references = useReferences(resource.id, isOpen);

  function confirmDeletion(): void {
    onClose();
    if (!applyEdit((project) => deleteResource(project, resource.id))) return;
    showToast(`Deleted ${resource.name}. Undo brings it back.`);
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
