import { decodePng } from '../../client/test/mediaFiles';

/** Returns what `page` shows, a pixel per point, as `{ width, height, data, getPixel }`. */
export async function captureFrame(page) {
  return decodePng(await page.screenshot({ scale: 'css' }));
}

/** Returns the `[red, green, blue, alpha]` that `page` shows at a point. */
export async function readScreenPixel(page, { x, y }) {
  return decodePng(await page.screenshot({ clip: { x, y, width: 2, height: 2 } })).getPixel(0, 0);
}
