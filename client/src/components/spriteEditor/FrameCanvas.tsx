import type { FrameRef } from '@spritefold/core';
import { useMemo } from 'react';

import { useProjectFiles } from '../../stores/useProject';
import { drawStageImage, getStageScaling, ImageCanvas, type StageLayout } from '../imageStage';

interface FrameCanvasProps {
  frames: readonly FrameRef[];
  frameIndex: number;
  layout: StageLayout;
}

export function FrameCanvas({ frames, frameIndex, layout }: FrameCanvasProps) {
  const { directory } = useProjectFiles();
  const fileUris = useMemo(() => frames.map(({ fileUri }) => fileUri), [frames]);
  return (
    <ImageCanvas
      label="Sprite preview"
      directory={directory}
      fileUris={fileUris}
      scaling={getStageScaling(layout)}
      drawScene={(list, textures) => drawStageImage(list, textures, fileUris[frameIndex], layout)}
    />
  );
}
