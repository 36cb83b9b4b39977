import type { ResourceReference } from '@spritefold/core';
import { useState } from 'react';

import { useEditorNavigation } from '../../navigation/useEditorNavigation';
import { ListRow, RowGroup } from '../shared';
import { ResourceRow } from './ResourceRow';

const PAGE_SIZE = 30;

interface ReferenceListProps {
  references: readonly ResourceReference[];
  /** Runs before a tapped reference's editor opens. */
  onLeave: () => void;
}

/** The places that use a resource, each a link to its editor. */
export function ReferenceList({ references, onLeave }: ReferenceListProps) {
  const { openLocation } = useEditorNavigation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  function openReference({ location }: ResourceReference): void {
    onLeave();
    openLocation(location);
  }

  return (
    <RowGroup>
      {references.slice(0, visibleCount).map((reference, index) => {
        const rowProps = {
          description: reference.description,
          onPress: () => openReference(reference),
        };
        return reference.holder ? (
          <ResourceRow key={index} {...reference.holder} {...rowProps} />
        ) : (
          <ListRow key={index} title="Game settings" icon="cog-outline" {...rowProps} />
        );
      })}
      {references.length > visibleCount && (
        <ListRow
          title="Show more"
          color="accent"
          trailing={null}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
}
