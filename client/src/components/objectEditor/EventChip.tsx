import { describeEvent, findMissingValue, flattenActions } from '@spritefold/core';
import { useShallow } from 'zustand/react/shallow';

import { useProject, useResource } from '../../stores/useProject';
import { getIconName } from '../actionAppearance';
import { ResourcePicture } from '../resources';
import { Chip, Icon } from '../shared';
import type { ActionProblems } from './actionProblems';
import type { EventEntry } from './eventEntries';

interface EventChipProps {
  entry: EventEntry;
  problems: ActionProblems;
  isSelected: boolean;
  onPress: () => void;
}

export function EventChip({
  entry: { event, owner },
  problems,
  isSelected,
  onPress,
}: EventChipProps) {
  const description = useProject(useShallow((project) => describeEvent(project, event)));
  const { label, objectId } = description;
  const other = useResource('objects', objectId);
  const hasProblem = useProject((project) =>
    flattenActions(event.actions).some(
      (action) =>
        problems.has(action.id) || (!action.disabled && findMissingValue(project, action)),
    ),
  );
  const notes = [owner && 'inherited', hasProblem && 'needs attention'].filter(Boolean);

  return (
    <Chip
      text={other?.spriteId ? label.replace(` with ${other.name}`, '') : label}
      label={[label, ...notes].join(', ')}
      icon={getIconName(description)}
      isSelected={isSelected}
      isDashed={owner !== undefined}
      trailing={
        <>
          {other?.spriteId && <ResourcePicture type="objects" id={other.id} height={20} />}
          {hasProblem && (
            <Icon name="alert-circle" size={16} color={isSelected ? 'background' : 'error'} />
          )}
        </>
      }
      onPress={onPress}
    />
  );
}
