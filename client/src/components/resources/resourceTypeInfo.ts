import type { ResourceType } from '@spritefold/core';

import type { IconName } from '../shared';

interface ResourceTypeInfo {
  /** Lower case, for use inside a sentence. */
  noun: string;
  title: string;
  icon: IconName;
  explanation: string;
}

export const RESOURCE_TYPE_INFO: Record<ResourceType, ResourceTypeInfo> = {
  rooms: {
    noun: 'room',
    title: 'Rooms',
    icon: 'floor-plan',
    explanation: 'The levels and screens of your game.',
  },
  objects: {
    noun: 'object',
    title: 'Objects',
    icon: 'cube-outline',
    explanation: 'Things that act: a player, a wall, a coin.',
  },
  sprites: {
    noun: 'sprite',
    title: 'Sprites',
    icon: 'ghost-outline',
    explanation: 'Pictures and animations for your objects.',
  },
  sounds: {
    noun: 'sound',
    title: 'Sounds',
    icon: 'volume-high',
    explanation: 'Music and sound effects.',
  },
  backgrounds: {
    noun: 'background',
    title: 'Backgrounds',
    icon: 'image-outline',
    explanation: 'Scenery for rooms, and textures for 3D.',
  },
  scripts: {
    noun: 'script',
    title: 'Scripts',
    icon: 'code-braces',
    explanation: 'Code that you can run from anywhere. Optional.',
  },
};
