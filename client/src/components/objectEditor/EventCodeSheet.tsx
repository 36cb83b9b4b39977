import {
  convertActionsToCode,
  describeEvent,
  findAction,
  type GameEvent,
  generateActionsText,
} from '@spritefold/core';

import { useUndoableEdit } from '../../hooks/useUndoableEdit';
import { showToast } from '../../stores/feedbackStore';
import { useProject, useProjectGetter } from '../../stores/useProject';
import { CodePanel } from '../code';
import { Button, Sheet } from '../shared';
import type { EventEntry } from './eventEntries';
import { replaceEventActions } from './objectEdits';
import type { ActionCommands } from './useActionCommands';

interface EventCodeSheetProps {
  isOpen: boolean;
  objectId: string;
  entry: EventEntry;
  commands: ActionCommands;
  onClose: () => void;
}

/** Shows an event as code, and offers to replace its actions with that code. */
export function EventCodeSheet({ objectId, entry, commands, ...sheetProps }: EventCodeSheetProps) {
  const { eventKey, event, owner } = entry;
  const label = useProject((project) => describeEvent(project, event).label);
  const getProject = useProjectGetter();
  const applyUndoableEdit = useUndoableEdit();
  const isOneCodeAction = event.actions.length === 1 && event.actions[0].type === 'runCode';

  function convertEvent(): void {
    sheetProps.onClose();
    const result = convertActionsToCode(getProject(), event.actions);
    if (result.kind === 'converted') {
      applyUndoableEdit(
        (project) => replaceEventActions(project, objectId, eventKey, [result.codeAction]),
        'Converted to a Code action.',
      );
      return;
    }
    const invalidAction = findAction(event.actions, result.actionId);
    showToast('This action can’t be converted as it is. Fix it first.');
    if (invalidAction) commands.openAction(invalidAction);
  }

  return (
    <Sheet
      {...sheetProps}
      title={label}
      subtitle="The same in code"
      footer={
        !owner &&
        !isOneCodeAction && (
          <Button label="Convert to a Code action" icon="code-braces" onPress={convertEvent} />
        )
      }
    >
      <EventCode event={event} />
    </Sheet>
  );
}

function EventCode({ event }: { event: GameEvent }) {
  return <CodePanel code={useProject((project) => generateActionsText(project, event.actions))} />;
}
