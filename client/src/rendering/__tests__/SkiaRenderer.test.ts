import { readFileSync } from 'node:fs';

import * as skia from '@shopify/react-native-skia';
import {
  BLACK,
  BlendMode,
  DrawList,
  FILLED,
  Font,
  NO_TEXTURE,
  packColor,
  WHITE,
} from '@spritefold/engine';

import { decodePng, encodePng } from '../../../test/mediaFiles';
import { trackSkiaObjects } from '../../../test/trackSkiaObjects';
import { FramePictures, renderPng, TextPainter } from '..';

const RED = [255, 0, 0, 255];
const BLUE = [0, 0, 255, 255];
const GREEN = [0, 255, 0, 255];
const TRANSPARENT = [0, 0, 0, 0];
const IDENTITY = [1, 0, 0, 0, 1, 0, 0, 0, 1];

/** 8 × 8 pixels each. */
const RED_BLUE_TEXTURE = 0;
const WHITE_TRANSPARENT_TEXTURE = 1;

// CanvasKit is loaded outside Jest's sandbox, and ignores vertex colours of another realm's type.
globalThis.Float32Array = globalThis.CanvasKit.BLACK.constructor;

function createTexture(leftColor, rightColor) {
  const bytes = encodePng(8, 8, (x) => (x < 4 ? leftColor : rightColor));
  return skia.Skia.Image.MakeImageFromEncoded(skia.Skia.Data.fromBytes(bytes));
}

const textures = [createTexture(RED, BLUE), createTexture([255, 255, 255, 255], TRANSPARENT)];
const fontPath = require.resolve('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf');
const fontFile = skia.Skia.Data.fromBytes(readFileSync(fontPath));
const textPainter = new TextPainter(skia, [fontFile, fontFile, fontFile]);

/** Returns the 32 × 32 image of the commands that `recordCommands` records. */
function renderCommands(recordCommands, scaling = 'crisp') {
  const list = new DrawList();
  recordCommands(list);
  return decodePng(
    renderPng(list, { width: 32, height: 32 }, { skia, textures, textPainter, scaling }),
  );
}

function createSquare(size, leftFog = 0, rightFog = leftFog) {
  return [0, 0, leftFog, size, 0, rightFog, size, size, rightFog, 0, size, leftFog];
}

function matchColor(color) {
  return color.map((channel) => expect.closeTo(channel, -1));
}

describe('images', () => {
  it('draws an image at its position', () => {
    const { getPixel } = renderCommands((list) => list.drawImage(RED_BLUE_TEXTURE, 10, 20));

    expect([getPixel(9, 20), getPixel(10, 20), getPixel(17, 27)]).toEqual([TRANSPARENT, RED, BLUE]);
  });

  it('mirrors an image with a negative scale', () => {
    const { getPixel } = renderCommands((list) =>
      list.drawTransformedImage(RED_BLUE_TEXTURE, -1, 0, 0, 1, 8, 0, WHITE, 1),
    );

    expect([getPixel(0, 0), getPixel(7, 0)]).toEqual([BLUE, RED]);
  });

  it('multiplies an image by its tint and alpha', () => {
    const tint = packColor(255, 128, 0);

    const { getPixel } = renderCommands((list) =>
      list.drawTransformedImage(WHITE_TRANSPARENT_TEXTURE, 1, 0, 0, 1, 0, 0, tint, 0.5),
    );

    expect(getPixel(0, 0)).toEqual(matchColor([255, 128, 0, 128]));
  });

  it.each([
    ['crisp', RED],
    ['smooth', [159, 0, 96, 255]],
  ])('enlarges an image with %s scaling', (scaling, expectedColor) => {
    const recordCommands = (list) =>
      list.drawTransformedImage(RED_BLUE_TEXTURE, 4, 0, 0, 4, 0, 0, WHITE, 1);

    expect(renderCommands(recordCommands, scaling).getPixel(15, 8)).toEqual(
      matchColor(expectedColor),
    );
  });

  it('draws only a region of an image', () => {
    const { getPixel } = renderCommands((list) =>
      list.drawImageRegion(RED_BLUE_TEXTURE, 4, 0, 2, 2, 0, 0, WHITE, 1),
    );

    expect([getPixel(0, 0), getPixel(2, 0)]).toEqual([BLUE, TRANSPARENT]);
  });

  it('repeats a tiled image on both sides of its origin', () => {
    const { getPixel } = renderCommands((list) =>
      list.drawTiledImage(RED_BLUE_TEXTURE, 0, 0, 32, 32, 2, 0, WHITE, 1),
    );

    expect([getPixel(1, 0), getPixel(2, 0), getPixel(26, 31)]).toEqual([BLUE, RED, RED]);
  });
});

describe('shapes', () => {
  const green = packColor(0, 255, 0);

  it.each([
    ['drawRectangle', [4, 4, 8, 8, 0, FILLED], [4, 4], [12, 4]],
    ['drawRectangle', [4, 4, 16, 16, 8, FILLED], [12, 12], [4, 4]],
    ['drawRectangle', [4, 4, 16, 16, 0, 2], [3, 3], [12, 12]],
    ['drawEllipse', [16, 16, 12, 4, FILLED], [26, 16], [16, 22]],
    ['drawLine', [0, 16, 20, 16, 4], [19, 14], [21, 16]],
    ['drawPolygon', [[0, 0, 32, 0, 0, 32]], [8, 8], [24, 24]],
  ])('%s(%j) covers %j and not %j', (method, geometry, insidePoint, outsidePoint) => {
    const { getPixel } = renderCommands((list) => list[method](...geometry, green, 1));

    expect([getPixel(...insidePoint), getPixel(...outsidePoint)]).toEqual([GREEN, TRANSPARENT]);
  });

  it('clips until the matching popState', () => {
    const { getPixel } = renderCommands((list) => {
      list.pushClip(0, 0, 8, 8);
      list.drawRectangle(0, 0, 32, 8, 0, FILLED, green, 1);
      list.popState();
      list.drawRectangle(0, 8, 32, 8, 0, FILLED, green, 1);
    });

    expect([getPixel(20, 4), getPixel(20, 12)]).toEqual([TRANSPARENT, GREEN]);
  });

  it('adds colours in the Add blend mode', () => {
    const { getPixel } = renderCommands((list) => {
      list.drawRectangle(0, 0, 8, 8, 0, FILLED, green, 1);
      list.setBlendMode(BlendMode.Add);
      list.drawImage(RED_BLUE_TEXTURE, 0, 0);
    });

    expect(getPixel(0, 0)).toEqual([255, 255, 0, 255]);
  });
});

describe('faces', () => {
  it('maps a texture in perspective', () => {
    // x = 8u / (1 + u / 8), so the middle of the texture is at x = 21.3 instead of 16.
    const matrix = [8, 0, 0, 0, 4, 0, 1 / 8, 0, 1];

    const { getPixel } = renderCommands((list) =>
      list.drawFace(RED_BLUE_TEXTURE, matrix, createSquare(8), 4, WHITE, 1),
    );

    expect([getPixel(20, 4), getPixel(22, 4)]).toEqual([RED, BLUE]);
  });

  it('repeats a texture that is smaller than the face', () => {
    const { getPixel } = renderCommands((list) =>
      list.drawFace(RED_BLUE_TEXTURE, IDENTITY, createSquare(32), 4, WHITE, 1),
    );

    expect([getPixel(24, 24), getPixel(28, 24)]).toEqual([RED, BLUE]);
  });

  it.each([
    ['constant', createSquare(33, 0.5)],
    ['varying', createSquare(33, 0, 1)],
  ])('mixes the lit colour with %s fog', (_, vertices) => {
    const { getPixel } = renderCommands((list) => {
      list.setFogColor(packColor(0, 0, 200));
      list.drawFace(NO_TEXTURE, IDENTITY, vertices, 4, packColor(100, 0, 0), 1);
    });

    expect(getPixel(16, 8)).toEqual(matchColor([50, 0, 100, 255]));
  });

  it.each([
    ['constant', createSquare(8, 0.5)],
    ['varying', createSquare(8, 0.2, 0.8)],
  ])('keeps transparent texels transparent in %s fog', (_, vertices) => {
    const { getPixel } = renderCommands((list) =>
      list.drawFace(WHITE_TRANSPARENT_TEXTURE, IDENTITY, vertices, 4, WHITE, 1),
    );

    expect(getPixel(6, 4)).toEqual(TRANSPARENT);
  });
});

describe('text', () => {
  it('ends right-aligned text at x', () => {
    const { data } = renderCommands((list) =>
      list.drawText('H', 16, 0, 1, 16, Font.Regular, BLACK, 1),
    );

    const paintedColumns = [...data.filter((_, index) => index % 4 === 3)].flatMap(
      (alpha, index) => (alpha > 0 ? index % 32 : []),
    );
    expect(Math.max(...paintedColumns)).toBeGreaterThanOrEqual(13);
    expect(Math.max(...paintedColumns)).toBeLessThan(16);
  });

  it('counts a trailing space in the measured width', () => {
    const measureWidth = (text) => textPainter.measureText(text, 16, Font.Regular);

    expect(measureWidth('a ') - measureWidth('a')).toBeGreaterThan(3);
  });

  it('measures empty text as 0 wide', () => {
    expect(textPainter.measureText('', 16, Font.Regular)).toBe(0);
  });
});

describe('caches', () => {
  afterEach(() => jest.restoreAllMocks());

  function createConstantList(x) {
    const list = new DrawList();
    list.drawImage(RED_BLUE_TEXTURE, x, 0);
    list.drawPolygon([x, 20, x + 4, 20, x, 24], WHITE, 1);
    list.isConstant = true;
    return list;
  }

  /** Records a frame for each of `frameContents`, which `drawContent` adds to a list. */
  function recordFrames(frameContents, drawContent) {
    const framePainter = new TextPainter(skia, [fontFile, fontFile, fontFile]);
    const pictures = new FramePictures({
      skia,
      textures,
      textPainter: framePainter,
      scaling: 'crisp',
    });
    for (const content of frameContents) {
      const list = new DrawList();
      drawContent(list, content);
      pictures.recordPicture(list);
    }
    return pictures;
  }

  const drawNestedList = (list, nestedList) => list.drawNestedList(nestedList);
  const drawLines = (list, lines) =>
    lines.forEach((line) => list.drawText(line, 0, 0, 0, 12, Font.Regular, WHITE, 1));

  it('draws a constant list whose commands lie at negative coordinates', () => {
    const { getPixel } = renderCommands((list) => {
      list.pushTransform(1, 0, 0, 1, 5000, 0);
      list.drawNestedList(createConstantList(-5000));
    });

    expect([getPixel(0, 0), getPixel(7, 0)]).toEqual([RED, BLUE]);
  });

  it('replays a constant list once for all the frames that show it', () => {
    const constantList = createConstantList(0);
    const createPath = jest.spyOn(skia.Skia.Path, 'Polygon');

    recordFrames([constantList, constantList], drawNestedList);

    expect(createPath).toHaveBeenCalledTimes(1);
  });

  it('disposes of the pictures of constant lists', () => {
    const listLiveTypes = trackSkiaObjects();

    recordFrames([createConstantList(0), createConstantList(1)], drawNestedList).dispose();

    expect(listLiveTypes()).toEqual(['ParagraphBuilder']);
  });

  it('lays out 1,000 unchanged lines only in their first frame', () => {
    const lines = Array.from({ length: 1000 }, (_, index) => String(index));
    trackSkiaObjects();

    recordFrames(Array(10).fill(lines), drawLines);

    const builder = skia.Skia.ParagraphBuilder.Make.mock.results[0].value;
    expect(builder.build).toHaveBeenCalledTimes(1000);
  });

  it('disposes of a line that is no longer drawn', () => {
    const listLiveTypes = trackSkiaObjects();

    recordFrames([['Ready'], ...Array(20).fill(['Go'])], drawLines);

    expect(listLiveTypes().filter((type) => type === 'Paragraph')).toHaveLength(1);
  });
});
