import type { Rectangle, Size } from '@spritefold/core';

import { createDataView, parsePngChunks, type PngChunk } from './pngChunks';

// The layout of each chunk is specified at https://www.w3.org/TR/png-3/.

/** These chunks apply to the pixels of every frame. */
const COLOR_CHUNK_TYPES = ['PLTE', 'tRNS', 'gAMA', 'cHRM', 'sRGB', 'iCCP'];
/** By `dispose_op`. */
const DISPOSAL_METHODS = ['keep', 'clear', 'restore'] as const;
const BLEND_OP_OVER = 1;
const DEFAULT_DELAY_DENOMINATOR = 100;
const SEQUENCE_NUMBER_LENGTH = 4;
const FRAME_CONTROL_LENGTH = 26;

export interface PngFrame {
  /** The chunks of a still PNG that has the size of `region`. */
  chunks: PngChunk[];
  region: Rectangle;
  durationMs: number;
  /** What happens to `region` before the next frame is drawn. */
  disposalMethod: (typeof DISPOSAL_METHODS)[number];
  /** False replaces the pixels of `region`, alpha included. */
  isBlended: boolean;
}

export interface AnimatedPng extends Size {
  frames: PngFrame[];
}

function parseFrameControl(data: Uint8Array): Omit<PngFrame, 'chunks'> {
  const view = createDataView(data);
  return {
    region: {
      width: view.getUint32(4),
      height: view.getUint32(8),
      x: view.getUint32(12),
      y: view.getUint32(16),
    },
    durationMs: (1000 * view.getUint16(20)) / (view.getUint16(22) || DEFAULT_DELAY_DENOMINATOR),
    disposalMethod: DISPOSAL_METHODS[view.getUint8(24)],
    isBlended: view.getUint8(25) === BLEND_OP_OVER,
  };
}

function copyHeaderWithSize(header: PngChunk, { width, height }: Size): PngChunk {
  const data = Uint8Array.from(header.data);
  createDataView(data).setUint32(0, width);
  createDataView(data).setUint32(4, height);
  return { ...header, data };
}

/** `file` must have a valid PNG header. Returns undefined if the rest of it is damaged. */
export function parseAnimatedPng(file: Uint8Array): AnimatedPng | undefined {
  const chunks = parsePngChunks(file);
  if (!chunks) return undefined;
  const [header] = chunks;
  const colorChunks = chunks.filter(({ type }) => COLOR_CHUNK_TYPES.includes(type));

  const frames: PngFrame[] = [];
  for (const { type, data } of chunks) {
    if (type === 'fcTL') {
      if (data.length !== FRAME_CONTROL_LENGTH) return undefined;
      const control = parseFrameControl(data);
      frames.push({
        ...control,
        chunks: [copyHeaderWithSize(header, control.region), ...colorChunks],
      });
    } else if (type === 'IDAT' || type === 'fdAT') {
      const pixelData = type === 'fdAT' ? data.subarray(SEQUENCE_NUMBER_LENGTH) : data;
      // Pixels before the first fcTL are a fallback image, which is not part of the animation.
      frames.at(-1)?.chunks.push({ type: 'IDAT', data: pixelData });
    }
  }

  const width = createDataView(header.data).getUint32(0);
  const height = createDataView(header.data).getUint32(4);
  const areFramesInBounds = frames.every(
    ({ region }) => region.x + region.width <= width && region.y + region.height <= height,
  );
  return frames.length > 0 && areFramesInBounds ? { width, height, frames } : undefined;
}
