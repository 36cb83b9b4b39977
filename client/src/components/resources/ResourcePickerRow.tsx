import { getResources, type ResourceType, type SoundKind } from '@spritefold/core';
import { useState } from 'react';

import { useProject, useResource } from '../../stores/useProject';
import { Icon, ListRow } from '../shared';
import { NewResourceButton } from './NewResourceButton';
import { type ResourceChoiceProps, ResourcePickerSheet } from './ResourcePickerSheet';
import { ResourcePicture } from './ResourcePicture';
import { useAddResource } from './useAddResource';

const MEDIA_TYPES: readonly ResourceType[] = ['sprites', 'sounds', 'backgrounds'];

interface ResourcePickerRowProps extends ResourceChoiceProps {
  label: string;
  description?: string;
  /** The tab on which the starter library opens for a new sound. */
  starterSoundKind?: SoundKind;
}

/**
 * A row of a `RowGroup` that shows the chosen resource and opens the picker. With no picture or
 * sound to choose, it opens the sheet that adds one.
 */
export function ResourcePickerRow({
  label,
  description,
  starterSoundKind,
  ...pickerProps
}: ResourcePickerRowProps) {
  const { type, selectedId, noneLabel = 'Choose…', onSelect } = pickerProps;
  const [isOpen, setIsOpen] = useState(false);
  const resource = useResource(type, selectedId);
  const isListEmpty = useProject((project) => getResources(project, type).length === 0);
  const { startAdding, adderElement } = useAddResource(onSelect, starterSoundKind);

  function handlePress(): void {
    if (isListEmpty && MEDIA_TYPES.includes(type)) startAdding(type);
    else setIsOpen(true);
  }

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
        onPress={handlePress}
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
      {adderElement}
    </>
  );
}
