import { type ReactNode, useState } from 'react';

import { useResource } from '../../stores/useProject';
import { Icon, ListRow } from '../shared';
import { type ResourceChoiceProps, ResourcePickerSheet } from './ResourcePickerSheet';
import { ResourcePicture } from './ResourcePicture';

interface ResourcePickerRowProps extends ResourceChoiceProps {
  label: string;
  description?: string;
  footer?: ReactNode;
}

/** A row of a `RowGroup` that shows the chosen resource and opens the picker. */
export function ResourcePickerRow({ label, description, ...pickerProps }: ResourcePickerRowProps) {
  const { type, selectedId, noneLabel = 'Choose…' } = pickerProps;
  const [isOpen, setIsOpen] = useState(false);
  const resource = useResource(type, selectedId);

  return (
    <>
      <ListRow
        title={label}
        description={description}
        value={resource?.name ?? noneLabel}
        trailing={
          <>
            {resource && <ResourcePicture type={type} id={resource.id} height={28} />}
            <Icon name="chevron-right" color="textSecondary" />
          </>
        }
        onPress={() => setIsOpen(true)}
      />
      <ResourcePickerSheet
        {...pickerProps}
        isOpen={isOpen}
        title={label}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
