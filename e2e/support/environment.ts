import { existsSync } from 'node:fs';
import { delimiter, join, resolve } from 'node:path';

export const REPOSITORY_DIRECTORY = resolve(__dirname, '../..');
export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8091);

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium() {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const candidates = directories.flatMap((directory) =>
    CHROMIUM_COMMANDS.map((command) => join(directory, command)),
  );
  const path = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!path) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return path;
}
