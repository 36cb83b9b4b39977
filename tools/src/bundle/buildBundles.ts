import { statSync } from 'node:fs';
import path from 'node:path';

import { buildBundle } from './buildBundle';
import { PLATFORMS } from './clientProject';

for (const platform of PLATFORMS) {
  console.log(`Bundling for ${platform}`);
  const bytecodePath = buildBundle(platform);
  const sizeMegabytes = statSync(bytecodePath).size / 1e6;
  console.log(`${path.relative('.', bytecodePath)}: ${sizeMegabytes.toFixed(1)} MB`);
}
