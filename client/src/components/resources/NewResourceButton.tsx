import type { ResourceType, SoundKind } from '@spritefold/core';

import { Button } from '../shared';
import { RESOURCE_TYPE_INFO } from './resourceTypeInfo';
import { useAddResource } from './useAddResource';

interface NewResourceButtonProps {
  type: ResourceType;
  starterSoundKind?: SoundKind;
  onAdded: (resourceId: string) => void;
}

/** The footer of a resource picker. */
export function NewResourceButton({ type, starterSoundKind, onAdded }: NewResourceButtonProps) {
  const { startAdding, adderElement } = useAddResource(onAdded, starterSoundKind);
  return (
    <>
      <Button
        label={`New ${RESOURCE_TYPE_INFO[type].noun}`}
        icon="plus"
        variant="secondary"
        onPress={() => startAdding(type)}
      />
      {adderElement}
    </>
  );
}
