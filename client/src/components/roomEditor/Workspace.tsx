import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import type { RoomSession } from '../../editing/room/RoomSession';
import { createThemedStyles } from '../../theme';
import { RoomCanvas } from './RoomCanvas';

interface WorkspaceProps {
  session: RoomSession;
  /** The controls that float over the canvas. */
  children: ReactNode;
}

export function Workspace({ session, children }: WorkspaceProps) {
  const styles = useStyles();
  const [hasSize, setHasSize] = useState(false);
  // A covered editor gives up its textures, since Play needs the memory.
  const isFocused = useIsFocused();

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    if (width === 0 || height === 0) return;
    session.setViewport({ width, height });
    setHasSize(true);
  }

  return (
    <View onLayout={handleLayout} style={styles.workspace}>
      {hasSize && isFocused && <RoomCanvas session={session} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  workspace: { flex: 1, overflow: 'hidden', backgroundColor: colors.surfaceVariant },
}));
