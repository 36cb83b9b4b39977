import { getSpriteSize, type ResourceByType, type ResourceType } from '@spritefold/core';

import { formatDuration } from '../../text/formatDuration';
import { capitalizeText, formatCount, formatLineCount, formatSize } from '../../text/formatting';

const DETAIL_GETTERS: { [Type in ResourceType]: (resource: ResourceByType[Type]) => string[] } = {
  sprites: (sprite) => {
    if (sprite.frames.length === 0) return ['No frames'];
    return [formatSize(getSpriteSize(sprite)), formatCount(sprite.frames.length, 'frame')];
  },
  sounds: (sound) => [capitalizeText(sound.kind), formatDuration(sound.durationMs)],
  backgrounds: ({ tile, fitsHeight }) => {
    if (!tile) return ['Stretched'];
    return [fitsHeight ? 'Fitted to height' : 'Tiled'];
  },
  objects: (object) => [
    formatCount(object.events.length, 'event'),
    ...(object.solid ? ['Solid'] : []),
  ],
  rooms: (room) => [formatSize(room), `${room.instances.length}\u00A0placed`],
  scripts: (script) => [formatLineCount(script.code)],
};

/** Returns the line under a resource's name in a list. */
export function describeResource<Type extends ResourceType>(
  type: Type,
  resource: ResourceByType[Type],
): string {
  return DETAIL_GETTERS[type](resource).join(' · ');
}
