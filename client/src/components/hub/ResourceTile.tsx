import type { Resource, ResourceType } from '@spritefold/core';
import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, SPACING } from '../../theme';
import { RESOURCE_TYPE_INFO, ResourcePicture, RoomBadges } from '../resources';
import { AppText, Card, Touchable } from '../shared';
import { useTileSize } from './useTileSize';

const SPRITE_PADDING = 9;

interface ResourceTileProps {
  type: ResourceType;
  resource: Resource;
  onPress: () => void;
  onLongPress: () => void;
}

export function ResourceTile({ type, resource, onPress, onLongPress }: ResourceTileProps) {
  const { height, pictureWidth } = useTileSize(type);
  const name = (
    <AppText variant="codeSmall" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
      {resource.name}
    </AppText>
  );

  return (
    <Touchable
      label={`Open ${RESOURCE_TYPE_INFO[type].noun} ${resource.name}`}
      onPress={onPress}
      onLongPress={onLongPress}
      style={{ width: pictureWidth }}
    >
      {pictureWidth === undefined ? (
        <Card style={[styles.iconTile, { height }]}>
          <ResourcePicture type={type} id={resource.id} height={18} />
          {name}
        </Card>
      ) : (
        <>
          <Card>
            <ResourcePicture
              type={type}
              id={resource.id}
              width={pictureWidth - 2 * BORDER_WIDTH}
              height={height - 2 * BORDER_WIDTH}
              padding={type === 'sprites' || type === 'objects' ? SPRITE_PADDING : 0}
              hasCheckerboard={type === 'sprites'}
            />
          </Card>
          <View style={[styles.caption, type === 'rooms' && styles.roomCaption]}>
            {name}
            {type === 'rooms' && <RoomBadges roomId={resource.id} />}
          </View>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  iconTile: {
    maxWidth: 220,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
  },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginTop: SPACING.xs,
  },
  roomCaption: { justifyContent: 'flex-start' },
  name: { flexShrink: 1, fontSize: 12 },
});
