import { buildProject, buildSound, buildSprite } from '../../../test';
import { describePackageError, verifyPackageMedia } from '..';

const project = buildProject({ sprites: [buildSprite()], sounds: [buildSound()] });

function getMessage(imageSize, isPlayable) {
  const inspector = {
    measureImage: async () => imageSize,
    isSoundPlayable: async () => isPlayable,
  };
  return verifyPackageMedia(project, inspector).catch(describePackageError);
}

it('accepts media that decodes at its declared size', async () => {
  expect(await getMessage({ width: 32, height: 32 }, true)).toBeUndefined();
});

it.each([
  ['a damaged image', undefined, true, 'can’t be opened. (media/sprite1.png)'],
  ['a damaged sound', { width: 32, height: 32 }, false, 'can’t be opened. (media/sound1.wav)'],
  ['a frame of another size', { width: 32, height: 33 }, true, 'not the size'],
  ['an image past the limit', { width: 4097, height: 32 }, true, '4096 × 4096'],
])('refuses %s', async (_, imageSize, isPlayable, expectedText) => {
  expect(await getMessage(imageSize, isPlayable)).toContain(expectedText);
});
