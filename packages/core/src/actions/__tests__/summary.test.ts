import { buildAction, buildObject, buildProject } from '../../../test';
import { ACTION_DEFINITIONS } from '../registry';
import { getActionLabel, summarizeAction } from '../summary';
import { createSummaryContext } from '../values';

const project = buildProject({ objects: [buildObject({ id: 'object-1', name: 'slime' })] });

function formatSentence(action) {
  return summarizeAction(project, action)
    .map(({ kind, text }) => (kind === 'text' ? text : `[${text}]`))
    .join(' ');
}

describe('summarizeAction', () => {
  it.each([
    ['Move [right] at speed [4]', 'setMotion', { speed: 4, direction: 0 }, {}],
    ['Move [30°] at speed [random(4)]', 'setMotion', { speed: 'random(4)', direction: 30 }, {}],
    ['Add [100] to the score', 'setScore', { value: 100 }, { relative: true }],
    ['Take [1] from the lives', 'setLives', { value: -1 }, { relative: true }],
    ['Set the lives to [3]', 'setLives', { value: 3 }, {}],
    ['If [vspeed] is above [0]', 'testVariable', { variable: 'vspeed', comparison: 'greater' }, {}],
    ['If it is not on the ground', 'testOnGround', { not: true }, {}],
    ['Destroy [self]', 'destroyInstance', {}, {}],
    ['Destroy [other]', 'destroyInstance', {}, { appliesTo: 'other' }],
    ['Stop moving for every [slime]', 'stopMotion', {}, { appliesTo: 'object-1' }],
    ['Destroy every [slime]', 'destroyInstance', {}, { appliesTo: 'object-1' }],
    [
      'If [x] of [slime] is equal to [0]',
      'testVariable',
      { variable: 'x' },
      { appliesTo: 'object-1' },
    ],
    ['If the health is above [0]', 'testHealth', { comparison: 'lessOrEqual', not: true }, {}],
    ['Turn left by [90] degrees', 'setDirection', { value: 90 }, { relative: true }],
    ['Turn right by [5] degrees', 'setDirection', { value: -5 }, { relative: true }],
    ['Jump to [8, -16]', 'jumpToPosition', { x: 8, y: -16 }, {}],
    ['Jump to [max(x, 8)] [0]', 'jumpToPosition', { x: 'max(x, 8)' }, {}],
    ['Draw a line between [0, 0] and [64, 0] from here', 'drawLine', {}, { relative: true }],
    ['After [1] second', 'delayActions', { seconds: 1 }, {}],
    ['After [2] seconds', 'delayActions', { seconds: 2 }, {}],
    ['Turn alarm [0] off', 'setAlarm', { duration: -1 }, {}],
    ['Show the message [{target}]', 'showMessage', { text: '{target}' }, {}],
  ])('reads "%s"', (expectedSentence, type, params, fields) => {
    expect(formatSentence(buildAction(type, params, fields))).toBe(expectedSentence);
  });

  it('identifies a resource, so that the editor can show its picture', () => {
    const segments = summarizeAction(project, buildAction('chaseObject', { object: 'object-1' }));

    expect(segments[1]).toEqual({
      kind: 'resource',
      text: 'slime',
      resourceType: 'objects',
      resourceId: 'object-1',
    });
  });

  it('marks a deleted resource as missing', () => {
    const segments = summarizeAction(project, buildAction('playSound', { sound: 'deleted' }));

    expect(segments[1]).toEqual({ kind: 'missing', text: 'choose a sound' });
  });
});

it.each([true, false])('has a value for every placeholder when relative is %s', (relative) => {
  const unknownNames = ACTION_DEFINITIONS.flatMap(({ type, getSummaryTemplate }) => {
    const context = createSummaryContext(buildAction(type, {}, { relative }));
    const placeholders = getSummaryTemplate(context).match(/\{.+?\}/g) ?? [];
    return placeholders
      .flatMap((placeholder) => placeholder.match(/\w+/g))
      .filter((name) => !(name in context.values) && !['target', 'targets'].includes(name));
  });

  expect(unknownNames).toEqual([]);
});

describe('getActionLabel', () => {
  it.each([
    ['self', 'Destroy self'],
    ['other', 'Destroy other'],
    ['object-1', 'Destroy all'],
  ])('labels destroyInstance that applies to %s "%s"', (appliesTo, expectedLabel) => {
    expect(getActionLabel(buildAction('destroyInstance', {}, { appliesTo }))).toBe(expectedLabel);
  });
});
