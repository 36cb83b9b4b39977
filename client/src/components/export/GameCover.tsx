import { findResource } from '@spritefold/core';
import { StyleSheet } from 'react-native';

import { useProject } from '../../stores/useProject';
import { RoomPicture } from '../resources/RoomPicture';
import { Card } from '../shared';

export function GameCover() {
  const room = useProject((project) =>
    findResource(project, 'rooms', project.settings.firstRoomId),
  );
  return <Card style={styles.cover}>{room && <RoomPicture room={room} />}</Card>;
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 1.85 },
});
