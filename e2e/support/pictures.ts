import { readScreenPixel } from './screenPixels';
import { getPoint } from './TouchScreen';

const SLIDER_THUMB_SIZE = 22;

/** Taps `sourceLabel` in the open source sheet, and picks `bytesByName` in the photo library. */
export function pickPictures(app, bytesByName, sourceLabel = 'Photos') {
  return app.chooseFiles(sourceLabel, bytesByName, 'image/png');
}

/** Returns the colour on screen at fractions of the width and height of the picture `label`. */
export async function readDisplayedColor(page, label, xFraction, yFraction) {
  const { x, y, width, height } = await page.getByRole('img', { name: label }).boundingBox();
  return readScreenPixel(page, { x: x + width * xFraction, y: y + height * yFraction });
}

/** Returns the point at `fraction` of a slider's range. */
export async function getSliderPoint(slider, fraction) {
  const center = await getPoint(slider);
  const thumbTravel = (await slider.boundingBox()).width - SLIDER_THUMB_SIZE;
  return { x: center.x + (fraction - 0.5) * thumbTravel, y: center.y };
}
