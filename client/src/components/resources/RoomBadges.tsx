import { findResource } from '@spritefold/core';

import { useProject } from '../../stores/useProject';
import { Badge } from '../shared';

interface RoomBadgesProps {
  roomId: string;
}

export function RoomBadges({ roomId }: RoomBadgesProps) {
  const isFirst = useProject((project) => project.settings.firstRoomId === roomId);
  const is3d = useProject((project) => findResource(project, 'rooms', roomId)?.is3d);
  return (
    <>
      {isFirst && <Badge text="First" color="success" />}
      {is3d && <Badge text="3D" color="drawActions" />}
    </>
  );
}
