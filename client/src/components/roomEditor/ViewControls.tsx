import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { RoomSession } from '../../editing/room/RoomSession';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { BORDER_WIDTH, MIN_TARGET_SIZE, SPACING } from '../../theme';
import { FloatingCard } from '../canvas';
import { AppText, IconButton, Touchable } from '../shared';

/** How far the controls reach from the top and right edges of the viewport. */
export const VIEW_CONTROLS_EXTENT = SPACING.md + MIN_TARGET_SIZE + 2 * BORDER_WIDTH;

interface ViewControlsProps {
  session: RoomSession;
  onOpenSettings: () => void;
  onOpenInstanceList: () => void;
}

export function ViewControls({ session, onOpenSettings, onOpenInstanceList }: ViewControlsProps) {
  const zoomPercent = useStore(session.store, (state) => state.zoomPercent);
  const isSnapping = useStore(session.store, (state) => state.isSnapping);
  const flexDirection = useIsShortWindow() ? 'row' : 'column';
  return (
    <>
      <FloatingCard style={styles.zoomCard}>
        <Touchable
          label={`Zoom ${zoomPercent}%`}
          onPress={() => session.cycleZoom()}
          style={styles.zoomButton}
        >
          <AppText variant="codeSmall">{zoomPercent}%</AppText>
        </Touchable>
      </FloatingCard>
      <FloatingCard style={[styles.buttonCard, { flexDirection }]}>
        <IconButton icon="tune-variant" label="Room settings" onPress={onOpenSettings} />
        <IconButton
          icon={isSnapping ? 'grid' : 'grid-off'}
          label="Snap to grid"
          isChecked={isSnapping}
          onPress={() => session.toggleSnapping()}
        />
        <IconButton
          icon="fit-to-screen-outline"
          label="Show the whole room"
          onPress={() => session.fitRoom()}
        />
        <IconButton
          icon="format-list-bulleted"
          label="Placed objects"
          onPress={onOpenInstanceList}
        />
      </FloatingCard>
    </>
  );
}

const styles = StyleSheet.create({
  zoomCard: { top: SPACING.md, left: SPACING.md },
  zoomButton: { justifyContent: 'center', alignItems: 'center', paddingHorizontal: SPACING.sm },
  buttonCard: { top: SPACING.md, right: SPACING.md },
});
