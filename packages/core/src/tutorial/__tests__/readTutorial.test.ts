import { buildProject } from '../../../test';
import { readProjectJson } from '../../package';
import { MAX_TUTORIAL_STEP_COUNT } from '../readTutorial';

const step = { title: 'Play', text: 'Tap Play.', check: { kind: 'gamePlayed' } };

function buildTutorial(stepFields = {}) {
  return { steps: [{ ...step, ...stepFields }], conclusion: 'Well done.' };
}

function readPackagedTutorial(tutorial) {
  return readProjectJson(Buffer.from(JSON.stringify(buildProject({ tutorial })))).tutorial;
}

it('reads the tutorial of a project.json', () => {
  expect(readPackagedTutorial(buildTutorial())).toEqual(buildTutorial());
});

it('drops unknown fields', () => {
  const tutorial = buildTutorial({ url: 'a', check: { kind: 'gamePlayed', code: 1 } });

  expect(readPackagedTutorial(tutorial)).toEqual(buildTutorial());
});

it('accepts a check of an object that was deleted', () => {
  const tutorial = buildTutorial({ check: { kind: 'objectSolid', object: 'deleted' } });

  expect(readPackagedTutorial(tutorial)).toEqual(tutorial);
});

it.each([
  ['the value', 'text'],
  ['steps', { ...buildTutorial(), steps: [] }],
  ['steps', { ...buildTutorial(), steps: Array(MAX_TUTORIAL_STEP_COUNT + 1).fill(step) }],
  ['step', { ...buildTutorial(), steps: [null] }],
  ['conclusion', { steps: [step] }],
  ['title', buildTutorial({ title: {} })],
  ['text', buildTutorial({ text: 'a'.repeat(401) })],
  ['check', buildTutorial({ check: undefined })],
  ['kind', buildTutorial({ check: { kind: 'constructor' } })],
  ['minCount', buildTutorial({ check: { kind: 'instancesPlaced', object: 'a', minCount: 0 } })],
  ['eventKind', buildTutorial({ check: { kind: 'eventExists', object: 'a', eventKind: 'b' } })],
  ['code', buildTutorial({ check: { kind: 'scriptHasCode', scriptId: 'a' } })],
])('rejects a package with an invalid tutorial field: %s', (fieldName, tutorial) => {
  expect(() => readPackagedTutorial(tutorial)).toThrow(`tutorial: ${fieldName} is not`);
});
