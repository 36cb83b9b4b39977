import { MAX_ROOM_SIZE, type Room } from '@spritefold/core';

import { useEditorNavigation } from '../../navigation/useEditorNavigation';
import { useResourceUpdater } from '../../stores/useProject';
import { formatLineCount } from '../../text/formatting';
import { ResourcePickerRow, UsedByRow } from '../resources';
import { Button, ColorField, ListRow, NumberField, RowGroup, Sheet, SwitchRow } from '../shared';
import { SizeFields } from './SizeFields';
import { ViewSettings } from './ViewSettings';

interface RoomSettingsSheetProps {
  isOpen: boolean;
  room: Room;
  onClose: () => void;
}

export function RoomSettingsSheet({ isOpen, room, onClose }: RoomSettingsSheetProps) {
  const updateRoom = useResourceUpdater('rooms', room.id);
  const { openLocation } = useEditorNavigation();
  const startCode = room.startCode.trim();

  return (
    <Sheet
      isOpen={isOpen}
      title="Room settings"
      subtitle={room.name}
      footer={<Button label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <RowGroup>
        <SizeFields labels={['Width', 'Height']} size={room} onChange={updateRoom}>
          <NumberField
            label="Grid"
            isInteger
            minimum={1}
            maximum={MAX_ROOM_SIZE}
            value={room.gridSize}
            onChange={(gridSize, mergeKey) => updateRoom({ gridSize }, mergeKey)}
          />
        </SizeFields>
        <ResourcePickerRow
          label="Background"
          type="backgrounds"
          noneLabel="None"
          selectedId={room.backgroundId}
          onSelect={(backgroundId) => updateRoom({ backgroundId })}
        />
        <ResourcePickerRow
          label="Music"
          type="sounds"
          starterSoundKind="music"
          noneLabel="None"
          selectedId={room.musicId}
          onSelect={(musicId) => updateRoom({ musicId })}
        />
        <SwitchRow
          label="3D mode"
          description="Solid objects stand up as walls, and the background is the ground."
          value={room.is3d}
          onChange={(is3d) => updateRoom({ is3d })}
        />
      </RowGroup>
      <ViewSettings room={room} onChange={updateRoom} />
      <RowGroup>
        <ListRow
          title="Start code"
          value={startCode === '' ? 'None' : formatLineCount(startCode)}
          onPress={() => openLocation({ kind: 'roomStartCode', roomId: room.id })}
        />
        <UsedByRow resource={room} />
      </RowGroup>
      <ColorField
        label={room.is3d ? 'Sky colour' : 'Colour'}
        value={room.backgroundColor}
        onChange={(backgroundColor, mergeKey) => updateRoom({ backgroundColor }, mergeKey)}
      />
    </Sheet>
  );
}
