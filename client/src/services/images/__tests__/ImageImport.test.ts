import { STARTER_BACKGROUNDS, STARTER_SPRITES } from '@spritefold/content/starter';

import {
  convertToAnimatedWebp,
  convertToJpeg,
  encodeAnimatedPng,
  encodeGif,
} from '../../../../test/imageFiles';
import { encodePng, encodeSolidPng } from '../../../../test/mediaFiles';
import { prepareImageImport } from '../../../../test/prepareImageImport';

const RED = [255, 0, 0, 255];
const GREEN = [0, 255, 0, 255];
const BLUE = [0, 0, 255, 255];
const TRANSPARENT = [0, 0, 0, 0];
const COLORS = [RED, GREEN, BLUE];
const [RED_PNG, GREEN_PNG, BLUE_PNG] = COLORS.map((color) => encodeSolidPng({ color }));
const BACKGROUND_TARGET = { type: 'backgrounds', id: 'background1' };

async function readFrameColors({ getTarget, readPng }) {
  const images = await Promise.all(getTarget().frames.map(readPng));
  return images.map((image) => image.getPixel(0, 0));
}

describe('importing files', () => {
  it('orders frames by the numbers in their file names', async () => {
    const context = await prepareImageImport();

    await context.importFiles({
      'walk10.png': BLUE_PNG,
      'walk2.png': GREEN_PNG,
      'walk1.png': RED_PNG,
    });

    expect(await readFrameColors(context)).toEqual(COLORS);
  });

  it.each([
    [['walk_01.png', 'walk_02.png'], 'walk'],
    [['Héro run (1).png', 'Héro run (2).png'], 'Hero_run'],
    [['level2.png'], 'level2'],
    [['1000012345.png'], 'sprite1'],
  ])('names a sprite made of %j "%s"', async (fileNames, expectedName) => {
    const { importFiles, getTarget } = await prepareImageImport();

    await importFiles(Object.fromEntries(fileNames.map((name) => [name, RED_PNG])));

    expect(getTarget().name).toBe(expectedName);
  });

  it('imports the intact files and reports the damaged one', async () => {
    const context = await prepareImageImport();

    const { rejectedFiles } = await context.importFiles({
      'a.png': RED_PNG,
      'b.png': GREEN_PNG.subarray(0, GREEN_PNG.length / 2),
      'c.png': BLUE_PNG,
    });

    expect(rejectedFiles).toEqual([{ name: 'b.png', fault: 'damaged' }]);
    expect(await readFrameColors(context)).toEqual([RED, BLUE]);
  });

  it('creates no sprite when every file is rejected', async () => {
    const { importFiles, getProject } = await prepareImageImport();

    await importFiles({ 'notes.png': Buffer.from('text, and not an image') });

    expect(getProject().sprites).toEqual([]);
  });

  it('is one undo step', async () => {
    const { importFiles, getProject, getState } = await prepareImageImport();
    const originalProject = getProject();
    await importFiles({ 'a.png': RED_PNG, 'b.gif': encodeGif(COLORS) });

    getState().undoEdit();

    expect(getProject()).toBe(originalProject);
  });

  it('stores the pixels of a rotated photo upright', async () => {
    const { importFiles, getTarget, services, files } = await prepareImageImport();
    const sidewaysPng = encodePng(64, 32, (x) => (x < 32 ? RED : BLUE));

    await importFiles({ 'photo.jpg': convertToJpeg(sidewaysPng, 6) });

    const path = files.getPath(getTarget().frames[0].fileUri);
    const { width, height, data } = await services.imageCodec.loadPixels(path);
    const isRed = (x, y) => data[(y * width + x) * 4] > 200;
    expect([width, height, isRed(31, 0), isRed(0, 63)]).toEqual([32, 64, true, false]);
  });

  it('leaves the EXIF data of a photo out of the project', async () => {
    const { importFiles, getTarget, files } = await prepareImageImport();

    await importFiles({ 'photo.jpg': convertToJpeg(RED_PNG) });

    const storedBytes = Buffer.from(await files.readBytes(getTarget().frames[0].fileUri));
    expect(storedBytes.includes('Exif')).toBe(false);
  });

  it('reports progress that rises to 1', async () => {
    const fractions = [];
    const options = { onProgress: (fraction) => fractions.push(fraction) };
    const { importFiles } = await prepareImageImport({ options });

    await importFiles({ 'a.png': RED_PNG, 'b.gif': encodeGif(COLORS) });

    expect(fractions).toEqual([...new Set([...fractions, 1])].sort());
  });
});

describe('importing an animation', () => {
  it.each([
    ['a GIF', encodeGif(COLORS, { frameDurationMs: 80 }), 12.5],
    ['a GIF that plays once', encodeGif(COLORS, { frameDurationMs: 500, isLooping: false }), 2],
    ['a GIF without durations', encodeGif(COLORS, { frameDurationMs: 0 }), 10],
    [
      'a PNG',
      encodeAnimatedPng(
        COLORS.map((color) => ({ colors: [color] })),
        { frameDurationMs: 200 },
      ),
      5,
    ],
    ['a WebP', convertToAnimatedWebp([RED_PNG, GREEN_PNG, BLUE_PNG], 32, 250), 4],
    [
      'a WebP above the fps limit',
      convertToAnimatedWebp([RED_PNG, GREEN_PNG, BLUE_PNG], 32, 12),
      60,
    ],
  ])('takes the frames and the rate of %s', async (_description, bytes, expectedFps) => {
    const context = await prepareImageImport();

    await context.importFiles({ animation: bytes });

    expect(await readFrameColors(context)).toEqual(COLORS);
    expect(context.getTarget().animFps).toBe(expectedFps);
  });

  it('gives a background the first frame only', async () => {
    const { importFiles, getTarget, readPng, listMediaPaths } = await prepareImageImport({
      target: BACKGROUND_TARGET,
    });

    await importFiles({ 'sky.gif': encodeGif(COLORS) });

    expect((await readPng(getTarget())).getPixel(0, 0)).toEqual(RED);
    expect(listMediaPaths()).toHaveLength(1);
  });
});

describe('importing an animated PNG', () => {
  it.each([
    ['keeps', 0, GREEN],
    ['clears', 1, TRANSPARENT],
    ['restores', 2, RED],
  ])('%s the region of a frame whose disposeOp is %i', async (_verb, disposeOp, expectedColor) => {
    const context = await prepareImageImport();
    const frames = [
      { colors: [RED, RED] },
      { colors: [GREEN], disposeOp },
      { colors: [BLUE], x: 1 },
    ];

    await context.importFiles({ 'a.png': encodeAnimatedPng(frames) });

    expect(await readFrameColors(context)).toEqual([RED, GREEN, expectedColor]);
  });

  it.each([
    ['replaces', 0, TRANSPARENT],
    ['keeps', 1, RED],
  ])(
    '%s what is under a transparent pixel whose blendOp is %i',
    async (_verb, blendOp, expectedColor) => {
      const context = await prepareImageImport();
      const frames = [{ colors: [RED] }, { colors: [TRANSPARENT], blendOp }];

      await context.importFiles({ 'a.png': encodeAnimatedPng(frames) });

      expect(await readFrameColors(context)).toEqual([RED, expectedColor]);
    },
  );

  it('leaves out a fallback image that is not part of the animation', async () => {
    const context = await prepareImageImport();
    const frames = [{ colors: [GREEN] }, { colors: [BLUE] }];

    await context.importFiles({ 'a.png': encodeAnimatedPng(frames, { fallbackColors: [RED] }) });

    expect(await readFrameColors(context)).toEqual([GREEN, BLUE]);
  });
});

describe('importing a sprite sheet', () => {
  it('stores each chosen cell as a frame, also from a strip longer than a frame may be', async () => {
    const context = await prepareImageImport();
    const strip = encodePng(6000, 1, (x) => COLORS[Math.floor(x / 2000)]);
    const [file] = await context.pickFiles({ 'strip.png': strip });
    context.prompts.chooseCells.mockResolvedValue(
      [0, 4000].map((x) => ({ x, y: 0, width: 2000, height: 1 })),
    );

    await context.imageImport.importSheet(file);

    expect(await readFrameColors(context)).toEqual([RED, BLUE]);
  });
});

describe('importing from the starter library', () => {
  const fox = STARTER_SPRITES.find(({ name }) => name === 'fox_idle');

  it('takes the name, rate and collision box of a sprite', async () => {
    const { imageImport, getTarget } = await prepareImageImport();

    await imageImport.importStarter(fox);

    const { name, animFps, collisionBox } = fox;
    expect(getTarget()).toMatchObject({ name, animFps, collisionBox });
  });

  it('stores once a file that several frames show', async () => {
    const { imageImport, getTarget, listMediaPaths } = await prepareImageImport();
    const [firstAsset, secondAsset] = new Set(fox.frames);

    await imageImport.importStarter({ ...fox, frames: [firstAsset, secondAsset, firstAsset] });

    expect([getTarget().frames.length, listMediaPaths().length]).toEqual([3, 2]);
  });

  it.each([
    ['scenes', true],
    ['textures', false],
  ])('tiles one of the %s with fitsHeight %s', async (category, fitsHeight) => {
    const { imageImport, getTarget } = await prepareImageImport({ target: BACKGROUND_TARGET });

    await imageImport.importStarter(
      STARTER_BACKGROUNDS.find((starter) => starter.category === category),
    );

    expect(getTarget()).toMatchObject({ tile: true, fitsHeight });
  });
});
