import { buildAction, buildObject, buildProject } from '../../../test';
import { ACTION_DEFINITIONS } from '../registry';
import { getActionSummaryText, summarizeAction } from '../summary';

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
    ['Stop moving for [slime]', 'stopMotion', {}, { appliesTo: 'object-1' }],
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

  it.each([true, false])(
    'fills every placeholder of every action when relative is %s',
    (relative) => {
      const sentences = ACTION_DEFINITIONS.map(({ type }) =>
        getActionSummaryText(project, buildAction(type, {}, { relative })),
      );

      expect(sentences.filter((sentence) => /[{}]|undefined|NaN/.test(sentence))).toEqual([]);
    },
  );
});
