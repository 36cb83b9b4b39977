import { type Action, type EventKind, getActionDefinition } from '@spritefold/core';
import { memo } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme';
import { getGroupColor, getIconName } from '../actionAppearance';
import { DragSource, type ListPosition } from '../actionDrag';
import { Banner, Card, Icon } from '../shared';
import { ActionSentence } from './ActionSentence';
import { CardContent } from './CardContent';
import { EventHintBanner } from './EventHintBanner';
import type { ListCommands } from './listCommands';
import { useActionSummary } from './useActionSummary';

const MAX_LABEL_LENGTH = 120;

interface ActionCardProps {
  action: Action;
  eventKind: EventKind;
  /** True when the action, or a block around it, is disabled. */
  isDimmed: boolean;
  errorMessage?: string;
  commands: ListCommands;
}

export const ActionCard = memo(function ActionCard({
  action,
  eventKind,
  isDimmed,
  errorMessage,
  commands,
}: ActionCardProps) {
  const styles = useStyles();
  const definition = getActionDefinition(action.type);
  const color = isDimmed ? 'textSecondary' : getGroupColor(definition.group);
  const label = useActionSummary(action).text.slice(0, MAX_LABEL_LENGTH);
  const dragProps = {
    getAction: () => action,
    onDrop: (position: ListPosition) => commands.moveToPosition(action, position),
  };

  return (
    <Card style={[isDimmed && styles.dimmedCard, errorMessage !== undefined && styles.invalidCard]}>
      <View style={styles.buttons}>
        <DragSource
          {...dragProps}
          kind="row"
          label={action.disabled ? `Off: ${label}` : label}
          containerStyle={styles.sentence}
          onPress={() => commands.openAction(action)}
        >
          <CardContent icon={getIconName(definition)} color={isDimmed ? 'inputBorder' : color}>
            <ActionSentence
              action={action}
              color={color}
              textColor={isDimmed ? color : undefined}
            />
          </CardContent>
        </DragSource>
        <DragSource
          {...dragProps}
          kind="handle"
          label={`Options for ${label}`}
          style={styles.handle}
          onPress={() => commands.openMenu(action)}
        >
          <Icon name="drag-vertical" color="textSecondary" />
        </DragSource>
      </View>
      {errorMessage !== undefined && (
        <Banner tone="error" message={errorMessage} style={styles.banner} />
      )}
      <EventHintBanner
        action={action}
        eventKind={eventKind}
        onMove={commands.moveToEvent}
        style={styles.banner}
      />
    </Card>
  );
});

const useStyles = createThemedStyles((colors) => ({
  dimmedCard: { backgroundColor: colors.background },
  invalidCard: { borderColor: colors.error },
  buttons: { flexDirection: 'row' },
  sentence: { flex: 1 },
  handle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  banner: { minHeight: 0, borderRadius: 0 },
}));
