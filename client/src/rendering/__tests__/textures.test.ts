import * as skia from '@shopify/react-native-skia';
import { buildProject, buildSprite } from '@spritefold/core/test';
import { DrawList, WHITE } from '@spritefold/engine';

import { decodePng, encodePng, encodeSolidPng } from '../../../test/mediaFiles';
import { trackSkiaObjects } from '../../../test/trackSkiaObjects';
import { describeTextureError, getTextureSize, loadTextures, renderPng } from '..';

function loadFiles(files) {
  return loadTextures(skia, Object.keys(files), async (fileUri) =>
    skia.Skia.Data.fromBytes(files[fileUri]),
  );
}

afterEach(() => jest.restoreAllMocks());

describe('loadTextures', () => {
  it('returns the images in the order of their files', async () => {
    const textures = await loadFiles({
      a: encodeSolidPng({ width: 3 }),
      b: encodeSolidPng({ width: 5 }),
    });

    expect(textures.map((texture) => getTextureSize(texture).width)).toEqual([3, 5]);
  });

  it('returns images whose transparent edges do not darken under smooth scaling', async () => {
    const bytes = encodePng(2, 1, (x) => (x === 0 ? [255, 255, 255, 255] : [0, 0, 0, 0]));
    const textures = await loadFiles({ a: bytes });
    const list = new DrawList();
    list.drawTransformedImage(0, 8, 0, 0, 1, 0, 0, WHITE, 1);

    const png = renderPng(list, { width: 16, height: 1 }, { skia, textures, scaling: 'smooth' });

    expect(decodePng(png).getPixel(8, 0).slice(0, 3)).toEqual([255, 255, 255]);
  });

  it('names the sprite of a damaged image', async () => {
    const project = buildProject({ sprites: [buildSprite({ id: 'hero' })] });

    const error = await loadFiles({ 'media/hero.png': Buffer.from('damaged') }).catch(
      (reason) => reason,
    );

    expect(describeTextureError(error, project)).toMatchObject({
      message: expect.stringContaining('“hero”'),
      location: { resourceId: 'hero' },
    });
  });

  it('disposes of the earlier images when one is damaged', async () => {
    const listLiveObjects = trackSkiaObjects();

    await expect(loadFiles({ a: encodeSolidPng(), b: Buffer.from('damaged') })).rejects.toThrow();

    expect(listLiveObjects()).toEqual([]);
  });

  it('refuses the image that exceeds MAX_TEXTURE_BYTES', async () => {
    const largestImage = {
      width: () => 4096,
      height: () => 4096,
      getImageInfo: () => ({}),
      dispose() {},
    };
    jest.spyOn(skia.Skia.Image, 'MakeImageFromEncoded').mockReturnValue(largestImage);
    const files = Object.fromEntries([...'abcdefgh'].map((name) => [name, Buffer.alloc(0)]));

    await expect(loadFiles(files)).rejects.toMatchObject({
      code: 'textureMemoryExceeded',
      fileUri: 'g',
    });
  });
});
