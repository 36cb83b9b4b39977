import { buildObject, buildProject, buildZip, readPackageBytes } from '@spritefold/core/test';

import { describeImportError } from '../describeImportError';

function getMessage(bytes, fileName) {
  return readPackageBytes(bytes).catch((error) => describeImportError(error, fileName));
}

it('asks for the zip file instead of an exported web page', async () => {
  const message = await getMessage(new TextEncoder().encode('<!doctype html>'), 'Fox Run.html');

  expect(message).toContain('Import the game’s zip file instead.');
});

it('names the value at fault in an edited project.json', async () => {
  const project = buildProject({ objects: [buildObject({ spriteId: 'fox' })] });
  const bytes = await buildZip({ 'project.json': JSON.stringify(project) });

  expect(await getMessage(bytes, 'Fox Run.zip')).toContain('objects[0]: sprites has no id "fox"');
});
