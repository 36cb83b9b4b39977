import { encodeDrawing } from '@spritefold/client/src/rendering';
import { type GamePackage, type Rectangle, updateSettings } from '@spritefold/core';

import { loadHeadlessSkia } from '../game/headlessSkia';
import { runPackage } from '../game/runPackage';
import type { CatalogEntry } from './catalogFile';

/** As wide as a phone's screen in pixels, since the app's image view blurs what it enlarges. */
const COVER_BOUNDS: Rectangle = { x: 0, y: 0, width: 1152, height: 576 };

async function takeScreenshot(gamePackage: GamePackage, entry: CatalogEntry): Promise<Uint8Array> {
  const room = gamePackage.project.rooms.find(({ name }) => name === entry.coverRoom);
  if (!room) throw new Error(`coverRoom "${entry.coverRoom}" does not exist`);
  const project = updateSettings(gamePackage.project, { firstRoomId: room.id });
  const { report, screenshot } = await runPackage(
    { ...gamePackage, project },
    { tickCount: entry.coverTickCount, takesScreenshot: true },
  );
  if (report.error || !screenshot)
    throw new Error(`the game fails: ${JSON.stringify(report.error)}`);
  return screenshot;
}

async function enlargeArea(png: Uint8Array, area: Rectangle): Promise<Uint8Array> {
  const { Skia, FilterMode, MipmapMode } = await loadHeadlessSkia();
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(png));
  if (!image) throw new Error('the screenshot does not decode');
  if (area.x + area.width > image.width() || area.y + area.height > image.height()) {
    throw new Error(`the cover area exceeds the view size ${image.width()} × ${image.height()}`);
  }
  return encodeDrawing(Skia, COVER_BOUNDS, (canvas) =>
    canvas.drawImageRectOptions(image, area, COVER_BOUNDS, FilterMode.Nearest, MipmapMode.None),
  );
}

/** Returns a PNG file of the running game. Rejects if the game does not compile, or fails. */
export async function renderCover(gamePackage: GamePackage, entry: CatalogEntry): Promise<Buffer> {
  const { coverX: x, coverY: y, coverWidth: width } = entry;
  const screenshot = await takeScreenshot(gamePackage, entry);
  return Buffer.from(await enlargeArea(screenshot, { x, y, width, height: width / 2 }));
}
