import type { SoundKind } from '@spritefold/core';
import { useState } from 'react';

import { useResource } from '../../stores/useProject';
import { Icon, ListRow } from '../shared';
import { NewResourceButton } from './NewResourceButton';
import { type ResourceChoiceProps, ResourcePickerSheet } from './ResourcePickerSheet';
import { ResourcePicture } from './ResourcePicture';

interface ResourcePickerRowProps extends ResourceChoiceProps {
  label: string;
  description?: string;
  /** The tab on which the starter library opens for a new sound. */
  starterSoundKind?: SoundKind;
}

/** A row of a `RowGroup` that shows the chosen resource and opens the picker. */
export function ResourcePickerRow({
  label,
  description,
  starterSoundKind,
  ...pickerProps
}: ResourcePickerRowProps) {
  const { type, selectedId, noneLabel = 'Choose…', onSelect } = pickerProps;
  const [isOpen, setIsOpen] = useState(false);
  const resource = useResource(type, selectedId);

  function selectNewResource(resourceId: string): void {
    setIsOpen(false);
    onSelect(resourceId);
  }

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
        isNoneSelected={!resource}
        title={label}
        footer={
          <NewResourceButton
            type={type}
            starterSoundKind={starterSoundKind}
            onAdded={selectNewResource}
          />
        }
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
