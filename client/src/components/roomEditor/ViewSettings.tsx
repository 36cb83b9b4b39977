import type { Room } from '@spritefold/core';
import { useWindowDimensions } from 'react-native';

import { useProject } from '../../stores/useProject';
import { getInitialRoomSize } from '../projects/initialRoomSize';
import { ResourcePickerRow } from '../resources';
import { RowGroup, SwitchRow } from '../shared';
import { SizeFields } from './SizeFields';

interface ViewSettingsProps {
  room: Room;
  onChange: (changes: Partial<Room>, mergeKey?: string) => void;
}

export function ViewSettings({ room, onChange }: ViewSettingsProps) {
  const orientation = useProject((project) => project.settings.orientation);
  const screenSize = getInitialRoomSize(useWindowDimensions(), orientation);
  const defaultViewSize = {
    width: Math.min(screenSize.width, room.width),
    height: Math.min(screenSize.height, room.height),
  };

  return (
    <RowGroup>
      <SwitchRow
        label="Scrolling view"
        description="Show one part of a large room at a time."
        value={room.viewSize !== undefined}
        onChange={(hasView) =>
          onChange({ viewSize: hasView ? defaultViewSize : undefined, followObjectId: undefined })
        }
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
