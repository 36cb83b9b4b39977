import type { GameObject } from '@spritefold/core';
import { StyleSheet, View } from 'react-native';

import { useResource } from '../../stores/useProject';
import { SCREEN_PADDING, SPACING } from '../../theme';
import { ResourcePicture } from '../resources';
import { AppText, Card, Icon, rowStyles, Touchable } from '../shared';
import { PlacementHint } from './PlacementHint';

interface SettingsCardProps {
  object: GameObject;
  isInGame: boolean;
  onPress: () => void;
}

export function SettingsCard({ object, isInGame, onPress }: SettingsCardProps) {
  const sprite = useResource('sprites', object.spriteId);
  const parent = useResource('objects', object.parentId);
  const summary = [
    sprite?.name ?? 'No sprite',
    object.visible ? 'Visible' : 'Hidden',
    object.solid && 'Solid',
    object.isHud && 'HUD',
    `Depth ${object.depth}`,
    parent ? `Parent ${parent.name}` : 'No parent',
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Card style={styles.card}>
      <Touchable
        label="Object settings"
        accessibilityHint={summary}
        onPress={onPress}
        style={[rowStyles.row, styles.row]}
      >
        <ResourcePicture type="objects" id={object.id} height={44} padding={2} hasCheckerboard />
        <View style={rowStyles.labels}>
          <AppText variant="bodyStrong">Settings</AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {summary}
          </AppText>
        </View>
        <Icon name="chevron-right" color="textSecondary" />
      </Touchable>
      {!isInGame && <PlacementHint objectId={object.id} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SCREEN_PADDING, marginBottom: SPACING.xs },
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.sm },
});
