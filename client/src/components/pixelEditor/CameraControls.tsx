import { StyleSheet } from 'react-native';

import type { PixelSession } from '../../editing/pixels/PixelSession';
import { SPACING } from '../../theme';
import { FloatingCard } from '../canvas';
import { IconButton } from '../shared';

const PAN_BUTTONS = [
  { label: 'Look left', icon: 'arrow-left', direction: { x: -1, y: 0 } },
  { label: 'Look up', icon: 'arrow-up', direction: { x: 0, y: -1 } },
  { label: 'Look down', icon: 'arrow-down', direction: { x: 0, y: 1 } },
  { label: 'Look right', icon: 'arrow-right', direction: { x: 1, y: 0 } },
] as const;

interface CameraControlsProps {
  session: PixelSession;
}

/** The tap alternative to panning with two fingers. */
export function CameraControls({ session }: CameraControlsProps) {
  return (
    <FloatingCard role="toolbar" aria-label="View" style={styles.card}>
      {PAN_BUTTONS.map(({ label, icon, direction }) => (
        <IconButton
          key={label}
          icon={icon}
          label={label}
          onPress={() => session.panCamera(direction)}
        />
      ))}
      <IconButton
        icon="fit-to-screen-outline"
        label="Show the whole frame"
        onPress={() => session.fitFrame()}
      />
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  card: { bottom: SPACING.sm, alignSelf: 'center', flexDirection: 'row' },
});
