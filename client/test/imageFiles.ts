import { crc32, deflateSync } from 'node:zlib';

import { ImageFormat, Skia } from '@shopify/react-native-skia';

function encodeLittleEndian(value, byteCount) {
  const bytes = Buffer.alloc(byteCount);
  bytes.writeUIntLE(value, 0, byteCount);
  return [...bytes];
}

function joinBytes(...parts) {
  return Buffer.concat(parts.map((part) => Buffer.from(part)));
}

function transcodePng(pngBytes, format) {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(new Uint8Array(pngBytes)));
  const bytes = Buffer.from(image.encodeToBytes(format, 100));
  image.dispose();
  return bytes;
}

/** An `exifOrientation` of 6 tells viewers to turn the pixels a quarter clockwise. */
export function convertToJpeg(pngBytes, exifOrientation = 1) {
  const jpegBytes = transcodePng(pngBytes, ImageFormat.JPEG);
  const orientationEntry = [0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, exifOrientation, 0, 0];
  const exif = joinBytes('Exif\0\0MM\0*', [0, 0, 0, 8, 0, 1], orientationEntry, [0, 0, 0, 0]);
  const segmentHeader = [0xff, 0xe1, 0, exif.length + 2];
  return joinBytes(jpegBytes.subarray(0, 2), segmentHeader, exif, jpegBytes.subarray(2));
}

/** Returns a GIF of 1 × 1 pixels with a frame for each `[red, green, blue]` in `colors`. */
export function encodeGif(colors, { frameDurationMs = 100, isLooping = true } = {}) {
  const logicalScreen = [1, 0, 1, 0, 0, 0, 0];
  const loopExtension = joinBytes([0x21, 0xff, 11], 'NETSCAPE2.0', [3, 1, 0, 0, 0]);
  const graphicControl = [0x21, 0xf9, 4, 0, ...encodeLittleEndian(frameDurationMs / 10, 2), 0, 0];
  const imageDescriptor = [0x2c, 0, 0, 0, 0, 1, 0, 1, 0, 0x80];
  const pixelData = [2, 2, 0x44, 0x01, 0];
  const frames = colors.map(([red, green, blue]) =>
    joinBytes(graphicControl, imageDescriptor, [red, green, blue, 0, 0, 0], pixelData),
  );
  return joinBytes('GIF89a', logicalScreen, isLooping ? loopExtension : [], ...frames, ';');
}

function encodeRiffChunk(type, ...parts) {
  const content = joinBytes(...parts);
  return joinBytes(type, encodeLittleEndian(content.length, 4), content);
}

/** Every PNG in `pngFrames` is a square of `length` pixels. */
export function convertToAnimatedWebp(pngFrames, length, frameDurationMs) {
  const size = [...encodeLittleEndian(length - 1, 3), ...encodeLittleEndian(length - 1, 3)];
  const position = [0, 0, 0, 0, 0, 0];
  const frames = pngFrames.map((pngBytes) => {
    const still = transcodePng(pngBytes, ImageFormat.WEBP);
    const durationAndFlags = encodeLittleEndian(frameDurationMs, 4);
    return encodeRiffChunk(
      'ANMF',
      position,
      size,
      durationAndFlags,
      still.subarray(still.indexOf('VP8L')),
    );
  });
  const animationFlags = [0x12, 0, 0, 0];
  return encodeRiffChunk(
    'RIFF',
    'WEBP',
    encodeRiffChunk('VP8X', animationFlags, size),
    encodeRiffChunk('ANIM', Buffer.alloc(6)),
    ...frames,
  );
}

function encodeBigEndian(...values) {
  return values.flatMap((value) => encodeLittleEndian(value, 4).reverse());
}

function encodePngChunk(type, ...parts) {
  const content = joinBytes(type, ...parts);
  return joinBytes(encodeBigEndian(content.length - 4), content, encodeBigEndian(crc32(content)));
}

/**
 * Returns an animated PNG of one row, as wide as the first frame. A frame is `{ colors, x?,
 * disposeOp?, blendOp? }`. `fallbackColors` is the image for viewers that do not animate.
 */
export function encodeAnimatedPng(frames, { frameDurationMs = 100, fallbackColors } = {}) {
  const compressRow = (colors) => deflateSync(Buffer.from([0, ...colors.flat()]));
  let sequenceNumber = 0;
  const frameChunks = frames.flatMap(({ colors, x = 0, disposeOp = 0, blendOp = 0 }, index) => [
    encodePngChunk(
      'fcTL',
      encodeBigEndian(sequenceNumber++, colors.length, 1, x, 0),
      [0, frameDurationMs / 10, 0, 100],
      [disposeOp, blendOp],
    ),
    index === 0 && !fallbackColors
      ? encodePngChunk('IDAT', compressRow(colors))
      : encodePngChunk('fdAT', encodeBigEndian(sequenceNumber++), compressRow(colors)),
  ]);
  return joinBytes(
    [0x89],
    'PNG\r\n\x1a\n',
    encodePngChunk('IHDR', encodeBigEndian(frames[0].colors.length, 1), [8, 6, 0, 0, 0]),
    encodePngChunk('tEXt', 'Title\0Walk'),
    encodePngChunk('acTL', encodeBigEndian(frames.length, 0)),
    fallbackColors ? encodePngChunk('IDAT', compressRow(fallbackColors)) : [],
    ...frameChunks,
    encodePngChunk('IEND'),
  );
}
