import { buildCodeEvent, buildObject, buildProject, getErrorCode } from '../../../test';
import { getEventKey } from '../../model';
import { addEvent, changeEventTrigger, removeEvent } from '..';

const events = [buildCodeEvent('key', 'x += 1', { param: 'left' }), buildCodeEvent('step', '')];
const project = buildProject({ objects: [buildObject({ events })] });

const listEventKeys = ({ objects }) => objects[0].events.map(getEventKey);

it('addEvent appends an event', () => {
  const result = addEvent(project, 'object1', { kind: 'alarm', param: '11' });

  expect(listEventKeys(result)).toEqual(['key:left:held', 'step', 'alarm:11']);
});

it.each([
  [{ kind: 'key', param: 'left', phase: 'held' }, 'duplicateEvent'],
  [{ kind: 'alarm', param: '12' }, 'invalidData'],
  [{ kind: 'key' }, 'invalidData'],
  [{ kind: 'tap', phase: 'enter' }, 'invalidData'],
  [{ kind: 'create', param: '1' }, 'invalidData'],
  [{ kind: 'collision', param: 'ghost' }, 'notFound'],
])('addEvent refuses %j as %s', (trigger, code) => {
  expect(getErrorCode(() => addEvent(project, 'object1', trigger))).toBe(code);
});

it('removeEvent removes only that event', () => {
  expect(listEventKeys(removeEvent(project, 'object1', 'key:left:held'))).toEqual(['step']);
});

describe('changeEventTrigger', () => {
  it('keeps the actions and drops the old param', () => {
    const result = changeEventTrigger(project, 'object1', 'key:left:held', { kind: 'create' });

    expect(result.objects[0].events[0]).toStrictEqual({
      kind: 'create',
      actions: events[0].actions,
    });
  });

  it('refuses the trigger of another event', () => {
    const changeToStep = () =>
      changeEventTrigger(project, 'object1', 'key:left:held', { kind: 'step' });

    expect(getErrorCode(changeToStep)).toBe('duplicateEvent');
  });
});
