import { type DrawList, FILLED, parseHexColor } from '@spritefold/engine';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import type { SpriteSheet } from '../../services/images/ImageImport';
import { SCREEN_PADDING, SPACING, useColors } from '../../theme';
import {
  convertToStage,
  drawStageImage,
  getStageScaling,
  ImageCanvas,
  ImageStage,
  type StageLayout,
} from '../imageStage';
import type { SheetCell } from './sheetGrid';

const SKIPPED_CELL_OPACITY = 0.75;
const LINE_WIDTH = 1;

interface GridPreviewProps {
  sheet: SpriteSheet;
  cells: readonly SheetCell[];
}

/** Outlines the cells that become frames, and fades the others. */
export function GridPreview({ sheet: { path, pixels }, cells }: GridPreviewProps) {
  const colors = useColors();
  const separatorIndex = path.lastIndexOf('/');
  const fileName = path.slice(separatorIndex + 1);
  const fileUris = useMemo(() => [fileName], [fileName]);

  function drawCells(list: DrawList, layout: StageLayout): void {
    const fadeColor = parseHexColor(colors.surfaceVariant);
    const lineColor = parseHexColor(colors.accent);
    for (const cell of cells.filter(({ isSkipped }) => isSkipped)) {
      const { x, y, width, height } = convertToStage(layout, cell);
      list.drawRectangle(x, y, width, height, 0, FILLED, fadeColor, SKIPPED_CELL_OPACITY);
    }
    for (const cell of cells.filter(({ isSkipped }) => !isSkipped)) {
      const { x, y, width, height } = convertToStage(layout, cell);
      list.drawRectangle(x, y, width, height, 0, LINE_WIDTH, lineColor, 1);
    }
  }

  return (
    <ImageStage imageSize={pixels} padding={SPACING.sm} style={styles.stage}>
      {(layout) => (
        <ImageCanvas
          label="Sprite sheet with its grid"
          directory={path.slice(0, separatorIndex)}
          fileUris={fileUris}
          scaling={getStageScaling(layout)}
          drawScene={(list, textures) => {
            drawStageImage(list, textures, fileName, layout);
            drawCells(list, layout);
          }}
        />
      )}
    </ImageStage>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, flexBasis: '32%', marginHorizontal: SCREEN_PADDING },
});
