import { buildInstance, buildObject, buildProject, buildRoom, getErrorCode } from '../../../test';
import {
  addInstances,
  createInstance,
  duplicateInstances,
  moveInstances,
  removeInstances,
} from '..';

const instances = ['a', 'b', 'c'].map((id, index) => buildInstance({ id, x: index * 32 }));
const project = buildProject({ objects: [buildObject()], rooms: [buildRoom({ instances })] });

/** Gives the original index of each instance that kept its reference, and -1 for any other. */
function listOriginalIndexes({ rooms }) {
  return rooms[0].instances.map((instance) => instances.indexOf(instance));
}

it('addInstances appends', () => {
  const result = addInstances(project, 'room1', [createInstance('object1', 5, 6)]);

  expect(listOriginalIndexes(result)).toEqual([0, 1, 2, -1]);
});

it.each([
  [{ id: 'b' }, 'invalidData'],
  [{ objectId: 'ghost' }, 'notFound'],
  [{ y: NaN }, 'invalidNumber'],
])('addInstances refuses %j', (fields, code) => {
  expect(getErrorCode(() => addInstances(project, 'room1', [buildInstance(fields)]))).toBe(code);
});

it('moveInstances replaces only the moved instances, in their positions', () => {
  const result = moveInstances(project, 'room1', ['b'], { x: 1, y: -2 });

  expect(listOriginalIndexes(result)).toEqual([0, -1, 2]);
  expect(result.rooms[0].instances[1]).toMatchObject({ id: 'b', x: 33, y: -2 });
});

it('removeInstances keeps the order of the others', () => {
  expect(listOriginalIndexes(removeInstances(project, 'room1', ['b']))).toEqual([0, 2]);
});

it('duplicateInstances appends offset copies in placement order', () => {
  const result = duplicateInstances(project, 'room1', ['c', 'a'], { x: 8, y: 0 });

  expect(result.rooms[0].instances.map(({ x }) => x)).toEqual([0, 32, 64, 8, 72]);
});

it.each([
  ['adding none', () => addInstances(project, 'room1', [])],
  ['moving by zero', () => moveInstances(project, 'room1', ['a'], { x: 0, y: 0 })],
  ['removing an unknown id', () => removeInstances(project, 'room1', ['ghost'])],
])('%s returns the same project', (_, applyEdit) => {
  expect(applyEdit()).toBe(project);
});
