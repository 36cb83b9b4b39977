import fc from 'fast-check';

import {
  buildAction,
  buildFrame,
  buildInstance,
  buildObject,
  buildProject,
  buildRoom,
  buildSprite,
  projectArbitrary,
} from '../../../test';
import { assertValidProject } from '../../validation';
import { describePackageError, PackageError, readProjectJson } from '..';

const readValue = (value) => readProjectJson(Buffer.from(JSON.stringify(value)));

function getError(content) {
  try {
    readProjectJson(Buffer.from(content));
  } catch (error) {
    if (error instanceof PackageError) return error;
    throw error;
  }
  return undefined;
}

const getProjectError = (fields) => getError(JSON.stringify({ ...buildProject(), ...fields }));

function buildProjectWithActions(actions, trigger = { kind: 'step' }) {
  return buildProject({ objects: [buildObject({ events: [{ ...trigger, actions }] })] });
}

describe('readProjectJson', () => {
  it('fills in the fields that have defaults', () => {
    const project = readValue({
      formatVersion: 1,
      name: 'Test game',
      settings: { title: 'Test game', firstRoomId: 'room1' },
      objects: [{ id: 'object1', name: 'object1', spriteId: null }],
      rooms: [{ id: 'room1', name: 'room1', width: 640, height: 360 }],
    });

    expect(project).toStrictEqual(buildProject({ objects: [buildObject()] }));
  });

  it.each([
    ['the order of a frame', { sprites: [buildSprite({ frames: [buildFrame({ order: null })] })] }],
    ['the id of an action', buildProjectWithActions([buildAction('setMotion', {}, { id: null })])],
    ['a parameter', buildProjectWithActions([buildAction('setMotion', { speed: null })])],
  ])('treats null as absent in %s', (_, fields) => {
    expect(JSON.stringify(readValue(buildProject(fields)))).not.toContain(':null');
  });

  it('drops fields that it does not know', () => {
    const rooms = [{ ...buildRoom(), projectId: 'p', constructor: 1 }];

    expect(readValue(buildProject({ id: 'p', rooms }))).toStrictEqual(buildProject());
  });

  it('reads a file with a byte order mark and CRLF line ends', () => {
    const text = JSON.stringify(buildProject(), null, 2).replaceAll('\n', '\r\n');

    expect(readProjectJson(Buffer.from(`\uFEFF${text}`))).toEqual(buildProject());
  });

  it('sorts frames by their order', () => {
    const frames = [buildFrame({ width: 2, order: 20 }), buildFrame({ width: 1, order: 10 })];

    const project = readValue(buildProject({ sprites: [buildSprite({ frames })] }));

    expect(project.sprites[0].frames).toMatchObject([
      { width: 1, order: 0 },
      { width: 2, order: 1 },
    ]);
  });

  it('reads the number of an alarm as its param', () => {
    const project = readValue(buildProjectWithActions([], { kind: 'alarm', param: 0 }));

    expect(project.objects[0].events[0].param).toBe('0');
  });

  it('keeps both of two instances with one id', () => {
    const instances = [buildInstance({ id: 'a', x: 1 }), buildInstance({ id: 'a', x: 2 })];
    const source = buildProject({ objects: [buildObject()], rooms: [buildRoom({ instances })] });

    expect(readValue(source).rooms[0].instances).toMatchObject([
      { id: 'a', x: 1 },
      { id: expect.not.stringMatching(/^a$/), x: 2 },
    ]);
  });

  it('reports a newer version before looking at the structure', () => {
    const error = getError('{"formatVersion":2,"scenes":[]}');

    expect(describePackageError(error)).toContain('made with a newer version');
  });

  it.each([
    ['', 'invalidJson'],
    ['{"formatVersion":1,', 'invalidJson'],
    ['null', 'invalidProject'],
    ['[]', 'invalidProject'],
    ['{"formatVersion":"1"}', 'invalidProject'],
    ['{"formatVersion":1}', 'invalidProject'],
    [Buffer.from('\uFEFF{}', 'utf16le'), 'invalidEncoding'],
  ])('refuses %j as %s', (content, code) => {
    expect(getError(content).code).toBe(code);
  });

  it.each([
    ['no room', { rooms: [] }],
    ['a dangling reference', { objects: [buildObject({ spriteId: 'ghost' })] }],
    ['an id that two resources share', { objects: [buildObject({ id: 'room1' })] }],
    ['a parent cycle', { objects: [buildObject({ parentId: 'object1' })] }],
  ])('refuses a project with %s', (_, fields) => {
    expect(describePackageError(getProjectError(fields))).toContain('not a valid game package');
  });

  it.each(['../secret.png', 'media/../secret.png', 'media/..', '/media/a.png', 'file:///a.png'])(
    'refuses the fileUri %j',
    (fileUri) => {
      const sprites = [buildSprite({ frames: [buildFrame({ fileUri })] })];

      expect(getProjectError({ sprites }).code).toBe('invalidProject');
    },
  );

  it('names the limit that a project exceeds', () => {
    const error = getProjectError({ rooms: [buildRoom({ width: 8193 })] });

    expect(describePackageError(error)).toMatch(/not a valid game package.* from 32 to 8192/);
  });

  it('refuses actions nested too deeply for the call stack', () => {
    const nestedActions = '[{"children":'.repeat(50_000) + '[]' + '}]'.repeat(50_000);
    const text = JSON.stringify(buildProjectWithActions('$')).replace('"$"', nestedActions);

    expect(getError(text).cause.code).toBe('actionsTooDeep');
  });

  it('refuses a field value nested too deeply for the call stack', () => {
    const nestedValue = '['.repeat(50_000) + ']'.repeat(50_000);
    const text = JSON.stringify(buildProject()).replace('640', nestedValue);

    expect(getError(text).code).toBe('invalidProject');
  });

  it('refuses a parameter that is not a string, number or boolean', () => {
    const project = buildProjectWithActions([buildAction('setMotion', { speed: [4] })]);

    expect(getProjectError(project).code).toBe('invalidProject');
  });
});

function listSlots(container) {
  return Object.entries(container).flatMap(([key, value]) => [
    { container, key },
    ...(typeof value === 'object' ? listSlots(value) : []),
  ]);
}

it('gives a PackageError or a valid project, whichever value is replaced', () => {
  const projects = fc.sample(projectArbitrary, { seed: 1, numRuns: 20 });
  const replacementArbitrary = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.constantFrom(undefined, null, [], {}, [null], { toString: 1 }, 'constructor', '__proto__'),
  );

  const property = fc.property(
    fc.constantFrom(...projects),
    fc.noBias(fc.nat()),
    replacementArbitrary,
    (project, slotIndex, replacement) => {
      const source = JSON.parse(JSON.stringify(project));
      const slots = listSlots(source);
      const { container, key } = slots[slotIndex % slots.length];
      container[key] = replacement;

      if (!getError(JSON.stringify(source))) assertValidProject(readValue(source));
    },
  );

  fc.assert(property, { seed: 2, numRuns: 3000 });
});
