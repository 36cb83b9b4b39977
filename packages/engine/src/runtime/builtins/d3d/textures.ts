import type { Game } from '../../Game';
import { NO_RESOURCE } from '../../handles';
import { getFrame } from '../../Resources';
import type { Texture } from '../../scene3d/sceneInputs';
import { type Builtin, defineFunction } from '../definition';

// A texture handle is a background's handle, or one from this range, which names a sprite's frame.
const FIRST_FRAME_HANDLE = 1_000_000;
const HANDLES_PER_SPRITE = 1000;

/** Returns undefined for a negative handle, which means no texture. */
export function findTexture({ resources }: Game, handle: number): Texture | undefined {
  if (handle < 0) return undefined;
  if (handle < FIRST_FRAME_HANDLE) return resources.getBackgroundFrame(handle);
  const sprite = resources.findSprite(
    Math.floor((handle - FIRST_FRAME_HANDLE) / HANDLES_PER_SPRITE),
  );
  return sprite && getFrame(sprite, handle % HANDLES_PER_SPRITE);
}

export const TEXTURE_BUILTINS: readonly Builtin[] = [
  defineFunction({
    name: 'background_get_texture',
    parameters: [{ name: 'background', type: 'background' }],
    returns: 'number',
    description: 'Gives a background as a texture for 3D shapes. The background itself works too.',
    example: 'd3d_draw_block(0, 0, 0, 32, 32, 32, background_get_texture(sky));',
    call: (game, _self, background) => {
      game.resources.getBackground(background);
      return background;
    },
  }),
  defineFunction({
    name: 'sprite_get_texture',
    parameters: [
      { name: 'sprite', type: 'sprite' },
      { name: 'frame', type: 'number' },
    ],
    returns: 'number',
    description: 'Gives one frame of a sprite as a texture for 3D shapes.',
    example: 'd3d_draw_billboard(x, y, 0, 32, 32, sprite_get_texture(hero, 0));',
    call: (game, _self, spriteHandle, position) => {
      const sprite = game.resources.findSprite(spriteHandle);
      if (!sprite) return NO_RESOURCE;
      const frameIndex = sprite.frames.indexOf(getFrame(sprite, position));
      return FIRST_FRAME_HANDLE + spriteHandle * HANDLES_PER_SPRITE + frameIndex;
    },
  }),
];
