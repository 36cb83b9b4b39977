// A marker is MARKER_PREFIX and a code. In a segment, a two-byte length follows the marker.
const MARKER_PREFIX = 0xff;
const MARKER_LENGTH = 2;
const SEQUENTIAL_FRAME_CODES = [0xc0, 0xc1];
const FRAME_COMPONENT_COUNT_OFFSET = 9;
const SCAN_CODE = 0xda;
const SCAN_COMPONENT_COUNT_OFFSET = 4;
/** Inside a scan, this code makes the prefix a data byte. */
const ESCAPE_CODE = 0;
const FIRST_RESTART_CODE = 0xd0;
const RESTART_CODE_COUNT = 8;
/** Exceeds what the decoder buffers beyond the last bit that it uses. */
const READ_AHEAD_LENGTH = 16;

/** Returns the offset of the compressed pixels; undefined unless one scan holds all of them. */
function findScanOffset(file: Uint8Array): number | undefined {
  let componentCount: number | undefined;
  let offset = MARKER_LENGTH;
  while (file[offset] === MARKER_PREFIX) {
    const segment = file.subarray(offset);
    const [, code, lengthHighByte, lengthLowByte] = segment;
    offset += MARKER_LENGTH + lengthHighByte * 256 + lengthLowByte;
    if (SEQUENTIAL_FRAME_CODES.includes(code)) {
      componentCount = segment[FRAME_COMPONENT_COUNT_OFFSET];
    } else if (code === SCAN_CODE) {
      return segment[SCAN_COMPONENT_COUNT_OFFSET] === componentCount ? offset : undefined;
    }
  }
  return undefined;
}

/** Returns the offset of the first marker that is not the next restart marker. */
function findScanEndOffset(file: Uint8Array, scanOffset: number): number {
  let restartCount = 0;
  let offset = file.indexOf(MARKER_PREFIX, scanOffset);
  while (offset >= 0) {
    const code = file[offset + 1];
    if (code === FIRST_RESTART_CODE + (restartCount % RESTART_CODE_COUNT)) restartCount++;
    else if (code !== ESCAPE_CODE && code !== MARKER_PREFIX) return offset;
    offset = file.indexOf(MARKER_PREFIX, offset + 1);
  }
  return file.length;
}

/**
 * When a marker ends the compressed pixels too early, Skia fills the rest of the image with grey
 * and reports success. Returns a copy of `file` without that marker, which decodes only if the
 * pixels are complete; undefined for a file of several scans, such as a progressive one.
 */
export function removeJpegEndMarker(file: Uint8Array): Uint8Array | undefined {
  const scanOffset = findScanOffset(file);
  if (scanOffset === undefined) return undefined;
  const endOffset = findScanEndOffset(file, scanOffset);
  const copy = new Uint8Array(endOffset + READ_AHEAD_LENGTH);
  copy.set(file.subarray(0, endOffset));
  return copy;
}
