import type { Resource, ResourceType } from '@spritefold/core';
import type { ReactNode } from 'react';

import { ListRow } from '../shared';
import { ResourcePicture } from './ResourcePicture';

export const ROW_PICTURE_SIZE = 36;

interface ResourceRowProps {
  type: ResourceType;
  resource: Pick<Resource, 'id' | 'name'>;
  description?: string;
  /** Replaces the chevron; null shows nothing. */
  trailing?: ReactNode;
  onPress: () => void;
}

export function ResourceRow({ type, resource, ...rowProps }: ResourceRowProps) {
  return (
    <ListRow
      title={resource.name}
      titleVariant="code"
      leading={<ResourcePicture type={type} id={resource.id} height={ROW_PICTURE_SIZE} />}
      {...rowProps}
    />
  );
}
