import type { Resource } from '@spritefold/core';

import { EmptyState, Sheet } from '../shared';
import { ReferenceList } from './ReferenceList';
import { useReferences } from './useReferences';

interface UsedBySheetProps {
  isOpen: boolean;
  resource: Resource;
  onClose: () => void;
}

export function UsedBySheet({ isOpen, resource, onClose }: UsedBySheetProps) {
  const references = useReferences(resource.id, isOpen);
  return (
    <Sheet isOpen={isOpen} title={`Where ${resource.name} is used`} onClose={onClose}>
      {references.length > 0 ? (
        <ReferenceList references={references} onLeave={onClose} />
      ) : (
        <EmptyState
          icon="link-off"
          title="Not used yet"
          message="No object, room or script uses it."
        />
      )}
    </Sheet>
  );
}
