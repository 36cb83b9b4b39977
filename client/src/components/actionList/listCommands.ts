import type { Action, EventTrigger } from '@spritefold/core';

import type { ListPosition } from '../actionDrag';
import type { BranchReference } from './outline';

/** What the rows of an editable list can ask for. */
export interface ListCommands {
  openAction: (action: Action) => void;
  openMenu: (action: Action) => void;
  moveToPosition: (action: Action, position: ListPosition) => void;
  moveToEvent: (action: Action, trigger: EventTrigger) => void;
  /** Sets the branch that receives tapped actions. Undefined stands for the end of the event. */
  setInsertionBranch: (branch: BranchReference | undefined) => void;
}
