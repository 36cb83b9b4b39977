/** Picks a file from the open sheet of sound sources. */
export async function chooseSoundFile({ app, page }, name, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await app.tapButton('Choose a file');
  await (await fileChooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}
