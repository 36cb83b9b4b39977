import { findReferences, findResourceById, type ResourceReference } from '@spritefold/core';
import { BUILTINS } from '@spritefold/engine';
import { useMemo } from 'react';

import { useProject } from '../../stores/useProject';

/** Returns the uses of a resource. While `isEnabled` is false it returns none, at no cost. */
export function useReferences(resourceId: string, isEnabled: boolean): ResourceReference[] {
  const project = useProject((currentProject) => (isEnabled ? currentProject : undefined));
  return useMemo(() => {
    if (!project || !findResourceById(project, resourceId)) return [];
    return findReferences(project, resourceId, BUILTINS);
  }, [project, resourceId]);
}
