// JetBrains Mono without ligatures is published to npm only as WOFF2, and phones need TrueType.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import woff2 from 'wawoff2';

const FONT_NAME = 'JetBrainsMonoNL-Regular';

const require = createRequire(import.meta.url);
const sourcePath = require.resolve(`jetbrains-mono/fonts/webfonts/${FONT_NAME}.woff2`);
const outputDirectory = new URL('../generated/', import.meta.url);

await mkdir(outputDirectory, { recursive: true });
const trueTypeBytes = await woff2.decompress(await readFile(sourcePath));
await writeFile(new URL(`${FONT_NAME}.ttf`, outputDirectory), trueTypeBytes);
