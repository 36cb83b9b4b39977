import {
  type EventTrigger,
  type GameObject,
  getActionDefinition,
  getEventKey,
} from '@spritefold/core';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useApplyEdit, useProject } from '../../stores/useProject';
import { ActionDragProvider } from '../actionDrag';
import { ActionList, EditableRow, ReadOnlyRow } from '../actionList';
import { ActionPalette } from '../actionPalette';
import { EventPicker } from '../eventPicker';
import { ActionSheets } from './ActionSheets';
import { EventChips } from './EventChips';
import { listEventEntries } from './eventEntries';
import { EventToolbar } from './EventToolbar';
import { InheritedEventPanel } from './InheritedEventPanel';
import { ListEmptyState } from './ListEmptyState';
import { ensureEvent, getDefaultTrigger } from './objectEdits';
import { ObjectSettings } from './ObjectSettings';
import { useActionCommands } from './useActionCommands';
import { useObjectDiagnostics } from './useObjectDiagnostics';

/** Below this height, as above the keyboard, the settings card shrinks to a button. */
const MIN_HEIGHT_FOR_CARD = 480;
const PALETTE_HEIGHT_FRACTION = 0.24;

interface ObjectEditorProps {
  object: GameObject;
  initialEventKey?: string;
  /** An action of that event, whose form opens at once. */
  initialActionId?: string;
}

export function ObjectEditor({ object, initialEventKey, initialActionId }: ObjectEditorProps) {
  const project = useProject((currentProject) => currentProject);
  const applyEdit = useApplyEdit();
  const { problems, isInGame } = useObjectDiagnostics(object);
  const [selectedKey, setSelectedKey] = useState(initialEventKey);
  const [isAddingEvent, setIsAddingEvent] = useState(false);
  /** The action to add once the creator has chosen its event. */
  const [pendingActionType, setPendingActionType] = useState<string>();
  const windowHeight = useWindowDimensions().height;
  const [height, setHeight] = useState(windowHeight);

  const entries = listEventEntries(project, object);
  const entry = entries.find(({ eventKey }) => eventKey === selectedKey) ?? entries.at(0);
  const { commands, selection, insertionBranch, scrollRequest } = useActionCommands(
    object.id,
    entry?.event,
    initialActionId,
    setSelectedKey,
  );

  function startAddingEvent(actionType?: string): void {
    setPendingActionType(actionType);
    setIsAddingEvent(true);
  }

  function addFirstAction(type: string): void {
    const trigger = getDefaultTrigger(type);
    if (trigger) commands.addActionToEvent(type, trigger);
    else startAddingEvent(type);
  }

  function addEvent(trigger: EventTrigger): void {
    if (pendingActionType) commands.addActionToEvent(pendingActionType, trigger);
    else applyEdit((currentProject) => ensureEvent(currentProject, object.id, trigger));
    setSelectedKey(getEventKey(trigger));
  }

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)}
      style={styles.editor}
    >
      <ObjectSettings object={object} isInGame={isInGame} isCompact={height < MIN_HEIGHT_FOR_CARD}>
        <EventChips
          entries={entries}
          selectedKey={entry?.eventKey}
          problems={problems}
          onSelect={setSelectedKey}
          onAdd={startAddingEvent}
        />
      </ObjectSettings>
      {entry && (
        <EventToolbar
          object={object}
          entry={entry}
          commands={commands}
          onSelectEvent={setSelectedKey}
        />
      )}
      <ActionDragProvider>
        <ActionList
          key={entry?.eventKey}
          actions={entry?.event.actions}
          insertionBranch={insertionBranch}
          scrollRequest={scrollRequest}
          emptyState={
            !entry?.owner && <ListEmptyState onAddEvent={entry ? undefined : startAddingEvent} />
          }
          renderRow={(row) =>
            entry && !entry.owner ? (
              <EditableRow
                row={row}
                eventKind={entry.event.kind}
                errorMessage={problems.get(row.key)?.message}
                commands={commands}
              />
            ) : (
              <ReadOnlyRow row={row} />
            )
          }
        />
        {entry?.owner ? (
          <InheritedEventPanel objectId={object.id} event={entry.event} owner={entry.owner} />
        ) : (
          <ActionPalette
            maxGridHeight={height * PALETTE_HEIGHT_FRACTION}
            onAdd={entry ? commands.addAction : addFirstAction}
          />
        )}
      </ActionDragProvider>
      {entry && selection && (
        <ActionSheets
          object={object}
          event={entry.event}
          selection={selection}
          problems={problems}
          commands={commands}
        />
      )}
      <EventPicker
        isOpen={isAddingEvent}
        title="Add event"
        subtitle={
          pendingActionType
            ? `When should “${getActionDefinition(pendingActionType).label}” happen?`
            : 'An event says when its actions run.'
        }
        events={object.events}
        onSelect={addEvent}
        onClose={() => setIsAddingEvent(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1 },
});
