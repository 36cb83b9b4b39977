import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

import { EVENT_DEFINITIONS } from '../events/eventDefinitions';
import { ACTION_DEFINITIONS, createAction, getActionDefinition } from '../registry';
import { searchActions } from '../search';

describe('ACTION_DEFINITIONS', () => {
  it.each(['type', 'label', 'icon'])('gives each action its own %s', (field) => {
    const values = ACTION_DEFINITIONS.map((definition) => definition[field]);

    expect(values.filter((value, index) => values.indexOf(value) !== index)).toEqual([]);
  });

  it('uses only icons that the icon font has, as do the events', () => {
    const definitions = [...ACTION_DEFINITIONS, ...Object.values(EVENT_DEFINITIONS)];

    expect(definitions.map(({ icon }) => icon).filter((icon) => !(icon in glyphMap))).toEqual([]);
  });
});

describe('getActionDefinition', () => {
  it('names an unknown type in its error', () => {
    expect(() => getActionDefinition('constructor')).toThrow('Unknown action type "constructor"');
  });
});

describe('createAction', () => {
  it('fills the parameters that are not given with their defaults', () => {
    expect(createAction('setMotion', { speed: 9 }).params).toEqual({ speed: 9, direction: 0 });
  });

  it('starts an action that usually adds with Relative on', () => {
    expect(createAction('setScore').relative).toBe(true);
  });

  it('gives a condition an empty body', () => {
    expect(createAction('testChance').children).toEqual([]);
  });
});

describe('searchActions', () => {
  const searchTypes = (query) => searchActions(query).map(({ type }) => type);

  it('finds an action by a keyword', () => {
    expect(searchTypes('Shoot')).toEqual(['createMovingInstance']);
  });

  it('lists a matching label before a matching keyword', () => {
    expect(searchTypes('gravit')).toEqual(['setGravity', 'movePlatformer']);
  });

  it.each([
    ['jump', 'movePlatformer'],
    ['spawn', 'createInstance'],
    ['music', 'playSound'],
    ['wall', 'drawWall'],
  ])('answers "%s" with %s first', (query, expectedType) => {
    expect(searchTypes(query)[0]).toBe(expectedType);
  });

  it('requires every word to match', () => {
    expect(searchTypes('3d follow')).toEqual(['setFollowCamera']);
  });
});
