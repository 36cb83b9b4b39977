import {
  type Action,
  type EventTrigger,
  getActionDefinition,
  getActionLabel,
} from '@spritefold/core';
import { StyleSheet, View } from 'react-native';

import { CORNER_RADIUS, MIN_TARGET_SIZE, useColors } from '../../theme';
import { getGroupColor, getIconName } from '../actionAppearance';
import { EventHintBanner } from '../actionList';
import { Button, Icon, IconButton, Sheet } from '../shared';
import { ActionFields, type ActionFieldsProps } from './ActionFields';

interface ActionFormProps extends ActionFieldsProps {
  isOpen: boolean;
  onMoveToEvent: (action: Action, trigger: EventTrigger) => void;
  onOpenMenu: (action: Action) => void;
  onClose: () => void;
}

/** The parameters of one action, derived from its definition. Every change is saved at once. */
export function ActionForm({
  isOpen,
  onMoveToEvent,
  onOpenMenu,
  onClose,
  ...fieldsProps
}: ActionFormProps) {
  const { action, event } = fieldsProps;
  const definition = getActionDefinition(action.type);
  const backgroundColor = useColors()[getGroupColor(definition.group)];
  return (
    <Sheet
      isOpen={isOpen}
      title={getActionLabel(action)}
      subtitle={definition.description}
      leading={
        <View style={[styles.icon, { backgroundColor }]}>
          <Icon name={getIconName(definition)} size={24} color="onAccent" />
        </View>
      }
      trailing={
        <IconButton
          icon="dots-vertical"
          label="Action options"
          onPress={() => onOpenMenu(action)}
        />
      }
      footer={<Button label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <EventHintBanner action={action} eventKind={event.kind} onMove={onMoveToEvent} />
      <ActionFields key={action.id} {...fieldsProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  icon: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS,
  },
});
