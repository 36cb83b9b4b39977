import { getResources, RESOURCE_TYPES } from '@spritefold/core';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useProject } from '../../stores/useProject';

/** Returns the names of all resources. The set keeps its identity until a name changes. */
export function useResourceNames(): ReadonlySet<string> {
  const names = useProject(
    useShallow((project) =>
      RESOURCE_TYPES.flatMap((type) => getResources(project, type).map(({ name }) => name)),
    ),
  );
  return useMemo(() => new Set(names), [names]);
}
