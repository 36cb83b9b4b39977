import type { Room } from '@spritefold/core';
import { useStore } from 'zustand';

import type { RoomSession } from '../../editing/room/RoomSession';
import { useResource } from '../../stores/useProject';
import { formatCount } from '../../text/formatting';
import { Button, Sheet } from '../shared';
import { PlacedInstanceList } from './PlacedInstanceList';

/** A longer object name does not fit the button on the narrowest phone. */
const MAX_BUTTON_NAME_LENGTH = 20;

interface InstanceListSheetProps {
  isOpen: boolean;
  room: Room;
  session: RoomSession;
  onClose: () => void;
}

/** Finds, selects and places instances without touching the canvas. */
export function InstanceListSheet({ isOpen, room, session, onClose }: InstanceListSheetProps) {
  const objectId = useStore(session.store, (state) => state.objectId);
  const object = useResource('objects', objectId);

  const placeButton = object && (
    <Button
      label={
        object.name.length <= MAX_BUTTON_NAME_LENGTH
          ? `Place ${object.name}`
          : 'Place the chosen object'
      }
      icon="plus"
      onPress={() => {
        onClose();
        session.placeAtCenter(object.id);
      }}
    />
  );

  return (
    <Sheet
      isOpen={isOpen}
      layout="list"
      title="Placed objects"
      subtitle={`${formatCount(room.instances.length, 'instance')} in this room`}
      footer={placeButton}
      onClose={onClose}
    >
      <PlacedInstanceList
        instances={room.instances}
        isInsideRoom={(instance) => session.layout.isInsideRoom(instance)}
        onSelect={(instance) => {
          onClose();
          session.revealInstance(instance);
        }}
      />
    </Sheet>
  );
}
