import { MAX_ANIMATION_FPS, type Sprite } from '@spritefold/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useResourceUpdater } from '../../stores/useProject';
import { SPACING } from '../../theme';
import { useImageImport } from '../imageImport';
import { UnusedSpriteHint, UsedByRow } from '../resources';
import { Button, EmptyState, FormScrollView, RowGroup, SliderRow } from '../shared';
import { CollisionBoxRow } from './CollisionBoxRow';
import { FrameSection } from './frames';
import { OriginFields } from './OriginFields';
import { SpritePreview } from './SpritePreview';

interface SpriteEditorProps {
  sprite: Sprite;
}

export function SpriteEditor({ sprite }: SpriteEditorProps) {
  const updateSprite = useResourceUpdater('sprites', sprite.id);
  const importer = useImageImport();
  const [isPaused, setIsPaused] = useState(useReducedMotion());
  const [requestedIndex, setRequestedIndex] = useState(0);
  // Undo can remove the selected frame.
  const selectedIndex = Math.min(requestedIndex, sprite.frames.length - 1);
  // What a drag in progress would change.
  const [draftChanges, setDraftChanges] = useState<Partial<Sprite>>();
  const draftSprite = { ...sprite, ...draftChanges };

  function selectFrame(index: number): void {
    setRequestedIndex(index);
    setIsPaused(true);
  }

  function addFrames(): void {
    // Selects the first new frame once it exists, which scrolls it into view.
    setRequestedIndex(sprite.frames.length);
    importer.chooseSource('Add frames', { type: 'sprites', id: sprite.id });
  }

  return (
    <>
      {sprite.frames.length === 0 ? (
        <EmptyState
          icon="image-plus-outline"
          title="No frames yet"
          message="Add one picture for a still sprite, or several for an animation."
        >
          <Button label="Add frames" icon="plus" onPress={addFrames} />
        </EmptyState>
      ) : (
        <FormScrollView contentStyle={styles.content}>
          <UnusedSpriteHint spriteId={sprite.id} />
          <SpritePreview
            sprite={draftSprite}
            selectedIndex={selectedIndex}
            isPaused={isPaused}
            onPause={selectFrame}
            onResume={() => setIsPaused(false)}
            onPreview={setDraftChanges}
            onChange={updateSprite}
          />
          <FrameSection
            sprite={sprite}
            selectedIndex={selectedIndex}
            importer={importer}
            onSelect={selectFrame}
            onAdd={addFrames}
          />
          <RowGroup>
            <SliderRow
              label="Frames per second"
              minimum={0}
              maximum={MAX_ANIMATION_FPS}
              value={sprite.animFps}
              onPreview={(animFps) =>
                setDraftChanges(animFps === undefined ? undefined : { animFps })
              }
              onChange={(animFps) => updateSprite({ animFps })}
            />
            <OriginFields sprite={draftSprite} onChange={updateSprite} />
            <CollisionBoxRow sprite={sprite} onChange={updateSprite} />
            <UsedByRow resource={sprite} />
          </RowGroup>
        </FormScrollView>
      )}
      {importer.importerElement}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
});
