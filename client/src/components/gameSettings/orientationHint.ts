import { findResource, type Project } from '@spritefold/core';

/** Returns advice if the first room's view has the other orientation than the screen. */
export function getOrientationHint(project: Project): string | undefined {
  const { firstRoomId, orientation } = project.settings;
  const room = findResource(project, 'rooms', firstRoomId);
  if (!room) return undefined;

  const { width, height } = room.viewSize ?? room;
  const isPortrait = orientation === 'portrait';
  if (isPortrait ? width <= height : height <= width) return undefined;
  return `The first room is ${isPortrait ? 'wide' : 'tall'}, so it plays between black bars. Change its size or view in Room settings.`;
}
