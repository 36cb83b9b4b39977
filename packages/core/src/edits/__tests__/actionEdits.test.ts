import { buildAction, buildObject, buildProject, getErrorCode } from '../../../test';
import { flattenActions } from '../../model';
import { duplicateAction, insertAction, moveAction, removeAction, updateAction } from '..';

const buildStatement = (id) => buildAction('setMotion', { speed: 4, direction: 90 }, { id });
const buildCondition = (id, children) => buildAction('testExpression', {}, { id, children });

const stepActions = [
  buildStatement('a'),
  buildCondition('if', [buildStatement('b'), buildCondition('inner', [])]),
  buildStatement('c'),
];
const events = [
  { kind: 'step', actions: stepActions },
  { kind: 'create', actions: [] },
];
const project = buildProject({ objects: [buildObject({ events })] });

function describeActions(actions = []) {
  return actions
    .map(({ id, children, elseChildren }) =>
      children ? `${id}(${describeActions(children)}|${describeActions(elseChildren)})` : id,
    )
    .join(' ');
}

const getStepActions = ({ objects }) => objects[0].events[0].actions;

function buildPosition(index, actionId = undefined, branch = 'children') {
  return { eventKey: 'step', index, parent: actionId && { actionId, branch } };
}

describe('insertAction', () => {
  it.each([
    [buildPosition(0), 'x a if(b inner(|)|) c'],
    [buildPosition(3), 'a if(b inner(|)|) c x'],
    [buildPosition(1, 'if'), 'a if(b x inner(|)|) c'],
    [buildPosition(0, 'inner', 'elseChildren'), 'a if(b inner(|x)|) c'],
  ])('inserts at %j', (position, expectedActions) => {
    const result = insertAction(project, 'object1', position, buildStatement('x'));

    expect(describeActions(getStepActions(result))).toBe(expectedActions);
  });

  it.each([
    ['inside a statement', buildPosition(0, 'a'), buildStatement('x'), 'invalidActionPosition'],
    ['with an id in use', buildPosition(0), buildStatement('b'), 'invalidData'],
    ['of an unknown type', buildPosition(0), buildAction('fly'), 'unknownAction'],
    [
      'that names a missing object',
      buildPosition(0),
      buildAction('createInstance', { object: 'ghost' }),
      'notFound',
    ],
  ])('refuses an action %s', (_, position, action, code) => {
    expect(getErrorCode(() => insertAction(project, 'object1', position, action))).toBe(code);
  });
});

describe('moveAction', () => {
  it.each([
    ['a', buildPosition(2), 'if(b inner(|)|) a c'],
    ['c', buildPosition(0), 'c a if(b inner(|)|)'],
    ['a', buildPosition(0, 'inner'), 'if(b inner(a|)|) c'],
    ['b', buildPosition(0, 'if', 'elseChildren'), 'a if(inner(|)|b) c'],
    ['inner', buildPosition(3), 'a if(b|) c inner(|)'],
  ])('moves %s to %j', (actionId, position, expectedActions) => {
    const result = moveAction(project, 'object1', actionId, position);

    expect(describeActions(getStepActions(result))).toBe(expectedActions);
  });

  it('moves a block with its children to another event', () => {
    const result = moveAction(project, 'object1', 'if', { eventKey: 'create', index: 0 });

    const descriptions = result.objects[0].events.map((event) => describeActions(event.actions));
    expect(descriptions).toEqual(['a c', 'if(b inner(|)|)']);
  });

  it.each([1, 2])('returns the same project for gap %i, beside the action', (index) => {
    expect(moveAction(project, 'object1', 'if', buildPosition(index))).toBe(project);
  });

  it.each(['if', 'inner'])('refuses to move a block into its own %s', (parentId) => {
    const code = getErrorCode(() =>
      moveAction(project, 'object1', 'if', buildPosition(0, parentId)),
    );

    expect(code).toBe('invalidActionPosition');
  });
});

describe('updateAction', () => {
  it('merges parameters', () => {
    const result = updateAction(project, 'object1', 'a', { params: { speed: 'random(3)' } });

    expect(getStepActions(result)[0].params).toEqual({ speed: 'random(3)', direction: 90 });
  });

  it('keeps the references of other actions', () => {
    const result = updateAction(project, 'object1', 'b', { relative: true });

    expect(getStepActions(result)[0]).toBe(stepActions[0]);
  });

  it('stores disabled only while it is true', () => {
    const disabledProject = updateAction(project, 'object1', 'a', { disabled: true });
    const enabledProject = updateAction(disabledProject, 'object1', 'a', { disabled: false });

    expect(getStepActions(disabledProject)[0].disabled).toBe(true);
    expect(enabledProject).toStrictEqual(project);
  });

  it('returns the same project when nothing changes', () => {
    const changes = { params: { speed: 4 }, disabled: false };

    expect(updateAction(project, 'object1', 'a', changes)).toBe(project);
  });
});

it('removeAction removes a block with its children', () => {
  expect(describeActions(getStepActions(removeAction(project, 'object1', 'if')))).toBe('a c');
});

it('duplicateAction inserts a copy after the action, with new ids throughout', () => {
  const copy = getStepActions(duplicateAction(project, 'object1', 'if'))[2];

  expect(flattenActions([copy]).map(({ type }) => type)).toEqual([
    'testExpression',
    'setMotion',
    'testExpression',
  ]);
  expect(describeActions([copy])).not.toMatch(/\b(if|b|inner)\b/);
});
