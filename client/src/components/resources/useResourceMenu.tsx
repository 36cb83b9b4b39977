import type { Resource, ResourceType } from '@spritefold/core';
import { type ReactNode, useCallback, useState } from 'react';

import { ResourceMenu } from './ResourceMenu';

interface ResourceMenuControls {
  openMenu: (type: ResourceType, resource: Resource) => void;
  /** The caller renders it. */
  menuElement: ReactNode;
}

/** One menu for all the resources of a list. */
export function useResourceMenu(): ResourceMenuControls {
  const [menu, setMenu] = useState<{ type: ResourceType; resource: Resource; isOpen: boolean }>();
  return {
    openMenu: useCallback((type, resource) => setMenu({ type, resource, isOpen: true }), []),
    menuElement: menu && (
      <ResourceMenu {...menu} onClose={() => setMenu({ ...menu, isOpen: false })} />
    ),
  };
}
