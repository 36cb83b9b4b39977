import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { FIRST_GAME_ILLUSTRATION, STARTER_BACKGROUNDS, STARTER_SOUNDS, STARTER_SPRITES } from '..';

const LIBRARY_DIRECTORY = path.join(__dirname, '..');
const MAX_LIBRARY_BYTES = 3_000_000;
const LOWER_SNAKE_CASE = /^[a-z][a-z0-9_]*$/;

const mediaPaths = readdirSync(LIBRARY_DIRECTORY, { recursive: true })
  .filter((relativePath) => /\.(png|wav)$/.test(relativePath))
  .map((relativePath) => path.join(LIBRARY_DIRECTORY, relativePath));

describe('the starter library', () => {
  it.each([
    [56, 'sprites', STARTER_SPRITES],
    [10, 'backgrounds', STARTER_BACKGROUNDS],
    [14, 'sound effects', STARTER_SOUNDS.filter((sound) => sound.kind === 'effect')],
    [3, 'music loops', STARTER_SOUNDS.filter((sound) => sound.kind === 'music')],
  ])('has at least %i %s', (minimumCount, _description, resources) => {
    expect(resources.length).toBeGreaterThanOrEqual(minimumCount);
  });

  it('exports every media file in its directory', () => {
    const exportedPaths = [
      FIRST_GAME_ILLUSTRATION,
      ...STARTER_SPRITES.flatMap((sprite) => [...sprite.frames, sprite.preview]),
      ...STARTER_BACKGROUNDS.flatMap((background) => [background.image, background.preview]),
      ...STARTER_SOUNDS.map((sound) => sound.audio),
    ];

    expect(new Set(exportedPaths)).toEqual(new Set(mediaPaths));
  });

  it('is smaller than MAX_LIBRARY_BYTES', () => {
    const totalBytes = mediaPaths.reduce((sum, filePath) => sum + statSync(filePath).size, 0);

    expect(totalBytes).toBeLessThan(MAX_LIBRARY_BYTES);
  });
});

describe.each([
  ['sprite names', STARTER_SPRITES.map((sprite) => sprite.name)],
  ['background names', STARTER_BACKGROUNDS.map((background) => background.name)],
  ['sound names', STARTER_SOUNDS.map((sound) => sound.name)],
  // An Android resource name omits the file's extension.
  ['file names without extension', mediaPaths.map((filePath) => path.parse(filePath).name)],
])('%s', (_description, names) => {
  it('are in lower snake case', () => {
    expect(names.filter((name) => !LOWER_SNAKE_CASE.test(name))).toEqual([]);
  });

  it('are unique', () => {
    expect(names).toEqual([...new Set(names)]);
  });
});
