import { MAX_IMAGE_BYTES } from '@spritefold/core';

import {
  convertToAnimatedWebp,
  convertToJpeg,
  encodeAnimatedPng,
  encodeGif,
} from '../../../../test/imageFiles';
import { encodePng } from '../../../../test/mediaFiles';
import { prepareImageImport } from '../../../../test/prepareImageImport';

const PNG = encodePng(64, 64, (x, y) => [(x * y * 7) % 256, (x * 31) % 256, (y * 17) % 256, 255]);
const JPEG = convertToJpeg(PNG);
const FRAME_COLORS = [
  [255, 0, 0, 255],
  [0, 255, 0, 255],
  [0, 0, 255, 255],
  [0, 0, 0, 255],
];
const ANIMATED_PNG = encodeAnimatedPng(FRAME_COLORS.map((color) => ({ colors: [color] })));
const FILES = [
  { format: 'png', frameCount: 1, bytes: PNG },
  { format: 'jpeg', frameCount: 1, bytes: JPEG },
  { format: 'apng', frameCount: 4, bytes: ANIMATED_PNG },
  { format: 'gif', frameCount: 4, bytes: encodeGif(FRAME_COLORS) },
  { format: 'webp', frameCount: 3, bytes: convertToAnimatedWebp([PNG, PNG, PNG], 64, 100) },
];

describe('ImageInspector', () => {
  let context;

  beforeEach(async () => {
    context = await prepareImageImport();
  });

  async function inspectBytes(bytes) {
    const [file] = await context.pickFiles({ 'picture.jpg': bytes });
    return context.services.imageInspector.inspectFile(file.path);
  }

  it.each(FILES)('recognizes $format by its content', async ({ bytes, ...details }) => {
    expect(await inspectBytes(bytes)).toMatchObject(details);
  });

  it.each(FILES)('reports $format that is cut in half as damaged', async ({ bytes }) => {
    expect(await inspectBytes(bytes.subarray(0, bytes.length / 2))).toEqual({ fault: 'damaged' });
  });

  it.each(FILES)(
    'accepts $format with extra bytes after its end',
    async ({ bytes, ...details }) => {
      expect(await inspectBytes(Buffer.concat([bytes, Buffer.alloc(20)]))).toMatchObject(details);
    },
  );

  it('reports a PNG whose pixel data is overwritten as damaged', async () => {
    const bytes = Buffer.from(PNG).fill(0xff, 100, PNG.length - 100);

    expect(await inspectBytes(bytes)).toEqual({ fault: 'damaged' });
  });

  it.each([
    ['GIF', encodeGif(FRAME_COLORS), 4],
    ['WebP', convertToAnimatedWebp([PNG, PNG], 64, 100), 500],
  ])(
    'reports a looping %s whose last frame is overwritten as damaged',
    async (_format, file, tailLength) => {
      const bytes = file.fill(0xff, file.length - tailLength, file.length - 2);

      expect(await inspectBytes(bytes)).toEqual({ fault: 'damaged' });
    },
  );

  it('reports an animated PNG whose last frame is overwritten as damaged', async () => {
    const offset = ANIMATED_PNG.lastIndexOf('fdAT') + 10;
    const bytes = Buffer.from(ANIMATED_PNG).fill(0xff, offset, offset + 2);

    expect(await inspectBytes(bytes)).toEqual({ fault: 'damaged' });
  });

  it.each([
    ['missing', Buffer.alloc(0)],
    ['overwritten with other data', Buffer.alloc(512, 'data\xff', 'latin1')],
  ])('reports a JPEG whose middle is %s as damaged', async (_description, replacement) => {
    const offset = JPEG.length / 2;
    const bytes = Buffer.concat([
      JPEG.subarray(0, offset),
      replacement,
      JPEG.subarray(offset + 512),
    ]);

    expect(await inspectBytes(bytes)).toEqual({ fault: 'damaged' });
  });

  it('accepts a JPEG that has padding before its end marker', async () => {
    const bytes = Buffer.concat([JPEG.subarray(0, -2), Buffer.alloc(500), JPEG.subarray(-2)]);

    expect(await inspectBytes(bytes)).toMatchObject({ format: 'jpeg' });
  });

  it('reports an empty file as damaged', async () => {
    expect(await inspectBytes(Buffer.alloc(0))).toEqual({ fault: 'damaged' });
  });

  it('reports HEIC as an unsupported format', async () => {
    const bytes = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');

    expect(await inspectBytes(bytes)).toEqual({ fault: 'unsupportedFormat' });
  });

  it.each([
    [MAX_IMAGE_BYTES, undefined],
    [MAX_IMAGE_BYTES + 1, 'fileTooLarge'],
  ])('gives a file of %i bytes the fault %s', async (sizeBytes, expectedFault) => {
    jest.spyOn(context.platform.fileSystem, 'getFileSize').mockResolvedValue(sizeBytes);

    expect((await inspectBytes(PNG)).fault).toBe(expectedFault);
  });

  it.each([
    [8192, 6144, undefined],
    [8192, 6145, 'tooManyPixels'],
  ])('gives an image of %i × %i pixels the fault %s', async (width, height, expectedFault) => {
    jest.spyOn(context.services.imageCodec, 'measureImage').mockResolvedValue({ width, height });

    expect((await inspectBytes(PNG)).fault).toBe(expectedFault);
  });
});
