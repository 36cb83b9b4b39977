import {
  type Action,
  addEvent,
  cloneAction,
  createAction,
  type GameEvent,
  type GameObject,
  getEventKey,
} from '@spritefold/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useEditorNavigation } from '../../navigation/useEditorNavigation';
import { useApplyEdit } from '../../stores/useProject';
import { SCREEN_PADDING, SPACING } from '../../theme';
import { Banner, BottomBar, Button, MenuSheet } from '../shared';

interface InheritedEventPanelProps {
  objectId: string;
  event: GameEvent;
  /** The ancestor that defines `event`. */
  owner: GameObject;
}

/** Replaces the palette while an inherited event is shown. */
export function InheritedEventPanel({ objectId, event, owner }: InheritedEventPanelProps) {
  const applyEdit = useApplyEdit();
  const { openLocation } = useEditorNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function overrideEvent(actions: Action[]): void {
    applyEdit((project) => addEvent(project, objectId, event, actions));
  }

  function openOwner(): void {
    openLocation({ kind: 'event', objectId: owner.id, eventKey: getEventKey(event) });
  }

  return (
    <>
      <Banner
        tone="info"
        icon="file-tree-outline"
        title={`Inherited from ${owner.name}.`}
        message="Change it there for all its children, or override it for this object."
        style={styles.banner}
      />
      <BottomBar>
        <Button label="Open parent" variant="secondary" onPress={openOwner} style={styles.button} />
        <Button label="Override" onPress={() => setIsMenuOpen(true)} style={styles.button} />
      </BottomBar>
      <MenuSheet
        isOpen={isMenuOpen}
        title="Override event"
        onClose={() => setIsMenuOpen(false)}
        items={[
          {
            label: 'Add to it',
            description: 'Run the parent’s actions, then your own.',
            icon: 'playlist-plus',
            onPress: () => overrideEvent([createAction('callParentEvent')]),
          },
          {
            label: 'Edit a copy',
            description: 'Later changes to the parent’s event won’t apply.',
            icon: 'content-copy',
            onPress: () => overrideEvent(event.actions.map(cloneAction)),
          },
          {
            label: 'Start empty',
            description: 'Leave out the parent’s actions.',
            icon: 'playlist-remove',
            onPress: () => overrideEvent([]),
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_PADDING, marginVertical: SPACING.sm },
  button: { flex: 1 },
});
