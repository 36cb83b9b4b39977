import { useIsFocused } from '@react-navigation/native';
import type { Room } from '@spritefold/core';
import { useCallback } from 'react';

import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useAppServices } from '../../services/AppServicesContext';
import { useProject, useProjectFiles } from '../../stores/useProject';
import { AsyncPicture } from '../shared';
import { ROOM_CROP_POSITION } from './roomCropPosition';

interface RoomPictureProps {
  room: Room;
}

/** Fills its parent with a room of the open project. A covered screen does not redraw it. */
export function RoomPicture({ room }: RoomPictureProps) {
  const { roomThumbnails } = useAppServices();
  const project = useProject((currentProject) => currentProject);
  const files = useProjectFiles();
  const loadUrl = useCallback(
    () => roomThumbnails.getUrl(project, room, files),
    [roomThumbnails, project, room, files],
  );
  const url = useAsyncValue(loadUrl, useIsFocused());
  return (
    <AsyncPicture url={url} fit="cover" position={room.is3d ? 'center' : ROOM_CROP_POSITION} />
  );
}
