import type { Room } from '@spritefold/core';
import { useState } from 'react';

import { useResource } from '../../stores/useProject';
import { formatSize } from '../../text/formatting';
import { Workspace } from '../canvas';
import { EditorHeader, RemovedState } from '../resources';
import { InstanceListSheet } from './InstanceListSheet';
import { RoomCanvas } from './RoomCanvas';
import { RoomSettingsSheet } from './RoomSettingsSheet';
import { SelectionBar } from './SelectionBar';
import { SelectionSheet } from './SelectionSheet';
import { ToolPanel } from './ToolPanel';
import { useRoomSession } from './useRoomSession';
import { ViewControls } from './ViewControls';

interface RoomEditorProps {
  roomId: string;
  /** The object that the tray starts on. */
  objectId?: string;
}

export function RoomEditor({ roomId, objectId }: RoomEditorProps) {
  const room = useResource('rooms', roomId);
  return room ? (
    <ExistingRoomEditor room={room} objectId={objectId} />
  ) : (
    <RemovedState noun="room" />
  );
}

function ExistingRoomEditor({ room, objectId }: { room: Room; objectId?: string }) {
  const session = useRoomSession(room, objectId);
  const [sheet, setSheet] = useState<'settings' | 'selection' | 'instanceList'>();
  const closeSheet = () => setSheet(undefined);

  return (
    <>
      <EditorHeader
        type="rooms"
        resource={room}
        details={[formatSize(room), ...(room.is3d ? ['3D'] : [])]}
      />
      <Workspace
        canvas={<RoomCanvas session={session} />}
        onResize={(size) => session.setViewport(size)}
      >
        <ViewControls
          session={session}
          onOpenSettings={() => setSheet('settings')}
          onOpenInstanceList={() => setSheet('instanceList')}
        />
        <SelectionBar session={session} onOpenDetails={() => setSheet('selection')} />
      </Workspace>
      <ToolPanel session={session} />
      <RoomSettingsSheet isOpen={sheet === 'settings'} room={room} onClose={closeSheet} />
      <SelectionSheet isOpen={sheet === 'selection'} session={session} onClose={closeSheet} />
      <InstanceListSheet
        isOpen={sheet === 'instanceList'}
        room={room}
        session={session}
        onClose={closeSheet}
      />
    </>
  );
}
