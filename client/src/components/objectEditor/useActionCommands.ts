import {
  type Action,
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
import {
  type ActionDestination,
  cloneForPasting,
  createObjectAction,
  insertActions,
  relocateAction,
} from './objectEdits';

type ActionSheetKind = 'form' | 'menu' | 'eventPicker';

export interface ActionSelection {
  /** As it was when selected, so that its sheet can close after it has been deleted. */
  action: Action;
  openSheet?: ActionSheetKind;
}

/** Without a `position`, actions go to the insertion point. */
export interface ActionCommands extends ListCommands {
  addAction: (type: string, position?: ListPosition) => void;
  /** Adds the event too, if the object lacks it. */
  addActionToEvent: (type: string, trigger: EventTrigger) => void;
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

/** `event` is the one shown. It is undefined for an object that has none. */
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
  const { kind = 'create', param, phase } = event ?? {};

  const commands = useMemo((): ActionCommands => {
    const shownTrigger = { kind, param, phase };
    const scrollToAction = (action: Action) => setScrollRequest({ actionId: action.id });

    function getDestination(position?: ListPosition): ActionDestination {
      return { trigger: shownTrigger, ...(position ?? { parent: insertionBranch }) };
    }

    function openAction(action: Action, trigger: EventTrigger): void {
      if (action.type !== 'runCode') {
        setSelection({ action, openSheet: 'form' });
        return;
      }
      const eventKey = getEventKey(trigger);
      openLocation({ kind: 'action', objectId, eventKey, actionId: action.id, paramName: 'code' });
    }

    function insertIntoEvent(actions: readonly Action[], destination: ActionDestination): boolean {
      scrollToAction(actions[0]);
      return applyEdit((project) => insertActions(project, objectId, destination, actions));
    }

    function addAction(type: string, destination: ActionDestination): void {
      const action = createObjectAction(getProject(), objectId, type);
      if (!insertIntoEvent([action], destination)) return;
      const isAppended = destination.index === undefined;
      if (isAppended && action.children)
        setInsertionBranch({ actionId: action.id, branch: 'children' });
      if (hasValuesToEnter(action)) openAction(action, destination.trigger);
    }

    function moveToPosition(action: Action, position: ListPosition): void {
      applyEdit((project) => relocateAction(project, objectId, action, getDestination(position)));
    }

    function moveToEvent(action: Action, trigger: EventTrigger): void {
      if (!applyEdit((project) => relocateAction(project, objectId, action, { trigger }))) return;
      selectEvent(getEventKey(trigger));
      scrollToAction(action);
      showToast(`Moved to ${describeEvent(getProject(), trigger).label}.`);
    }

    return {
      openAction: (action) => openAction(action, shownTrigger),
      openMenu: (action) => setSelection({ action, openSheet: 'menu' }),
      addAction: (type, position) => addAction(type, getDestination(position)),
      addActionToEvent: (type, trigger) => addAction(type, { trigger }),
      pasteActions: (actions, position) =>
        insertIntoEvent(cloneForPasting(getProject(), actions), getDestination(position)),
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
