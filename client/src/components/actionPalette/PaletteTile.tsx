import { type ActionDefinition, createAction } from '@spritefold/core';
import { StyleSheet, View } from 'react-native';

import { useSingleTap } from '../../hooks/useSingleTap';
import { CORNER_RADIUS, getTint, SPACING, useColors } from '../../theme';
import { getGroupColor, getIconName } from '../actionAppearance';
import { DragSource, type ListPosition } from '../actionDrag';
import { AppText, Icon } from '../shared';

/** `position` is absent when the tile was tapped. */
export type AddActionHandler = (type: string, position?: ListPosition) => void;

interface PaletteTileProps {
  definition: ActionDefinition;
  size: { width: number; height: number };
  onAdd: AddActionHandler;
}

export function PaletteTile({ definition, size, onAdd }: PaletteTileProps) {
  const { type, label, description, group, requires3d } = definition;
  const color = getGroupColor(group);
  const backgroundColor = getTint(useColors()[color]);
  const addByTap = useSingleTap(() => onAdd(type));
  return (
    <DragSource
      kind="tile"
      label={`Add ${label}`}
      accessibilityHint={description}
      getAction={() => createAction(type)}
      onPress={addByTap}
      onDrop={(position) => onAdd(type, position)}
      style={[styles.tile, size, { backgroundColor }]}
    >
      <Icon name={getIconName(definition)} size={24} color={color} />
      <View style={styles.labelArea}>
        <AppText variant="caption" numberOfLines={2} style={styles.label}>
          {label}
        </AppText>
      </View>
      {requires3d && (
        <AppText variant="captionStrong" color={color} style={styles.badge}>
          3D
        </AppText>
      )}
    </DragSource>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    paddingTop: 10,
    paddingBottom: 2,
    paddingHorizontal: 2,
    borderRadius: CORNER_RADIUS,
  },
  labelArea: { flex: 1, justifyContent: 'center' },
  label: { fontSize: 12, lineHeight: 15, textAlign: 'center' },
  badge: { position: 'absolute', top: 1, right: SPACING.xs, fontSize: 10 },
});
