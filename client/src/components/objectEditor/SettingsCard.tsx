import type { GameObject } from '@spritefold/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useResource } from '../../stores/useProject';
import { SCREEN_PADDING, SPACING } from '../../theme';
import { ResourcePicture } from '../resources';
import { AppText, Card, Icon, rowStyles, Touchable } from '../shared';
import { PlacementHint } from './PlacementHint';
import { SettingsSheet } from './SettingsSheet';

interface SettingsCardProps {
  object: GameObject;
  isInGame: boolean;
}

export function SettingsCard({ object, isInGame }: SettingsCardProps) {
  const [isOpen, setIsOpen] = useState(false);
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
        onPress={() => setIsOpen(true)}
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
      <SettingsSheet isOpen={isOpen} object={object} onClose={() => setIsOpen(false)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SCREEN_PADDING, marginBottom: SPACING.xs },
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.sm },
});
