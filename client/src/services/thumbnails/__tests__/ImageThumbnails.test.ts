import { decodePng, encodePng, encodeSolidPng } from '../../../../test/mediaFiles';
import { openTestProject } from '../../../../test/openTestProject';

const RED = [255, 0, 0, 255];
const BLUE = [0, 0, 255, 255];

async function createThumbnailUrl(imageBytes) {
  const { services, files } = await openTestProject();
  return services.imageThumbnails.getUrl(files.getPath(await files.addBytes(imageBytes, 'png')));
}

function decodeDataUrl(url) {
  return decodePng(Buffer.from(url.split(',')[1], 'base64'));
}

describe('ImageThumbnails', () => {
  it('enlarges a small image without blending neighbouring pixels', async () => {
    const url = await createThumbnailUrl(encodePng(2, 1, (x) => (x === 0 ? RED : BLUE)));

    const { width, getPixel } = decodeDataUrl(url);
    expect([width, getPixel(127, 0), getPixel(128, 0)]).toEqual([256, RED, BLUE]);
  });

  it('enlarges an image while storage is full', async () => {
    const { services, files, platform } = await openTestProject();
    const path = files.getPath(await files.addBytes(encodeSolidPng(), 'png'));
    platform.faults.failAllWrites();

    const url = await services.imageThumbnails.getUrl(path);

    expect(decodeDataUrl(url).width).toBe(256);
  });

  it('rejects a file that is not an image', async () => {
    await expect(createThumbnailUrl(Buffer.from('text'))).rejects.toThrow('cannot decode image');
  });
});
