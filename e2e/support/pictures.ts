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
