import { cp, mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createMemoryFile, openPackage } from '@spritefold/core';
import { PNG } from 'pngjs';

import { loadProject } from '../../game/loadProject';
import { buildContent } from '../buildContent';

const SOURCE_DIRECTORY = join(__dirname, '../../../../content/tutorials/first-game');
const ENTRY = {
  id: 'maze',
  kind: 'sample',
  level: 'beginner',
  coverRoom: 'orchard',
  coverTickCount: 1,
  coverX: 0,
  coverY: 0,
  coverWidth: 384,
};

let contentDirectory;
let projectDirectory;

beforeEach(async () => {
  contentDirectory = await mkdtemp(join(tmpdir(), 'spritefold-content-'));
  projectDirectory = join(contentDirectory, 'samples/maze');
  await mkdir(join(contentDirectory, 'news'));
  await cp(SOURCE_DIRECTORY, projectDirectory, { recursive: true });
  await writeCatalog([ENTRY]);
});
afterEach(() => rm(contentDirectory, { recursive: true }));

function writeCatalog(entries) {
  return writeFile(join(contentDirectory, 'catalog.json'), JSON.stringify(entries));
}

async function setStartCode(code) {
  const path = join(projectDirectory, 'project.json');
  const project = JSON.parse(await readFile(path, 'utf8'));
  project.rooms[0].startCode = code;
  await writeFile(path, JSON.stringify(project));
}

it('describes an item by its entry, project and package', async () => {
  const [item] = (await buildContent(contentDirectory)).catalogItems;

  expect(item).toMatchObject({
    id: 'maze',
    title: 'Your first game',
    level: 'beginner',
    kind: 'sample',
    sizeBytes: item.packageFile.length,
    packageKey: 'maze-1',
  });
});

it('builds a package that holds the same project', async () => {
  const [item] = (await buildContent(contentDirectory)).catalogItems;

  const { project } = await openPackage(createMemoryFile(new Uint8Array(item.packageFile)));

  expect(project).toEqual((await loadProject(projectDirectory)).project);
});

it('renders a cover', async () => {
  const [item] = (await buildContent(contentDirectory)).catalogItems;

  expect(PNG.sync.read(item.coverImage)).toMatchObject({ width: 1152, height: 576 });
});

it('refuses a project with a missing media file', async () => {
  await rm(join(projectDirectory, 'media/tree.png'));

  await expect(buildContent(contentDirectory)).rejects.toThrow(
    'maze: "media/tree.png" does not exist',
  );
});

it.each([
  ['does not compile', 'x = ;'],
  ['fails when it runs', 'x = 1 / score;'],
])('refuses a project that %s', async (_description, code) => {
  await setStartCode(code);

  await expect(buildContent(contentDirectory)).rejects.toThrow('maze: the game fails');
});

it.each([
  ['catalog.json: entry 0: level must be one of', [{ ...ENTRY, level: 'expert' }]],
  ['catalog.json: entry 0: id must match', [{ ...ENTRY, id: '../maze' }]],
  ['catalog.json: id "maze" occurs more than once', [ENTRY, ENTRY]],
  ['coverRoom "cave" does not exist', [{ ...ENTRY, coverRoom: 'cave' }]],
  ['the cover area exceeds the view size', [{ ...ENTRY, coverX: 700 }]],
])('refuses a catalogue with "%s"', async (expectedMessage, entries) => {
  await writeCatalog(entries);

  await expect(buildContent(contentDirectory)).rejects.toThrow(expectedMessage);
});

it('names an invalid news file', async () => {
  await writeFile(join(contentDirectory, 'news/draft.md'), 'Text');

  await expect(buildContent(contentDirectory)).rejects.toThrow('draft.md: a news item needs');
});
