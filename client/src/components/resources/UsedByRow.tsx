import { useIsFocused } from '@react-navigation/native';
import type { Resource, ResourceReference } from '@spritefold/core';
import { useState } from 'react';

import { formatCount } from '../../text/formatting';
import { ListRow } from '../shared';
import { RESOURCE_TYPE_INFO } from './resourceTypeInfo';
import { UsedBySheet } from './UsedBySheet';
import { useReferences } from './useReferences';

/** Returns "2 rooms" when all users have one type, and else "3 places". */
function summarizeReferences(references: readonly ResourceReference[]): string {
  if (references.length === 0) return 'Nothing yet';
  const type = references[0].holder?.type;
  if (!type || references.some(({ holder }) => holder?.type !== type))
    return formatCount(references.length, 'place');
  const holderIds = new Set(references.map(({ holder }) => holder?.resource.id));
  return formatCount(holderIds.size, RESOURCE_TYPE_INFO[type].noun);
}

interface UsedByRowProps {
  resource: Resource;
}

/** A row of a `RowGroup` that counts a resource's uses and opens their list. */
export function UsedByRow({ resource }: UsedByRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  const references = useReferences(resource.id, useIsFocused());
  return (
    <>
      <ListRow
        title="Used by"
        value={summarizeReferences(references)}
        onPress={() => setIsOpen(true)}
      />
      <UsedBySheet isOpen={isOpen} resource={resource} onClose={() => setIsOpen(false)} />
    </>
  );
}
