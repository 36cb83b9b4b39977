import { type EventKind, getActionDefinition } from '@spritefold/core';

import { getGroupColor } from '../actionAppearance';
import { AppText, Card, Touchable } from '../shared';
import { ActionCard } from './ActionCard';
import { CardContent } from './CardContent';
import type { ListCommands } from './listCommands';
import type { OutlineRow } from './outline';
import { PlaceholderCard } from './PlaceholderCard';
import { ReadOnlyRow } from './ReadOnlyRow';

interface EditableRowProps {
  row: OutlineRow;
  eventKind: EventKind;
  errorMessage?: string;
  commands: ListCommands;
}

export function EditableRow({ row, ...cardProps }: EditableRowProps) {
  const { openAction, setInsertionBranch } = cardProps.commands;
  if (row.kind === 'placeholder') {
    const { branch, isInsertionPoint } = row;
    return (
      <PlaceholderCard
        isInsertionPoint={isInsertionPoint}
        onPress={() => setInsertionBranch(isInsertionPoint ? undefined : branch)}
      />
    );
  }

  const { action, ancestors } = row;
  const isDimmed = [...ancestors, action].some(({ disabled }) => disabled);
  if (row.kind === 'action')
    return <ActionCard action={action} isDimmed={isDimmed} {...cardProps} />;
  if (isDimmed) return <ReadOnlyRow row={row} />;
  return (
    <Card>
      <Touchable label="Otherwise" onPress={() => openAction(action)}>
        <CardContent
          icon="call-split"
          color={getGroupColor(getActionDefinition(action.type).group)}
        >
          <AppText>Otherwise</AppText>
        </CardContent>
      </Touchable>
    </Card>
  );
}
