import { findAction, flattenActions, type GameEvent, type GameObject } from '@spritefold/core';

import { showDialog } from '../../stores/feedbackStore';
import { useApplyEdit } from '../../stores/useProject';
import { formatCount } from '../../text/formatting';
import { ActionForm } from '../actionForm';
import { EventPicker } from '../eventPicker';
import { ActionMenu } from './ActionMenu';
import type { ActionProblems } from './actionProblems';
import { setOtherwiseBranch } from './objectEdits';
import type { ActionCommands, ActionSelection } from './useActionCommands';

function confirmOtherwiseRemoval(actionCount: number): Promise<boolean> {
  return showDialog({
    title: 'Remove Otherwise?',
    message: `This also deletes ${formatCount(actionCount, 'action')} inside it.`,
    icon: 'call-split',
    confirmLabel: 'Remove',
    cancelLabel: 'Cancel',
    isDestructive: true,
  });
}

interface ActionSheetsProps {
  object: GameObject;
  event: GameEvent;
  selection: ActionSelection;
  problems: ActionProblems;
  commands: ActionCommands;
}

/** The form, menu and event picker of the selected action. */
export function ActionSheets({ object, event, selection, problems, commands }: ActionSheetsProps) {
  const applyEdit = useApplyEdit();
  const action = findAction(event.actions, selection.action.id) ?? selection.action;
  const closeSheet = () => commands.setSelection({ action });

  async function changeOtherwise(hasOtherwise: boolean): Promise<void> {
    const actionCount = flattenActions(action.elseChildren ?? []).length;
    if (actionCount > 0 && !(await confirmOtherwiseRemoval(actionCount))) return;
    applyEdit((project) => setOtherwiseBranch(project, object.id, action, hasOtherwise));
  }

  return (
    <>
      <ActionForm
        isOpen={selection.openSheet === 'form'}
        objectId={object.id}
        event={event}
        action={action}
        problem={problems.get(action.id)}
        onOtherwiseChange={(hasOtherwise) => void changeOtherwise(hasOtherwise)}
        onMoveToEvent={commands.moveToEvent}
        onOpenMenu={commands.openMenu}
        onClose={closeSheet}
      />
      <ActionMenu
        isOpen={selection.openSheet === 'menu'}
        object={object}
        event={event}
        action={action}
        commands={commands}
        onClose={closeSheet}
      />
      <EventPicker
        isOpen={selection.openSheet === 'eventPicker'}
        title="Move to event"
        subtitle="Choose when this action should run."
        events={object.events}
        onSelect={(trigger) => commands.moveToEvent(action, trigger)}
        onClose={closeSheet}
      />
    </>
  );
}
