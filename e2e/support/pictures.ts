import { decodePng } from '../../client/test/mediaFiles';
import { getPoint } from './TouchScreen';

const SLIDER_THUMB_SIZE = 22;

/** Taps `sourceLabel` in the open source sheet, and picks `bytesByName` in the photo library. */
export async function pickPictures(app, page, bytesByName, sourceLabel = 'Photos') {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.tapButton(sourceLabel),
  ]);
  await chooser.setFiles(
    Object.entries(bytesByName).map(([name, bytes]) => ({
      name,
      mimeType: 'image/png',
      buffer: Buffer.from(bytes),
    })),
  );
}

/** Returns the colour on screen at fractions of the width and height of the picture `label`. */
export async function readDisplayedColor(page, label, xFraction, yFraction) {
  const { x, y, width, height } = await page.getByRole('img', { name: label }).boundingBox();
  const clip = { x: x + width * xFraction, y: y + height * yFraction, width: 2, height: 2 };
  return decodePng(await page.screenshot({ clip })).getPixel(0, 0);
}

/** Returns the point at `fraction` of a slider's range. */
export async function getSliderPoint(slider, fraction) {
  const center = await getPoint(slider);
  const thumbTravel = (await slider.boundingBox()).width - SLIDER_THUMB_SIZE;
  return { x: center.x + (fraction - 0.5) * thumbTravel, y: center.y };
}
