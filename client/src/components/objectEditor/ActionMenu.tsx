import {
  type Action,
  duplicateAction,
  findActionPosition,
  type GameEvent,
  type GameObject,
  getActionDefinition,
  getActionLabel,
  removeAction,
  updateAction,
} from '@spritefold/core';

import { useUndoableEdit } from '../../hooks/useUndoableEdit';
import { useApplyEdit } from '../../stores/useProject';
import { findAdjacentPosition } from '../actionList';
import { type MenuItem, MenuSheet } from '../shared';
import { useActionClipboard } from './useActionClipboard';
import type { ActionCommands } from './useActionCommands';

interface ActionMenuProps {
  isOpen: boolean;
  object: GameObject;
  event: GameEvent;
  action: Action;
  commands: ActionCommands;
  onClose: () => void;
}

export function ActionMenu({ object, event, action, commands, ...sheetProps }: ActionMenuProps) {
  const applyEdit = useApplyEdit();
  const applyUndoableEdit = useUndoableEdit();
  const { copiedActions, copyActions } = useActionClipboard();
  const { structure } = getActionDefinition(action.type);
  const actionId = action.id;

  function createMoveItem(step: -1 | 1): MenuItem {
    const position = findAdjacentPosition(event.actions, actionId, step);
    return {
      label: step < 0 ? 'Move up' : 'Move down',
      icon: step < 0 ? 'arrow-up' : 'arrow-down',
      isDisabled: !position,
      onPress: () => {
        if (position) commands.moveToPosition(action, position);
        commands.scrollToAction(action);
      },
    };
  }

  function pasteBelow(): void {
    const position = findActionPosition(object, actionId);
    if (position) commands.pasteActions(copiedActions, { ...position, index: position.index + 1 });
  }

  function toggleAction(): void {
    applyEdit((project) =>
      updateAction(project, object.id, actionId, { disabled: !action.disabled }),
    );
  }

  function deleteAction(): void {
    applyUndoableEdit((project) => removeAction(project, object.id, actionId), 'Action deleted.');
  }

  const items: (MenuItem | false)[] = [
    createMoveItem(-1),
    createMoveItem(1),
    {
      label: 'Move to another event',
      icon: 'arrow-right-top',
      onPress: () => commands.setSelection({ action, openSheet: 'eventPicker' }),
    },
    structure !== 'statement' && {
      label: 'Add actions inside',
      icon: 'arrow-right-bottom',
      onPress: () => commands.setInsertionBranch({ actionId, branch: 'children' }),
    },
    action.elseChildren !== undefined && {
      label: 'Add actions to Otherwise',
      icon: 'call-split',
      onPress: () => commands.setInsertionBranch({ actionId, branch: 'elseChildren' }),
    },
    // Tapping a Code action opens the Code editor instead of its form.
    action.type === 'runCode' && {
      label: 'Applies to',
      icon: 'target',
      onPress: () => commands.setSelection({ action, openSheet: 'form' }),
    },
    {
      label: 'Duplicate',
      icon: 'content-duplicate',
      onPress: () => applyEdit((project) => duplicateAction(project, object.id, actionId)),
    },
    { label: 'Copy', icon: 'content-copy', onPress: () => copyActions([action]) },
    copiedActions.length > 0 && {
      label: 'Paste below',
      icon: 'content-paste',
      onPress: pasteBelow,
    },
    {
      label: action.disabled ? 'Turn on' : 'Turn off',
      icon: action.disabled ? 'play-circle-outline' : 'pause-circle-outline',
      onPress: toggleAction,
    },
    { label: 'Delete', icon: 'trash-can-outline', isDestructive: true, onPress: deleteAction },
  ];

  return (
    <MenuSheet
      {...sheetProps}
      title={getActionLabel(action)}
      items={items.filter((item) => item !== false)}
    />
  );
}
