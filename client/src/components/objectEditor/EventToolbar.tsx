import {
  changeEventTrigger,
  describeEvent,
  type EventTrigger,
  type GameObject,
  getEventKey,
  removeEvent,
} from '@spritefold/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSingleTap } from '../../hooks/useSingleTap';
import { useUndoableEdit } from '../../hooks/useUndoableEdit';
import { useApplyEdit, useProject } from '../../stores/useProject';
import { SCREEN_PADDING, SPACING } from '../../theme';
import { EventPicker } from '../eventPicker';
import { AppText, IconButton, type MenuItem, MenuSheet } from '../shared';
import { EventCodeSheet } from './EventCodeSheet';
import type { EventEntry } from './eventEntries';
import { explainEvent } from './explainEvent';
import { useActionClipboard } from './useActionClipboard';
import type { ActionCommands } from './useActionCommands';

interface EventToolbarProps {
  object: GameObject;
  entry: EventEntry;
  commands: ActionCommands;
  onSelectEvent: (eventKey: string) => void;
}

/** Says when the selected event runs, and holds the commands that apply to all of it. */
export function EventToolbar({ object, entry, commands, onSelectEvent }: EventToolbarProps) {
  const { eventKey, event, owner } = entry;
  const label = useProject((project) => describeEvent(project, event).label);
  const explanation = useProject((project) => explainEvent(project, event));
  const applyEdit = useApplyEdit();
  const applyUndoableEdit = useUndoableEdit();
  const { copiedActions, copyActions } = useActionClipboard();
  const pasteActions = useSingleTap(() => commands.pasteActions(copiedActions));
  const [openSheet, setOpenSheet] = useState<'menu' | 'code' | 'picker'>();
  const isEmpty = event.actions.length === 0;
  const closeSheet = () => setOpenSheet(undefined);

  function changeTrigger(trigger: EventTrigger): void {
    if (applyEdit((project) => changeEventTrigger(project, object.id, eventKey, trigger)))
      onSelectEvent(getEventKey(trigger));
  }

  function deleteEvent(): void {
    applyUndoableEdit((project) => removeEvent(project, object.id, eventKey), 'Event deleted.');
  }

  const menuItems: MenuItem[] = [
    { label: 'Change event', icon: 'swap-horizontal', onPress: () => setOpenSheet('picker') },
    {
      label: 'Copy all actions',
      icon: 'content-copy',
      isDisabled: isEmpty,
      onPress: () => copyActions(event.actions),
    },
    { label: 'Delete event', icon: 'trash-can-outline', isDestructive: true, onPress: deleteEvent },
  ];

  return (
    <View style={styles.toolbar}>
      <AppText variant="caption" color="textSecondary" numberOfLines={2} style={styles.explanation}>
        {explanation}
      </AppText>
      {!owner && copiedActions.length > 0 && (
        <IconButton
          icon="content-paste"
          label="Paste"
          color="textSecondary"
          onPress={pasteActions}
        />
      )}
      <IconButton
        icon="code-tags"
        label="View as code"
        color="textSecondary"
        isDisabled={isEmpty}
        onPress={() => setOpenSheet('code')}
      />
      {!owner && (
        <IconButton
          icon="dots-vertical"
          label="Event options"
          color="textSecondary"
          onPress={() => setOpenSheet('menu')}
        />
      )}
      <MenuSheet
        isOpen={openSheet === 'menu'}
        title={label}
        items={menuItems}
        onClose={closeSheet}
      />
      <EventCodeSheet
        isOpen={openSheet === 'code'}
        objectId={object.id}
        entry={entry}
        commands={commands}
        onClose={closeSheet}
      />
      <EventPicker
        isOpen={openSheet === 'picker'}
        title="Change event"
        subtitle="The actions stay as they are."
        events={object.events}
        currentTrigger={event}
        onSelect={changeTrigger}
        onClose={closeSheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -SPACING.xs,
    paddingHorizontal: SCREEN_PADDING,
  },
  explanation: { flex: 1, minWidth: 0, marginVertical: SPACING.sm },
});
