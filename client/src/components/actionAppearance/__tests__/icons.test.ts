import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { ACTION_DEFINITIONS, EVENT_DEFINITIONS } from '@spritefold/core';

import { getIconName } from '..';

it('has a glyph for the icon of every action and event', () => {
  const definitions = [...ACTION_DEFINITIONS, ...Object.values(EVENT_DEFINITIONS)];

  const unknownNames = definitions.map(getIconName).filter((name) => !(name in glyphMap));

  expect(unknownNames).toEqual([]);
});
