import type { Background, Project, Room, Size } from '@spritefold/core';
import { drawBackgroundImage, type DrawList, FILLED, parseHexColor } from '@spritefold/engine';
import { useMemo, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { LazyTextures } from '../../rendering/LazyTextures';
import { useProject, useProjectFiles } from '../../stores/useProject';
import { BORDER_WIDTH, createThemedStyles, MAX_CONTENT_WIDTH, SCREEN_PADDING } from '../../theme';
import { ImageCanvas, PauseButton } from '../imageStage';
import { Card } from '../shared';

const MAX_WINDOW_HEIGHT_FRACTION = 0.36;

function selectPreviewRoom({ rooms }: Project, backgroundId: string): Room {
  return rooms.find((room) => room.backgroundId === backgroundId) ?? rooms[0];
}

function usePreviewScale({ width, height }: Size): number {
  const windowSize = useWindowDimensions();
  const maxWidth =
    Math.min(windowSize.width, MAX_CONTENT_WIDTH) - 2 * (SCREEN_PADDING + BORDER_WIDTH);
  return Math.min(maxWidth / width, (windowSize.height * MAX_WINDOW_HEIGHT_FRACTION) / height);
}

interface BackgroundPreviewProps {
  background: Background;
}

/** Shows the background as a player sees it in the first room that uses it. */
export function BackgroundPreview({ background }: BackgroundPreviewProps) {
  const { fileUri, hSpeed, vSpeed } = background;
  const styles = useStyles();
  const { directory } = useProjectFiles();
  const { fps, scaling } = useProject((project) => project.settings);
  const room = useProject((project) => selectPreviewRoom(project, background.id));
  const { width, height } = room.viewSize ?? room;
  const scale = usePreviewScale({ width, height });
  const fileUris = useMemo(() => [fileUri], [fileUri]);
  const [isPaused, setIsPaused] = useState(useReducedMotion());
  const scrollRef = useRef({ x: 0, y: 0 });
  const isScrolling = hSpeed !== 0 || vSpeed !== 0;

  function advanceScroll(deltaSeconds: number): void {
    scrollRef.current.x += hSpeed * fps * deltaSeconds;
    scrollRef.current.y += vSpeed * fps * deltaSeconds;
  }

  function drawScene(list: DrawList, textures: LazyTextures): void {
    const texture = textures.findTexture(fileUri);
    const bounds = { left: 0, top: 0, right: width, bottom: height };
    const scroll = {
      x: hSpeed === 0 ? 0 : scrollRef.current.x,
      y: vSpeed === 0 ? 0 : scrollRef.current.y,
    };
    list.pushTransform(scale, 0, 0, scale, 0, 0);
    list.drawRectangle(0, 0, width, height, 0, FILLED, parseHexColor(room.backgroundColor), 1);
    if (texture) drawBackgroundImage(list, texture, background, room, bounds, scroll);
    list.popState();
  }

  return (
    <Card style={styles.card}>
      <View style={{ width: width * scale, height: height * scale }}>
        <ImageCanvas
          label="Background preview"
          directory={directory}
          fileUris={fileUris}
          scaling={scaling}
          drawScene={drawScene}
          onAdvance={isScrolling && !isPaused ? advanceScroll : undefined}
        />
      </View>
      {isScrolling && <PauseButton isPaused={isPaused} onPress={() => setIsPaused(!isPaused)} />}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    minHeight: 120,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceVariant,
  },
}));
