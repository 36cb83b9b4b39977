import { StyleSheet } from 'react-native';

import { useAppNavigation } from '../../navigation/routes';
import { useRoomChoice } from '../resources';
import { Banner } from '../shared';

interface PlacementHintProps {
  objectId: string;
}

/** Leads to the Room editor with the object selected. */
export function PlacementHint({ objectId }: PlacementHintProps) {
  const navigation = useAppNavigation();
  const { chooseRoom, pickerElement } = useRoomChoice({
    title: 'Place in room',
    onSelect: openRoom,
  });

  function openRoom(roomId: string | undefined): void {
    if (roomId && navigation.isFocused()) navigation.push('RoomEditor', { roomId, objectId });
  }

  return (
    <>
      <Banner
        tone="info"
        message="Not in the game yet."
        action={{ label: 'Place in room', onPress: chooseRoom }}
        style={styles.banner}
      />
      {pickerElement}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: 0 },
});
