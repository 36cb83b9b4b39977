import type { ResourceType } from '@spritefold/core';

import { RESOURCE_TYPE_INFO, useAddResource } from '../resources';
import { Button } from '../shared';

interface NewResourceButtonProps {
  type: ResourceType;
}

/** The footer of a resource picker, which is still open on return from the new resource's editor. */
export function NewResourceButton({ type }: NewResourceButtonProps) {
  const { startAdding, adderElement } = useAddResource();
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
