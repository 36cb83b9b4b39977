import * as skia from '@shopify/react-native-skia';

import { encodeSolidPng } from '../../../test/mediaFiles';
import { trackSkiaObjects } from '../../../test/trackSkiaObjects';
import { LazyTextures } from '../LazyTextures';

const BYTES_BY_URI = { intact: encodeSolidPng(), damaged: Buffer.from('damaged') };

function createTextures(onRead = () => {}) {
  async function loadData(fileUri) {
    onRead();
    return skia.Skia.Data.fromBytes(BYTES_BY_URI[fileUri]);
  }
  return new LazyTextures(skia, loadData, () => {});
}

afterEach(() => jest.restoreAllMocks());

it.each([
  [['intact'], true],
  [['intact', 'damaged'], false],
])('resolves loadAll(%j) to %s', async (fileUris, expectedResult) => {
  expect(await createTextures().loadAll(fileUris)).toBe(expectedResult);
});

it('loads an image that follows a damaged one', async () => {
  const textures = createTextures();

  await textures.loadAll(['damaged', 'intact']);

  expect(textures.findTexture('intact')).toEqual({ textureIndex: 0, width: 32, height: 32 });
});

it('disposes of an image whose load ends after dispose', async () => {
  const listLiveTypes = trackSkiaObjects();
  const textures = createTextures(() => textures.dispose());

  await textures.loadAll(['intact']);

  expect(listLiveTypes()).toEqual([]);
});
