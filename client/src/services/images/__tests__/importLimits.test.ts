import { CancellationError, MAX_FRAME_COUNT, MAX_IMAGE_SIZE } from '@spritefold/core';
import { buildFrame, buildProject, buildRoom, buildSprite } from '@spritefold/core/test';

import { encodeGif } from '../../../../test/imageFiles';
import { encodePng, encodeSolidPng } from '../../../../test/mediaFiles';
import { prepareImageImport } from '../../../../test/prepareImageImport';

const RED = [255, 0, 0, 255];
const PNG = encodeSolidPng();
const THREE_FILES = { 'a.png': PNG, 'b.png': PNG, 'c.png': PNG };
const PHOTO = encodeSolidPng({ width: 800, height: 400 });

function buildProjectWithFrames(frameCount) {
  const frames = Array.from({ length: frameCount }, (_, order) => buildFrame({ order }));
  return buildProject({ sprites: [buildSprite({ frames })] });
}

function listFrameSizes(sprite) {
  return sprite.frames.map(({ width, height }) => [width, height]);
}

describe('a large image', () => {
  it.each([
    [100, [100, 50]],
    [101, [96, 48]],
  ])('%i wide, in a room 100 wide, is stored at %j', async (width, expectedSize) => {
    const project = buildProject({ rooms: [buildRoom({ width: 100 })] });
    const { importFiles, getTarget } = await prepareImageImport({ project });

    await importFiles({ 'photo.png': encodeSolidPng({ width, height: 50 }) });

    expect(listFrameSizes(getTarget())).toEqual([expectedSize]);
  });

  it('keeps its size if the user keeps the original', async () => {
    const { importFiles, getTarget, prompts } = await prepareImageImport();
    prompts.chooseSize.mockResolvedValue('original');

    await importFiles({ 'photo.png': PHOTO });

    expect(listFrameSizes(getTarget())).toEqual([[800, 400]]);
  });

  it('shrinks to the size of the sprite that it is added to', async () => {
    const { importFiles, getTarget } = await prepareImageImport({
      project: buildProjectWithFrames(1),
    });

    await importFiles({ 'photo.png': PHOTO });

    expect(listFrameSizes(getTarget())[1]).toEqual([32, 16]);
  });

  it('shares its scale with the other large images, but not with small ones', async () => {
    const { importFiles, getTarget } = await prepareImageImport();

    await importFiles({
      'a.png': PHOTO,
      'b.png': encodeSolidPng({ width: 400, height: 100 }),
      'c.png': PNG,
    });

    expect(getTarget().frames.map(({ width }) => width)).toEqual([96, 48, 32]);
  });

  it('stays transparent when it shrinks, with no dark fringe', async () => {
    const { importFiles, getTarget, readPng } = await prepareImageImport();

    await importFiles({ 'a.png': encodePng(960, 40, (x) => (x < 485 ? RED : [0, 0, 0, 0])) });

    const { getPixel } = await readPng(getTarget().frames[0]);
    const [edgeRed, , , edgeAlpha] = getPixel(48, 2);
    expect([getPixel(0, 2), getPixel(95, 2)[3], edgeRed]).toEqual([RED, 0, 255]);
    expect(edgeAlpha).toBeLessThan(255);
  });

  it('averages fine detail when it shrinks', async () => {
    const { importFiles, getTarget, readPng } = await prepareImageImport();
    const stripes = encodePng(1536, 64, (x) => [x % 4 === 0 ? 255 : 0, 0, 0, 255]);

    await importFiles({ 'a.png': stripes });

    const [red] = (await readPng(getTarget().frames[0])).getPixel(48, 2);
    expect(red).toBeCloseTo(255 / 4, -1);
  });

  it('shrinks to the size of a screen as a background', async () => {
    const target = { type: 'backgrounds', id: 'background1' };
    const { importFiles, getTarget, readPng } = await prepareImageImport({ target });

    await importFiles({ 'panorama.png': encodeSolidPng({ width: 8192, height: 8 }) });

    expect(await readPng(getTarget())).toMatchObject({ width: 2048, height: 2 });
  });

  it.each([
    [{ width: MAX_IMAGE_SIZE }, true],
    [{ width: MAX_IMAGE_SIZE + 1 }, false],
    [{ height: MAX_IMAGE_SIZE }, true],
    [{ height: MAX_IMAGE_SIZE + 1 }, false],
  ])('of %j is offered with canKeepOriginal %s', async (size, canKeepOriginal) => {
    const { importFiles, prompts } = await prepareImageImport();

    await importFiles({ 'a.png': encodeSolidPng(size) });

    expect(prompts.chooseSize).toHaveBeenCalledWith(expect.objectContaining({ canKeepOriginal }));
  });
});

describe('the frame limit', () => {
  it('accepts an animation that has MAX_FRAME_COUNT frames', async () => {
    const { importFiles, getTarget } = await prepareImageImport();

    await importFiles({ 'a.gif': encodeGif(Array(MAX_FRAME_COUNT).fill(RED)) });

    expect(getTarget().frames).toHaveLength(MAX_FRAME_COUNT);
  });

  it('refuses an animation that has one more', async () => {
    const { importFiles } = await prepareImageImport();

    const result = importFiles({ 'a.gif': encodeGif(Array(MAX_FRAME_COUNT + 1).fill(RED)) });

    await expect(result).rejects.toMatchObject({ code: 'tooManyFrames' });
  });

  it('refuses one file too many before decoding any', async () => {
    const project = buildProjectWithFrames(MAX_FRAME_COUNT - 2);
    const { importFiles, services } = await prepareImageImport({ project });
    const loadImage = jest.spyOn(services.imageCodec, 'loadImage');

    await expect(importFiles(THREE_FILES)).rejects.toMatchObject({ code: 'tooManyFrames' });
    expect(loadImage).not.toHaveBeenCalled();
  });

  it('lets a full sprite replace a frame', async () => {
    const { importFiles, getTarget } = await prepareImageImport({
      project: buildProjectWithFrames(MAX_FRAME_COUNT),
      target: { type: 'sprites', id: 'sprite1', frameIndex: 5 },
    });

    await importFiles({ 'a.png': encodeSolidPng({ width: 7 }) });

    expect(getTarget().frames[5].width).toBe(7);
  });
});

describe('an import that does not finish', () => {
  it.each([0, 1, 2])(
    'leaves nothing when a write fails after %i succeeded',
    async (successCount) => {
      const { pickFiles, imageImport, platform, getTarget, listMediaPaths } =
        await prepareImageImport();
      const files = await pickFiles(THREE_FILES);
      platform.faults.failOneWrite(successCount);

      await expect(imageImport.importFiles(files)).rejects.toThrow();

      expect([getTarget(), listMediaPaths()]).toEqual([undefined, []]);
    },
  );

  it.each([0.1, 0.5, 1])(
    'leaves nothing when it is cancelled at progress %d',
    async (cancelFraction) => {
      const controller = new AbortController();
      const onProgress = (fraction) => fraction >= cancelFraction && controller.abort();
      const options = { signal: controller.signal, onProgress };
      const { importFiles, getTarget, listMediaPaths } = await prepareImageImport({ options });

      await expect(importFiles(THREE_FILES)).rejects.toThrow(CancellationError);

      expect([getTarget(), listMediaPaths()]).toEqual([undefined, []]);
    },
  );

  it('is cancelled when the user dismisses the size offer', async () => {
    const { importFiles, prompts } = await prepareImageImport();
    prompts.chooseSize.mockResolvedValue(undefined);

    await expect(importFiles({ 'photo.png': PHOTO })).rejects.toThrow(CancellationError);
  });
});
