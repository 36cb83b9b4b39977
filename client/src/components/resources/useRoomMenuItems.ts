import { moveResource, updateSettings } from '@spritefold/core';

import { useApplyEdit, useProject } from '../../stores/useProject';
import type { MenuItem } from '../shared';

/** Returns the commands that set the playing order; none if `resourceId` is not a room. */
export function useRoomMenuItems(resourceId: string): MenuItem[] {
  const applyEdit = useApplyEdit();
  const roomCount = useProject((project) => project.rooms.length);
  const index = useProject((project) => project.rooms.findIndex(({ id }) => id === resourceId));
  const isFirstRoom = useProject((project) => project.settings.firstRoomId === resourceId);
  if (index < 0 || roomCount === 1) return [];

  return [
    {
      label: 'Start the game here',
      icon: 'flag-outline',
      isDisabled: isFirstRoom,
      onPress: () => applyEdit((project) => updateSettings(project, { firstRoomId: resourceId })),
    },
    {
      label: 'Move earlier',
      icon: 'arrow-up',
      isDisabled: index === 0,
      onPress: () => applyEdit((project) => moveResource(project, resourceId, index - 1)),
    },
    {
      label: 'Move later',
      icon: 'arrow-down',
      isDisabled: index === roomCount - 1,
      onPress: () => applyEdit((project) => moveResource(project, resourceId, index + 1)),
    },
  ];
}
