import { buildAction, buildProject } from '../../../test';
import { getActionResourceReferences, getActionSources } from '../contents';
import { findMissingValue } from '../missingValues';

describe('getActionResourceReferences', () => {
  it('lists resource parameters and the object that the action applies to', () => {
    const action = buildAction('setSprite', { sprite: 'hero' }, { appliesTo: 'player' });

    expect(getActionResourceReferences(action)).toEqual([
      { resourceType: 'sprites', resourceId: 'hero', paramName: 'sprite' },
      { resourceType: 'objects', resourceId: 'player' },
    ]);
  });

  it('leaves out resources that were not chosen', () => {
    expect(getActionResourceReferences(buildAction('movePlatformer'))).toEqual([]);
  });
});

describe('getActionSources', () => {
  it('lists expressions but not numbers', () => {
    const action = buildAction('setMotion', { direction: 'random(360)', speed: '0,5' });

    expect(getActionSources(action)).toEqual([
      { kind: 'expression', paramName: 'direction', text: 'random(360)' },
    ]);
  });

  it('does not treat text as script', () => {
    expect(getActionSources(buildAction('showMessage', { text: 'player' }))).toEqual([]);
  });
});

describe('findMissingValue', () => {
  it.each([
    ['Choose a sound', buildAction('playSound', { sound: 'deleted' })],
    ['Choose an object', buildAction('destroyInstance', {}, { appliesTo: '' })],
    ['Choose a variable', buildAction('setVariable', { variable: 'x; game_end()' })],
  ])('prompts "%s"', (expectedPrompt, action) => {
    expect(findMissingValue(buildProject(), action).prompt).toBe(expectedPrompt);
  });

  it('accepts a missing optional resource', () => {
    const action = buildAction('movePlatformer', { ladder: 'deleted' });

    expect(findMissingValue(buildProject(), action)).toBeUndefined();
  });
});
