import type { Room } from '@spritefold/core';
import { useWindowDimensions } from 'react-native';

import { findPlayerObjectId } from '../../editing/room/findPlayerObjectId';
import { useProject, useProjectGetter } from '../../stores/useProject';
import { getInitialRoomSize } from '../projects/initialRoomSize';
import { ResourcePickerRow } from '../resources';
import { RowGroup, SwitchRow } from '../shared';
import { SizeFields } from './SizeFields';

interface ViewSettingsProps {
  room: Room;
  onChange: (changes: Partial<Room>, mergeKey?: string) => void;
}

export function ViewSettings({ room, onChange }: ViewSettingsProps) {
  const getProject = useProjectGetter();
  const orientation = useProject((project) => project.settings.orientation);
  const screenSize = getInitialRoomSize(useWindowDimensions(), orientation);
  const defaultViewSize = {
    width: Math.min(screenSize.width, room.width),
    height: Math.min(screenSize.height, room.height),
  };

  function setViewEnabled(isEnabled: boolean): void {
    onChange({
      viewSize: isEnabled ? defaultViewSize : undefined,
      followObjectId: isEnabled ? findPlayerObjectId(getProject(), room) : undefined,
    });
  }

  return (
    <RowGroup>
      <SwitchRow
        label="Scrolling view"
        description="Show one part of a large room at a time."
        value={room.viewSize !== undefined}
        onChange={setViewEnabled}
      />
      {room.viewSize && (
        <SizeFields
          labels={['View width', 'View height']}
          size={room.viewSize}
          onChange={(viewSize, mergeKey) => onChange({ viewSize }, mergeKey)}
        />
      )}
      {room.viewSize && (
        <ResourcePickerRow
          label="Follow"
          type="objects"
          noneLabel="Nothing"
          selectedId={room.followObjectId}
          onSelect={(followObjectId) => onChange({ followObjectId })}
        />
      )}
    </RowGroup>
  );
}
