// Bundles the browser player into generated/playerSource.json, which holds it as one string.
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import { stripBuiltinHelp } from './stripBuiltinHelp.mjs';

const PACKAGE_DIRECTORY = path.dirname(import.meta.dirname);
const OUTPUT_PATH = path.join(PACKAGE_DIRECTORY, 'generated', 'playerSource.json');

/** Returns the directories of the third-party packages that have code in the bundle. */
function listBundledPackageDirectories(metafile) {
  const [{ inputs }] = Object.values(metafile.outputs);
  const directories = Object.entries(inputs)
    .filter(([, { bytesInOutput }]) => bytesInOutput > 0)
    .flatMap(([inputPath]) => inputPath.match(/^.*node_modules\/(?:@[^/]+\/)?[^/]+/) ?? []);
  return [...new Set(directories)].map((directory) => path.resolve(PACKAGE_DIRECTORY, directory));
}

/** Returns a comment with the notice that the package's licence requires every copy to carry. */
async function createNoticeComment(packageDirectory) {
  const fileName = (await readdir(packageDirectory)).find((name) => /^licen[cs]e/i.test(name));
  const notice = await readFile(path.join(packageDirectory, fileName), 'utf8');
  const heading = `This notice covers only the library ${path.basename(packageDirectory)}, not the game.`;
  return `/*\n${heading}\n\n${notice.trim()}\n*/\n`;
}

const { outputFiles, metafile } = await build({
  absWorkingDir: PACKAGE_DIRECTORY,
  entryPoints: ['src/browser/main.ts'],
  bundle: true,
  minify: true,
  format: 'iife',
  target: 'es2020',
  plugins: [stripBuiltinHelp],
  metafile: true,
  write: false,
});
const notices = await Promise.all(listBundledPackageDirectories(metafile).map(createNoticeComment));

await mkdir(path.dirname(OUTPUT_PATH), { recursive: true });
await writeFile(OUTPUT_PATH, JSON.stringify(outputFiles[0].text + notices.join('')));
