import { buildProject, buildSprite, getErrorCode } from '../../../test';
import { addFrames, createSpriteFromImages, moveFrame, removeFrame, replaceFrame } from '..';

const buildImage = (name, width = 32, height = 32) => ({ fileUri: `media/${name}`, width, height });
const emptyProject = buildProject({ sprites: [buildSprite({ frames: [] })] });
const project = addFrames(emptyProject, 'sprite1', [
  buildImage('a'),
  buildImage('b'),
  buildImage('c'),
]);

function describeFrames({ sprites }) {
  return sprites[0].frames.map(({ order, fileUri }) => `${order}${fileUri.at(-1)}`).join(' ');
}

it.each([
  ['appends frames', addFrames, [[buildImage('x')]], '0a 1b 2c 3x'],
  ['inserts frames', addFrames, [[buildImage('x')], 1], '0a 1x 2b 3c'],
  ['replaces a frame', replaceFrame, [1, [buildImage('x'), buildImage('y')]], '0a 1x 2y 3c'],
  ['removes a frame', removeFrame, [0], '0b 1c'],
  ['moves a frame forward', moveFrame, [0, 2], '0b 1c 2a'],
  ['moves a frame backward', moveFrame, [2, 0], '0c 1a 2b'],
])('%s and renumbers the list', (_, applyEdit, args, expectedFrames) => {
  expect(describeFrames(applyEdit(project, 'sprite1', ...args))).toBe(expectedFrames);
});

it('centres the origin of a new sprite on its largest frames', () => {
  const sprite = createSpriteFromImages('hero', [buildImage('a', 15, 40), buildImage('b', 21, 8)]);

  expect(sprite).toMatchObject({ originX: 10, originY: 20 });
});

it('centres the origin on the first frames only', () => {
  const result = addFrames(project, 'sprite1', [buildImage('x', 64, 64)]);

  expect(result.sprites[0]).toMatchObject({ originX: 16, originY: 16 });
});

it('returns the same project when a frame moves to its own index', () => {
  expect(moveFrame(project, 'sprite1', 1, 1)).toBe(project);
});

it('refuses an index past the last frame', () => {
  expect(getErrorCode(() => removeFrame(project, 'sprite1', 3))).toBe('notFound');
});
