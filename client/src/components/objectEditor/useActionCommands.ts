import {
  type Action,
  createAction,
  describeEvent,
  type EventTrigger,
  findAction,
  type GameEvent,
  getActionDefinition,
  getEventKey,
} from '@spritefold/core';
import { useMemo, useState } from 'react';

import { useEditorNavigation } from '../../navigation/useEditorNavigation';
import { showToast } from '../../stores/feedbackStore';
import { useApplyEdit, useProjectGetter } from '../../stores/useProject';
import type { ListPosition } from '../actionDrag';
import type { BranchReference, ListCommands } from '../actionList';
import { cloneForPasting, getDefaultTrigger, insertActions, relocateAction } from './objectEdits';

type ActionSheetKind = 'form' | 'menu' | 'eventPicker';

export interface ActionSelection {
  /** As it was when selected, so that its sheet can close after it has been deleted. */
  action: Action;
  openSheet?: ActionSheetKind;
}

/** Without a `position`, actions go to the insertion point. */
export interface ActionCommands extends ListCommands {
  addAction: (type: string, position?: ListPosition) => void;
  pasteActions: (actions: readonly Action[], position?: ListPosition) => void;
  scrollToAction: (action: Action) => void;
  setSelection: (selection: ActionSelection) => void;
}

interface ActionEditing {
  /** Keeps its identity while the same event is shown, so that rows do not render needlessly. */
  commands: ActionCommands;
  selection?: ActionSelection;
  insertionBranch?: BranchReference;
  scrollRequest?: { actionId: string };
}

function hasValuesToEnter(action: Action): boolean {
  return getActionDefinition(action.type).parameters.some(({ kind }) => kind !== 'toggle');
}

/** `event` is the one shown. Without one, adding an action also adds its default event. */
export function useActionCommands(
  objectId: string,
  event: GameEvent | undefined,
  initialActionId: string | undefined,
  selectEvent: (eventKey: string) => void,
): ActionEditing {
  const applyEdit = useApplyEdit();
  const getProject = useProjectGetter();
  const { openLocation } = useEditorNavigation();
  const [selection, setSelection] = useState<ActionSelection | undefined>(() => {
    const action = findAction(event?.actions ?? [], initialActionId);
    return action && { action, openSheet: 'form' };
  });
  const [scrollRequest, setScrollRequest] = useState(
    selection && { actionId: selection.action.id },
  );
  const [insertionBranch, setInsertionBranch] = useState<BranchReference>();
  const { kind, param, phase } = event ?? {};

  const commands = useMemo((): ActionCommands => {
    const getTrigger = (action: Action) =>
      kind ? { kind, param, phase } : getDefaultTrigger(action.type);
    const scrollToAction = (action: Action) => setScrollRequest({ actionId: action.id });

    function openAction(action: Action): void {
      if (action.type !== 'runCode') {
        setSelection({ action, openSheet: 'form' });
        return;
      }
      const eventKey = getEventKey(getTrigger(action));
      openLocation({ kind: 'action', objectId, eventKey, actionId: action.id, paramName: 'code' });
    }

    function insertIntoEvent(actions: readonly Action[], position?: ListPosition): boolean {
      const trigger = getTrigger(actions[0]);
      // A new event may start with actions of its own, which a dropped action must follow.
      const isNewEvent = kind === undefined;
      const destination =
        position && !isNewEvent ? { trigger, ...position } : { trigger, parent: insertionBranch };
      scrollToAction(actions[0]);
      return applyEdit((project) => insertActions(project, objectId, destination, actions));
    }

    function addAction(type: string, position?: ListPosition): void {
      const action = createAction(type);
      if (!insertIntoEvent([action], position)) return;
      if (!position && action.children)
        setInsertionBranch({ actionId: action.id, branch: 'children' });
      if (hasValuesToEnter(action)) openAction(action);
    }

    function moveToPosition(action: Action, position: ListPosition): void {
      const destination = { trigger: getTrigger(action), ...position };
      applyEdit((project) => relocateAction(project, objectId, action, destination));
    }

    function moveToEvent(action: Action, trigger: EventTrigger): void {
      if (!applyEdit((project) => relocateAction(project, objectId, action, { trigger }))) return;
      selectEvent(getEventKey(trigger));
      scrollToAction(action);
      showToast(`Moved to ${describeEvent(getProject(), trigger).label}.`);
    }

    return {
      openAction,
      openMenu: (action) => setSelection({ action, openSheet: 'menu' }),
      addAction,
      pasteActions: (actions, position) =>
        insertIntoEvent(cloneForPasting(getProject(), actions), position),
      moveToPosition,
      moveToEvent,
      scrollToAction,
      setInsertionBranch,
      setSelection,
    };
  }, [
    objectId,
    kind,
    param,
    phase,
    insertionBranch,
    applyEdit,
    getProject,
    openLocation,
    selectEvent,
  ]);

  return { commands, selection, insertionBranch, scrollRequest };
}
