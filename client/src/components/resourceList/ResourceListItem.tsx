import type { Resource, ResourceType } from '@spritefold/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ResourceRow, RoomBadges } from '../resources';
import { Card, IconButton } from '../shared';
import { describeResource } from './describeResource';

interface ResourceListItemProps {
  type: ResourceType;
  resource: Resource;
  onOpen: (type: ResourceType, resourceId: string) => void;
  onOpenMenu: (type: ResourceType, resource: Resource) => void;
}

export const ResourceListItem = memo(function ResourceListItem({
  type,
  resource,
  onOpen,
  onOpenMenu,
}: ResourceListItemProps) {
  return (
    <Card style={styles.item}>
      <View style={styles.row}>
        <ResourceRow
          type={type}
          resource={resource}
          description={describeResource(type, resource)}
          trailing={type === 'rooms' && <RoomBadges roomId={resource.id} />}
          onPress={() => onOpen(type, resource.id)}
        />
      </View>
      <IconButton
        icon="dots-vertical"
        label={`Options for ${resource.name}`}
        color="textSecondary"
        onPress={() => onOpenMenu(type, resource)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
});
