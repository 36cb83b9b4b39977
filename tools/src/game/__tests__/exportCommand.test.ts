import { existsSync, readFileSync } from 'node:fs';

import {
  buildProject,
  buildScript,
  buildSprite,
  readPackageBytes,
  readZip,
  writePackageBytes,
} from '@spritefold/core/test';

import { setUpGameCommand } from '../../../test/gameCommand';

const VERSION_1_PACKAGE = readFileSync(
  require.resolve('@spritefold/core/test/fixtures/package-version-1.zip'),
);
const brokenProject = buildProject({ scripts: [buildScript({ id: 'jump', code: 'x = ;' })] });

const { getPath, writeFile, runGameCommand } = setUpGameCommand();

it('game run plays the version 1 package', () => {
  writeFile('in.zip', VERSION_1_PACKAGE);

  expect(JSON.parse(runGameCommand('run in.zip --ticks 200').stdout)).toMatchObject({
    room: 'vault',
    score: 115,
    debugMessages: ['Well done, Füchschen 🦊'],
    error: null,
  });
});

describe('game export', () => {
  it('writes a package with the same content and a page', async () => {
    writeFile('in.zip', VERSION_1_PACKAGE);

    runGameCommand('export in.zip out.zip');

    const bytes = readFileSync(getPath('out.zip'));
    expect(await readPackageBytes(bytes)).toEqual(await readPackageBytes(VERSION_1_PACKAGE));
    expect(Object.keys(await readZip(bytes))).toContain('index.html');
  });

  it('writes a single page', () => {
    writeFile('in.zip', VERSION_1_PACKAGE);

    runGameCommand('export in.zip out.html');

    expect(readFileSync(getPath('out.html'), 'utf8')).toContain('<title>Fox Run</title>');
  });

  it('prints a problem, and still writes a package', async () => {
    writeFile('in.zip', await writePackageBytes(brokenProject));

    const { status, stderr } = runGameCommand('export in.zip out.zip');

    expect(stderr).toContain('jump, line 1');
    expect([status, existsSync(getPath('out.zip'))]).toEqual([0, true]);
  });

  it.each([
    ['a page of a game with a problem', brokenProject, 'out.html', 1, 'Fix the game’s problems'],
    ['an unknown extension', buildProject(), 'out.exe', 2, 'must end in .zip or .html'],
    ['a damaged image', buildProject({ sprites: [buildSprite()] }), 'out.zip', 2, 'not a valid'],
  ])('writes nothing for %s', async (_, project, outputName, expectedStatus, expectedText) => {
    writeFile('in.zip', await writePackageBytes(project));

    const { status, stderr } = runGameCommand(`export in.zip ${outputName}`);

    expect(stderr).toContain(expectedText);
    expect([status, existsSync(getPath(outputName))]).toEqual([expectedStatus, false]);
  });
});
