import type {
  BackgroundDefinition,
  FrameDefinition,
  GameDefinition,
  RoomDefinition,
  SoundDefinition,
  SpriteDefinition,
} from './GameDefinition';
import type { GameHost } from './GameHost';
import { NO_RESOURCE } from './handles';
import { GameError } from './script/GameError';

/** `typeName` is the creator's word for the resource, such as "sprite". */
export function requireResource<Resource>(
  resources: readonly Resource[],
  handle: number,
  typeName: string,
): Resource {
  const resource = resources[handle];
  if (resource !== undefined) return resource;
  throw new GameError('noSuchResource', `handle ${handle} is not a ${typeName}`, {
    expected: typeName,
    actual: handle,
  });
}

/** Returns the frame at `position`, which wraps around. `sprite` must have a frame. */
export function getFrame({ frames }: SpriteDefinition, position: number): FrameDefinition {
  const index = Math.floor(position) % frames.length;
  return frames[index < 0 ? index + frames.length : index];
}

/** Looks up resources by handle. The `get…` methods throw a `GameError` for an invalid one. */
export class Resources {
  constructor(
    private readonly definition: GameDefinition,
    private readonly host: Pick<GameHost, 'getTextureSize'>,
  ) {}

  getSprite(handle: number): SpriteDefinition {
    return requireResource(this.definition.sprites, handle, 'sprite');
  }

  /** Returns undefined for a negative handle, which means no sprite, and for one with no frames. */
  findSprite(handle: number): SpriteDefinition | undefined {
    if (handle < 0) return undefined;
    const sprite = this.getSprite(handle);
    return sprite.frames.length > 0 ? sprite : undefined;
  }

  /** Validates a handle for `sprite_index` or `mask_index`, where a negative one means none. */
  toSpriteIndex(handle: number): number {
    if (handle < 0) return NO_RESOURCE;
    this.getSprite(handle);
    return handle;
  }

  getSound(handle: number): SoundDefinition {
    return requireResource(this.definition.sounds, handle, 'sound');
  }

  getBackground(handle: number): BackgroundDefinition {
    return requireResource(this.definition.backgrounds, handle, 'background');
  }

  getBackgroundFrame(handle: number): FrameDefinition {
    const { textureIndex } = this.getBackground(handle);
    const { width, height } = this.host.getTextureSize(textureIndex);
    return { textureIndex, width, height };
  }

  getRoom(handle: number): RoomDefinition {
    return requireResource(this.definition.rooms, handle, 'room');
  }
}
