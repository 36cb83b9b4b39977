import { STARTER_SPRITES, type StarterSprite } from '@spritefold/content/starter';
import {
  createObject,
  findResource,
  type GameObject,
  generateId,
  getUniqueResourceName,
  type Project,
  type Room,
  type Sprite,
} from '@spritefold/core';

/** A sprite from the starter library has its starter's name, with a number if that was taken. */
function findStarter(sprite: Sprite): StarterSprite | undefined {
  const stem = sprite.name.replace(/\d+$/, '');
  return STARTER_SPRITES.find(({ name }) => name === stem);
}

/** Returns an object named after its sprite. It is solid if the sprite is a starter block. */
export function createObjectForSprite(project: Project, spriteId: string | undefined): GameObject {
  const sprite = findResource(project, 'sprites', spriteId);
  if (!sprite) return createObject({ name: getUniqueResourceName(project, 'objects') });

  const starter = findStarter(sprite);
  // The sprites of a character are named `<character>_<pose>`.
  const preferredName =
    starter?.category === 'characters' ? sprite.name.split('_')[0] : sprite.name;
  const name = getUniqueResourceName(project, 'objects', preferredName);
  const { isSolid = false, isOneWay = false } = starter ?? {};
  return createObject({ name, spriteId, solid: isSolid, isOneWay });
}

/** Returns a room with the settings of the last room, and without its instances and start code. */
export function createNextRoom(project: Project): Room {
  const lastRoom = project.rooms[project.rooms.length - 1];
  const preferredName = /\d$/.test(lastRoom.name) ? lastRoom.name : undefined;
  const name = getUniqueResourceName(project, 'rooms', preferredName);
  return { ...lastRoom, id: generateId(), name, instances: [], startCode: '' };
}
