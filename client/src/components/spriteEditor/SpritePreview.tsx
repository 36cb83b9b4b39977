import { getSpriteSize, type Sprite } from '@spritefold/core';
import { useWindowDimensions } from 'react-native';

import { createThemedStyles, SPACING } from '../../theme';
import { DragHandle, ImageStage, PauseButton } from '../imageStage';
import { AppText } from '../shared';
import { BoxOutline } from './BoxOutline';
import { FrameCanvas } from './FrameCanvas';
import { OriginGuides } from './OriginGuides';
import { getOriginAt } from './origins';
import { isAnimated, useFrameIndex } from './useFrameIndex';

const MIN_WINDOW_HEIGHT_FRACTION = 0.3;
/** The header and the controls below the preview. On a tablet, the preview takes the rest. */
const CONTROLS_HEIGHT = 660;

interface SpritePreviewProps {
  sprite: Sprite;
  /** Shown while the animation is not playing. */
  selectedIndex: number;
  isPaused: boolean;
  onPause: (frameIndex: number) => void;
  onResume: () => void;
  onPreview: (changes: Partial<Sprite> | undefined) => void;
  onChange: (changes: Partial<Sprite>) => void;
}

export function SpritePreview(props: SpritePreviewProps) {
  const { sprite, selectedIndex, isPaused, onPause, onResume, onPreview, onChange } = props;
  const styles = useStyles();
  const windowHeight = useWindowDimensions().height;
  const minHeight = Math.round(windowHeight * MIN_WINDOW_HEIGHT_FRACTION);
  const height = Math.max(minHeight, windowHeight - CONTROLS_HEIGHT);
  const frameIndex = useFrameIndex(sprite, isPaused, selectedIndex);
  const size = getSpriteSize(sprite);
  const origin = { x: sprite.originX, y: sprite.originY };

  return (
    <ImageStage imageSize={size} padding={SPACING.xl} style={{ height }}>
      {(layout) => (
        <>
          <FrameCanvas frames={sprite.frames} frameIndex={frameIndex} layout={layout} />
          {sprite.collisionBox && <BoxOutline box={sprite.collisionBox} layout={layout} />}
          <OriginGuides origin={origin} layout={layout} />
          {sprite.frames.length > 1 && (
            <AppText aria-hidden variant="codeSmall" color="textSecondary" style={styles.counter}>
              {`${frameIndex + 1}/${sprite.frames.length}`}
            </AppText>
          )}
          {isAnimated(sprite) && (
            <PauseButton
              isPaused={isPaused}
              onPress={isPaused ? onResume : () => onPause(frameIndex)}
            />
          )}
          <DragHandle
            label="Origin handle"
            shape="round"
            layout={layout}
            point={origin}
            onPreview={(point) => onPreview(point && getOriginAt(size, point))}
            onChange={(point) => onChange(getOriginAt(size, point))}
          />
        </>
      )}
    </ImageStage>
  );
}

const useStyles = createThemedStyles((colors) => ({
  counter: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    paddingHorizontal: 6,
    borderRadius: 4,
    backgroundColor: colors.surface,
  },
}));
