import type { ActionGroup } from '@spritefold/core';

import type { ColorName } from '../../theme';
import type { IconName } from '../shared';

export function getGroupColor(group: ActionGroup): ColorName {
  return `${group}Actions`;
}

/** Narrows the `icon` of an action or event definition, which core can only type as a string. */
export function getIconName(definition: { icon: string }): IconName {
  return definition.icon as IconName;
}
