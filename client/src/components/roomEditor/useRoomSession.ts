import { useIsFocused } from '@react-navigation/native';
import { findResource, type Room } from '@spritefold/core';
import { useEffect, useState } from 'react';

import { RoomSession } from '../../editing/room/RoomSession';
import { useAppServices } from '../../services/AppServicesContext';
import { useApplyEdit, useProjectGetter } from '../../stores/useProject';

/** Returns the editor's session, which follows the project while this screen is in front. */
export function useRoomSession(
  initialRoom: Room,
  initialObjectId: string | undefined,
): RoomSession {
  const { projectStore } = useAppServices();
  const getProject = useProjectGetter();
  const applyEdit = useApplyEdit();
  const isFocused = useIsFocused();
  const [session] = useState(
    () => new RoomSession(getProject(), initialRoom, initialObjectId, applyEdit),
  );

  useEffect(() => {
    if (!isFocused) return undefined;
    function updateSession(): void {
      const project = getProject();
      const room = findResource(project, 'rooms', session.layout.room.id);
      if (room && project !== session.layout.project) session.setRoom(project, room);
    }
    updateSession();
    return projectStore.subscribe(updateSession);
  }, [session, projectStore, getProject, isFocused]);

  return session;
}
