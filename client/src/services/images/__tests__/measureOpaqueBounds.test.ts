import { encodePng } from '../../../../test/mediaFiles';
import { openTestProject } from '../../../../test/openTestProject';
import { measureOpaqueBounds } from '../measureOpaqueBounds';

/** Each of `dots` is the one visible pixel of an image. */
async function measureDots(dots) {
  const { services, files } = await openTestProject();
  const paths = [];
  for (const { x: dotX, y: dotY, alpha } of dots) {
    const bytes = encodePng(8, 6, (x, y) => [0, 0, 0, x === dotX && y === dotY ? alpha : 0]);
    paths.push(files.getPath(await files.addBytes(bytes, 'png')));
  }
  return measureOpaqueBounds(services.imageCodec, paths);
}

describe('measureOpaqueBounds', () => {
  it('surrounds the opaque pixels of every image', async () => {
    const bounds = await measureDots([
      { x: 2, y: 5, alpha: 255 },
      { x: 7, y: 1, alpha: 128 },
    ]);

    expect(bounds).toEqual({ x: 2, y: 1, width: 6, height: 5 });
  });

  it('finds nothing in an image whose pixels are too faint to see', async () => {
    expect(await measureDots([{ x: 2, y: 2, alpha: 3 }])).toBeUndefined();
  });
});
