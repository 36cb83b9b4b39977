// The preview serves public/ as it is, and loads Skia and SQLite from there.
import { copyFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename } from 'node:path';

const WASM_FILES = ['canvaskit-wasm/bin/full/canvaskit.wasm', 'sql.js/dist/sql-wasm-browser.wasm'];

const require = createRequire(import.meta.url);

for (const file of WASM_FILES) {
  await copyFile(require.resolve(file), new URL(`../public/${basename(file)}`, import.meta.url));
}
