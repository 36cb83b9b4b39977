import type { RoomInstance } from '@spritefold/core';
import { useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { sortByGroupSize } from '../../collections/sortByGroupSize';
import { useProject } from '../../stores/useProject';
import { SPACING } from '../../theme';
import { ResourceRow } from '../resources';
import { Badge, EmptyState } from '../shared';

interface PlacedInstanceListProps {
  instances: readonly RoomInstance[];
  isInsideRoom: (instance: RoomInstance) => boolean;
  onSelect: (instance: RoomInstance) => void;
}

/** Groups `instances` by object. Small groups come first, so the player precedes the walls. */
export function PlacedInstanceList({ instances, isInsideRoom, onSelect }: PlacedInstanceListProps) {
  const objects = useProject((project) => project.objects);
  const sortedInstances = useMemo(
    () => sortByGroupSize(instances, ({ objectId }) => objectId),
    [instances],
  );

  function getObjectName(objectId: string): string {
    return objects.find(({ id }) => id === objectId)?.name ?? '';
  }

  return (
    <FlatList
      data={sortedInstances}
      windowSize={5}
      contentContainerStyle={styles.list}
      ListEmptyComponent={
        <EmptyState
          icon="gesture-tap"
          title="Nothing here yet"
          message="Choose or add an object, then tap the room to place it."
        />
      }
      renderItem={({ item }) => (
        <ResourceRow
          type="objects"
          resource={{ id: item.objectId, name: getObjectName(item.objectId) }}
          description={`${item.x}, ${item.y}`}
          trailing={!isInsideRoom(item) && <Badge text="Outside" color="warning" />}
          onPress={() => onSelect(item)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});
