import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAppNavigation } from '../../navigation/routes';
import { useProjectGetter } from '../../stores/useProject';
import { ResourcePickerSheet } from '../resources';
import { Banner } from '../shared';

interface PlacementHintProps {
  objectId: string;
}

/** Leads to the Room editor with the object selected. */
export function PlacementHint({ objectId }: PlacementHintProps) {
  const navigation = useAppNavigation();
  const getProject = useProjectGetter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openRoom(roomId: string | undefined): void {
    if (roomId && navigation.isFocused()) navigation.push('RoomEditor', { roomId, objectId });
  }

  function chooseRoom(): void {
    const { rooms } = getProject();
    if (rooms.length === 1) openRoom(rooms[0].id);
    else setIsPickerOpen(true);
  }

  return (
    <>
      <Banner
        tone="info"
        message="Not in the game yet."
        action={{ label: 'Place in room', onPress: chooseRoom }}
        style={styles.banner}
      />
      <ResourcePickerSheet
        isOpen={isPickerOpen}
        title="Place in room"
        type="rooms"
        onSelect={openRoom}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: 0 },
});
