import type { ResourceType } from '@spritefold/core';
import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';

import { useResource } from '../../stores/useProject';
import { Checkerboard, Icon } from '../shared';
import { MediaPicture } from './MediaPicture';
import { RESOURCE_TYPE_INFO } from './resourceTypeInfo';
import { RoomPicture } from './RoomPicture';

const MAX_ICON_SIZE = 28;

interface ContentProps {
  id: string | undefined;
  iconSize: number;
}

function SpriteContent({ id, iconSize }: ContentProps) {
  const frame = useResource('sprites', id)?.frames.at(0);
  if (frame) return <MediaPicture fileUri={frame.fileUri} />;
  return <Icon name={RESOURCE_TYPE_INFO.sprites.icon} size={iconSize} color="textSecondary" />;
}

function ObjectContent({ id, iconSize }: ContentProps) {
  const spriteId = useResource('objects', id)?.spriteId;
  if (spriteId) return <SpriteContent id={spriteId} iconSize={iconSize} />;
  return <Icon name={RESOURCE_TYPE_INFO.objects.icon} size={iconSize} color="textSecondary" />;
}

function BackgroundContent({ id, iconSize }: ContentProps) {
  const background = useResource('backgrounds', id);
  if (background) return <MediaPicture fileUri={background.fileUri} fit="cover" />;
  return <Icon name={RESOURCE_TYPE_INFO.backgrounds.icon} size={iconSize} color="textSecondary" />;
}

function RoomContent({ id, iconSize }: ContentProps) {
  const room = useResource('rooms', id);
  if (room) return <RoomPicture room={room} />;
  return <Icon name={RESOURCE_TYPE_INFO.rooms.icon} size={iconSize} color="textSecondary" />;
}

function SoundContent({ id, iconSize }: ContentProps) {
  const isMusic = useResource('sounds', id)?.kind === 'music';
  return (
    <Icon
      name={isMusic ? 'music' : RESOURCE_TYPE_INFO.sounds.icon}
      size={iconSize}
      color="moveActions"
    />
  );
}

function ScriptContent({ iconSize }: ContentProps) {
  return <Icon name={RESOURCE_TYPE_INFO.scripts.icon} size={iconSize} color="codeActions" />;
}

const CONTENT_COMPONENTS: Record<ResourceType, ComponentType<ContentProps>> = {
  sprites: SpriteContent,
  objects: ObjectContent,
  backgrounds: BackgroundContent,
  rooms: RoomContent,
  sounds: SoundContent,
  scripts: ScriptContent,
};

interface ResourcePictureProps {
  type: ResourceType;
  /** Undefined, or the id of a deleted resource, shows the type's icon. */
  id: string | undefined;
  height: number;
  /** The default is `height`. */
  width?: number;
  padding?: number;
  hasCheckerboard?: boolean;
}

/** The picture of any resource of the open project, or an icon if it has none. */
export function ResourcePicture({
  type,
  id,
  height,
  width = height,
  padding,
  hasCheckerboard,
}: ResourcePictureProps) {
  const Content = CONTENT_COMPONENTS[type];
  return (
    <View style={[styles.frame, { width, height }]}>
      {hasCheckerboard && <Checkerboard />}
      <View style={[styles.content, { padding }]}>
        <Content id={id} iconSize={Math.min(height, MAX_ICON_SIZE)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: 3 },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
