import { updateResource } from '@spritefold/core';

import { useApplyEdit, useProject } from '../../stores/useProject';
import { Banner } from '../shared';

/** Warns, in the form of a 3D action, that the game has no 3D room. */
export function Room3dHint() {
  const applyEdit = useApplyEdit();
  const rooms = useProject((project) => project.rooms);
  if (rooms.some((room) => room.is3d)) return null;

  function enable3d(): void {
    applyEdit((project) => updateResource(project, 'rooms', rooms[0].id, { is3d: true }));
  }

  return rooms.length === 1 ? (
    <Banner
      tone="warning"
      message="This needs a 3D room."
      action={{ label: 'Turn on 3D mode', onPress: enable3d }}
    />
  ) : (
    <Banner tone="warning" message="This needs a 3D room. Turn on 3D mode in a room’s settings." />
  );
}
