import type { Rectangle, Size } from '@spritefold/core';
import { clampNumber } from '@spritefold/engine';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { getCenter } from '../../editing/geometry';
import type { RoomSession } from '../../editing/room/RoomSession';
import { useSingleTap } from '../../hooks/useSingleTap';
import { useResource } from '../../stores/useProject';
import { BORDER_WIDTH, MIN_TARGET_SIZE, SPACING } from '../../theme';
import { FloatingCard } from '../canvas';
import { AppText, IconButton } from '../shared';
import { VIEW_CONTROLS_EXTENT } from './ViewControls';

const BAR_WIDTH = 246;
const BAR_HEIGHT = MIN_TARGET_SIZE + 2 * BORDER_WIDTH;
const MARGIN = SPACING.sm;
const MIN_TOP = VIEW_CONTROLS_EXTENT + MARGIN;

/** Above the selection if it fits and else below it, in view and clear of the view controls. */
function getBarPosition(area: Rectangle, viewport: Size): { left: number; top: number } {
  const topIfAbove = area.y - MARGIN - BAR_HEIGHT;
  const top = topIfAbove >= MIN_TOP ? topIfAbove : area.y + area.height + MARGIN;
  return {
    left: clampNumber(
      getCenter(area).x - BAR_WIDTH / 2,
      MARGIN,
      viewport.width - VIEW_CONTROLS_EXTENT - BAR_WIDTH - MARGIN,
    ),
    top: clampNumber(top, MIN_TOP, viewport.height - BAR_HEIGHT - MARGIN),
  };
}

interface SelectionBarProps {
  session: RoomSession;
  onOpenDetails: () => void;
}

export function SelectionBar({ session, onOpenDetails }: SelectionBarProps) {
  const selection = useStore(session.store, (state) => state.selection);
  const area = useStore(session.store, (state) => state.selectionArea);
  const instance = selection.at(0);
  const object = useResource('objects', instance?.objectId);
  const duplicateSelection = useSingleTap(() => session.duplicateSelection());
  if (!area || !instance) return null;

  return (
    <FloatingCard style={[styles.bar, getBarPosition(area, session.camera.viewport)]}>
      <View style={styles.label}>
        <AppText variant="codeSmall" numberOfLines={1}>
          {selection.length > 1 ? selection.length : object?.name}
        </AppText>
        <AppText variant="codeSmall" color="textSecondary" numberOfLines={1}>
          {selection.length > 1 ? 'selected' : `${instance.x}, ${instance.y}`}
        </AppText>
      </View>
      <IconButton icon="pencil-outline" label="Edit selection" onPress={onOpenDetails} />
      <IconButton icon="content-copy" label="Duplicate selection" onPress={duplicateSelection} />
      <IconButton
        icon="trash-can-outline"
        label="Delete selection"
        onPress={() => session.removeSelection()}
      />
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  bar: { width: BAR_WIDTH, flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.md },
  label: { flex: 1 },
});
