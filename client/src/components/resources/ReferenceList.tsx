import type { ResourceReference } from '@spritefold/core';

import { useEditorNavigation } from '../../navigation/useEditorNavigation';
import { ListRow, PagedRowGroup } from '../shared';
import { ResourceRow } from './ResourceRow';

const PAGE_SIZE = 30;

interface ReferenceListProps {
  references: readonly ResourceReference[];
  /** Runs before a tapped reference's editor opens. */
  onLeave: () => void;
}

/** The references to a resource, each a link to its editor. */
export function ReferenceList({ references, onLeave }: ReferenceListProps) {
  const { openLocation } = useEditorNavigation();

  function openReference({ location }: ResourceReference): void {
    onLeave();
    openLocation(location);
  }

  function renderRow(reference: ResourceReference) {
    const rowProps = {
      description: reference.description,
      onPress: () => openReference(reference),
    };
    return reference.holder ? (
      <ResourceRow {...reference.holder} {...rowProps} />
    ) : (
      <ListRow title="Game settings" icon="cog-outline" {...rowProps} />
    );
  }

  return <PagedRowGroup items={references} pageSize={PAGE_SIZE} renderRow={renderRow} />;
}
