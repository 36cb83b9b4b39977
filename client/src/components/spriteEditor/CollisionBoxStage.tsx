import { getSpriteSize, type Rectangle, type Sprite } from '@spritefold/core';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { SPACING } from '../../theme';
import { DragHandle, ImageStage } from '../imageStage';
import { BOX_CORNERS, getCornerPoint, moveCorner } from './boxCorners';
import { BoxOutline } from './BoxOutline';
import { FrameCanvas } from './FrameCanvas';
import { useFrameIndex } from './useFrameIndex';

const VISIBLE_HEIGHT_FRACTION = 0.43;

interface CollisionBoxStageProps {
  sprite: Sprite;
  box: Rectangle;
  onPreview: (box: Rectangle | undefined) => void;
  onChange: (box: Rectangle) => void;
}

/** Plays the animation under the box, since one box serves every frame. */
export function CollisionBoxStage({ sprite, box, onPreview, onChange }: CollisionBoxStageProps) {
  const frameIndex = useFrameIndex(sprite, useReducedMotion(), 0);
  const visibleHeight = useWindowDimensions().height - useKeyboardHeight();
  const height = Math.round(visibleHeight * VISIBLE_HEIGHT_FRACTION);
  const size = getSpriteSize(sprite);
  return (
    <ImageStage imageSize={size} padding={SPACING.xl} style={{ height }}>
      {(layout) => (
        <>
          <FrameCanvas frames={sprite.frames} frameIndex={frameIndex} layout={layout} />
          <BoxOutline isEditable box={box} layout={layout} />
          {BOX_CORNERS.map((corner) => (
            <DragHandle
              key={corner.label}
              label={corner.label}
              shape="square"
              layout={layout}
              point={getCornerPoint(box, corner)}
              onPreview={(point) => onPreview(point && moveCorner(box, corner, point, size))}
              onChange={(point) => onChange(moveCorner(box, corner, point, size))}
            />
          ))}
        </>
      )}
    </ImageStage>
  );
}
