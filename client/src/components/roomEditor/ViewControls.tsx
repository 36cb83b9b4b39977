import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { RoomSession } from '../../editing/room/RoomSession';
import { SPACING } from '../../theme';
import { FloatingCard } from '../canvas';
import { AppText, IconButton, Touchable } from '../shared';

interface ViewControlsProps {
  session: RoomSession;
  onOpenSettings: () => void;
  onOpenInstanceList: () => void;
}

export function ViewControls({ session, onOpenSettings, onOpenInstanceList }: ViewControlsProps) {
  const zoomPercent = useStore(session.store, (state) => state.zoomPercent);
  const isSnapping = useStore(session.store, (state) => state.isSnapping);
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
      <FloatingCard style={styles.buttonCard}>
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
