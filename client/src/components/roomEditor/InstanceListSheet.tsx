import type { Room } from '@spritefold/core';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { RoomSession } from '../../editing/room/RoomSession';
import { useProject } from '../../stores/useProject';
import { SPACING } from '../../theme';
import { ResourceRow } from '../resources';
import { Badge, Button, EmptyState, Sheet } from '../shared';

interface InstanceListSheetProps {
  isOpen: boolean;
  room: Room;
  session: RoomSession;
  onClose: () => void;
}

/** Finds, selects and places instances without touching the canvas. */
export function InstanceListSheet({ isOpen, room, session, onClose }: InstanceListSheetProps) {
  const objects = useProject((project) => project.objects);
  const objectId = useStore(session.store, (state) => state.objectId);

  function getObjectName(id: string): string {
    return objects.find((object) => object.id === id)?.name ?? '';
  }

  const placeButton = objectId !== undefined && (
    <Button
      label={`Place ${getObjectName(objectId)}`}
      icon="plus"
      onPress={() => {
        onClose();
        session.placeAtCenter(objectId);
      }}
    />
  );

  return (
    <Sheet
      isOpen={isOpen}
      layout="list"
      title="Placed objects"
      subtitle={`${room.instances.length} in ${room.name}`}
      footer={placeButton}
      onClose={onClose}
    >
      <FlatList
        data={room.instances}
        windowSize={5}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState
            icon="gesture-tap"
            title="Nothing here yet"
            message="Choose an object in the tray, then tap the room to place it."
          />
        }
        renderItem={({ item }) => (
          <ResourceRow
            type="objects"
            resource={{ id: item.objectId, name: getObjectName(item.objectId) }}
            description={`${item.x}, ${item.y}`}
            trailing={
              !session.layout.isInsideRoom(item) && <Badge text="Outside" color="warning" />
            }
            onPress={() => {
              onClose();
              session.revealInstance(item);
            }}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});
