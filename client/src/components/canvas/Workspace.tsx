import { useIsFocused } from '@react-navigation/native';
import type { Size } from '@spritefold/core';
import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import { createThemedStyles } from '../../theme';

interface WorkspaceProps {
  /** Mounted after the first `onResize`, and only while the screen is in front. */
  canvas: ReactNode;
  onResize: (size: Size) => void;
  /** The controls that float over the canvas. */
  children?: ReactNode;
}

export function Workspace({ canvas, onResize, children }: WorkspaceProps) {
  const styles = useStyles();
  const [hasSize, setHasSize] = useState(false);
  // A covered editor gives up its textures, since Play needs the memory.
  const isFocused = useIsFocused();

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    if (width === 0 || height === 0) return;
    onResize({ width, height });
    setHasSize(true);
  }

  return (
    <View onLayout={handleLayout} style={styles.workspace}>
      {hasSize && isFocused && canvas}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  workspace: { flex: 1, overflow: 'hidden', backgroundColor: colors.surfaceVariant },
}));
