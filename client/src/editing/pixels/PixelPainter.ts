import {
  FilterMode,
  MipmapMode,
  type SkCanvas,
  Skia,
  type SkPicture,
} from '@shopify/react-native-skia';
import type { Point, Rectangle } from '@spritefold/core';

import { LIGHT_COLORS, type ThemeColors } from '../../theme/colors';
import { getCenter } from '../geometry';
import type { Bitmap } from './bitmap';
import { createBitmapImage } from './bitmapImages';
import type { PixelSession } from './PixelSession';

/** The frame has a light background in both themes, so that dark outlines stay visible. */
const FRAME_COLORS = LIGHT_COLORS;
const MAX_CHECKER_COUNT = 16;
const CHECKER_OPACITY = 0.55;
const ONION_SKIN_OPACITY = 0.3;
const GRID_OPACITY = 0.18;

// In points.
const MIN_GRID_SPACING = 6;
const LINE_WIDTH = 1;
const TARGET_RADIUS = 22;
const CIRCLE_BORDER_WIDTH = 3;
const SHAPE_START_RADIUS = 4;
const TARGET_OFFSET = 64;

/** Records pictures of a session's canvas, and keeps only the latest. */
export class PixelPainter {
  private readonly recorder = Skia.PictureRecorder();
  private readonly paint = Skia.Paint();
  private picture: SkPicture | undefined;

  constructor(
    private readonly session: PixelSession,
    private readonly colors: ThemeColors,
  ) {}

  /** Disposes of the previous picture, so the caller must replace it in its view at once. */
  recordPicture(): SkPicture {
    const canvas = this.recorder.beginRecording();
    const area = this.session.camera.convertToViewport(this.session.getFrameArea());
    canvas.drawColor(Skia.Color(this.colors.surfaceVariant));
    this.drawCheckerboard(canvas, area);
    this.drawFrames(canvas);
    this.drawGrid(canvas, area);
    this.drawMirrorAxes(canvas, area);
    this.drawShapeStart(canvas);
    this.drawTarget(canvas);
    this.picture?.dispose();
    this.picture = this.recorder.finishRecordingAsPicture();
    return this.picture;
  }

  dispose(): void {
    this.picture?.dispose();
    this.paint.dispose();
    this.recorder.dispose();
  }

  private setColor(color: string, opacity = 1): void {
    this.paint.setColor(Skia.Color(color));
    this.paint.setAlphaf(opacity);
  }

  /** The squares span a power of two of pixels, which helps in counting them. */
  private drawCheckerboard(canvas: SkCanvas, area: Rectangle): void {
    this.setColor(this.colors.inputBorder);
    canvas.drawRect(expandRectangle(area, LINE_WIDTH), this.paint);
    this.setColor(FRAME_COLORS.background);
    canvas.drawRect(area, this.paint);

    const { width, height } = this.session.getFrameArea();
    const side = 2 ** Math.ceil(Math.log2(Math.ceil(Math.max(width, height) / MAX_CHECKER_COUNT)));
    this.setColor(FRAME_COLORS.border, CHECKER_OPACITY);
    for (let y = 0; y < height; y += side) {
      for (let x = y % (2 * side); x < width; x += 2 * side) {
        const square = {
          x,
          y,
          width: Math.min(side, width - x),
          height: Math.min(side, height - y),
        };
        canvas.drawRect(this.session.camera.convertToViewport(square), this.paint);
      }
    }
  }

  private drawFrames(canvas: SkCanvas): void {
    const { spriteDocument, toolStore, preview } = this.session;
    const previousIndex = this.session.findPreviousFrameIndex();
    // The lookup keeps the previous frame cached, so it also runs while onion skin is off.
    const previousBitmap = previousIndex !== undefined && spriteDocument.findBitmap(previousIndex);
    if (previousBitmap && toolStore.getState().hasOnionSkin) {
      this.drawBitmap(canvas, previousBitmap, ONION_SKIN_OPACITY);
    }
    const bitmap = this.session.findCurrentBitmap();
    if (bitmap) this.drawBitmap(canvas, preview.stroke?.applyTo(bitmap) ?? bitmap, 1);
  }

  private drawBitmap(canvas: SkCanvas, bitmap: Bitmap, opacity: number): void {
    const bounds = { x: 0, y: 0, width: bitmap.width, height: bitmap.height };
    const area = this.session.camera.convertToViewport(bounds);
    const image = createBitmapImage(bitmap);
    this.paint.setAlphaf(opacity);
    canvas.drawImageRectOptions(
      image,
      bounds,
      area,
      FilterMode.Nearest,
      MipmapMode.None,
      this.paint,
    );
    // The picture keeps its own reference.
    image.dispose();
  }

  private drawGrid(canvas: SkCanvas, area: Rectangle): void {
    const { zoom } = this.session.camera;
    if (zoom < MIN_GRID_SPACING) return;
    const { width, height } = this.session.getFrameArea();
    this.setColor(FRAME_COLORS.inputBorder, GRID_OPACITY);
    for (let column = 1; column < width; column++) {
      canvas.drawRect(getVerticalLine(area, column * zoom), this.paint);
    }
    for (let row = 1; row < height; row++) {
      canvas.drawRect(getHorizontalLine(area, row * zoom), this.paint);
    }
  }

  private drawMirrorAxes(canvas: SkCanvas, area: Rectangle): void {
    const { isMirroredX, isMirroredY } = this.session.toolStore.getState();
    this.setColor(FRAME_COLORS.accent);
    if (isMirroredX) canvas.drawRect(getVerticalLine(area, area.width / 2), this.paint);
    if (isMirroredY) canvas.drawRect(getHorizontalLine(area, area.height / 2), this.paint);
  }

  /** Shows the target's colour in a circle above the finger, which hides the pixel itself. */
  private drawTarget(canvas: SkCanvas): void {
    const { target } = this.session.preview;
    if (target?.color === undefined) return;
    const { x, y } = this.getPixelCenter(target.point);
    const center = { x, y: Math.max(y - TARGET_OFFSET, TARGET_RADIUS) };
    this.drawColorCircle(canvas, center, TARGET_RADIUS, target.color);
  }

  private drawShapeStart(canvas: SkCanvas): void {
    const { shapeStart, color } = this.session.toolStore.getState();
    if (!shapeStart) return;
    this.drawColorCircle(canvas, this.getPixelCenter(shapeStart), SHAPE_START_RADIUS, color);
  }

  /** A light and a dark border keep the circle visible on any pixels. */
  private drawColorCircle(canvas: SkCanvas, { x, y }: Point, radius: number, color: string): void {
    this.setColor(FRAME_COLORS.textPrimary);
    canvas.drawCircle(x, y, radius + CIRCLE_BORDER_WIDTH + LINE_WIDTH, this.paint);
    this.setColor(FRAME_COLORS.surface);
    canvas.drawCircle(x, y, radius + CIRCLE_BORDER_WIDTH, this.paint);
    this.setColor(color);
    canvas.drawCircle(x, y, radius, this.paint);
  }

  private getPixelCenter(point: Point): Point {
    return getCenter(this.session.camera.convertToViewport({ ...point, width: 1, height: 1 }));
  }
}

function expandRectangle({ x, y, width, height }: Rectangle, margin: number): Rectangle {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

function getVerticalLine(area: Rectangle, offset: number): Rectangle {
  return { ...area, x: area.x + offset - LINE_WIDTH / 2, width: LINE_WIDTH };
}

function getHorizontalLine(area: Rectangle, offset: number): Rectangle {
  return { ...area, y: area.y + offset - LINE_WIDTH / 2, height: LINE_WIDTH };
}
