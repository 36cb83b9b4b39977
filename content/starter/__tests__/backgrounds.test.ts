import { STARTER_BACKGROUNDS } from '..';
import { readPngSize } from '../../test/mediaFiles';

const MIN_PREVIEW_HEIGHT = 192;

describe.each(STARTER_BACKGROUNDS)('background $name', ({ image, preview, width, height }) => {
  it('declares the size of its image', () => {
    expect(readPngSize(image)).toEqual({ width, height });
  });

  it('has a preview of at least MIN_PREVIEW_HEIGHT', () => {
    expect(readPngSize(preview).height).toBeGreaterThanOrEqual(MIN_PREVIEW_HEIGHT);
  });
});
