import { buildAction, buildObject, buildProject, buildRoom, buildScript } from '../../../../test';
import { generateActionsText } from '../actionText';

const timer = buildAction('limitRate');

function buildStepObject(id, actions) {
  return buildObject({ id, events: [{ kind: 'step', actions }] });
}

function readTimerName(projectFields) {
  const project = buildProject({ objects: [buildStepObject('hero', [timer])], ...projectFields });
  return generateActionsText(project, [timer]).match(/use_cooldown\("(.*)"/)[1];
}

describe('the timer of a limitRate action without timerName', () => {
  it('is named after its object', () => {
    expect(readTimerName({})).toBe('hero_timer_1');
  });

  it('differs from that of an earlier action', () => {
    const objects = [buildStepObject('hero', [buildAction('limitRate'), timer])];

    expect(readTimerName({ objects })).toBe('hero_timer_2');
  });

  const code = 'use_cooldown("hero_timer_1", 1);';
  const namedTimer = buildAction('limitRate', { timerName: 'hero_timer_1' });

  it.each([
    ['a script', { scripts: [buildScript({ code })] }],
    ['room start code', { rooms: [buildRoom({ startCode: code })] }],
    ['another action', { objects: [buildStepObject('hero', [timer, namedTimer])] }],
  ])('skips a name that is typed in %s', (_description, projectFields) => {
    expect(readTimerName(projectFields)).toBe('hero_timer_2');
  });
});
