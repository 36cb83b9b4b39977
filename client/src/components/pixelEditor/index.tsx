import { generateId, getSpriteSize } from '@spritefold/core';
import { useState } from 'react';

import { useResource } from '../../stores/useProject';
import { RemovedState } from '../resources';
import { DrawingEditor } from './DrawingEditor';
import { SizeForm } from './SizeForm';

interface PixelEditorProps {
  /** Without it, the first stroke adds a new sprite. */
  spriteId?: string;
  /** Without it, the first stroke appends a frame. */
  frameIndex?: number;
}

export function PixelEditor({ spriteId, frameIndex }: PixelEditorProps) {
  const sprite = useResource('sprites', spriteId);
  const [newSpriteId] = useState(generateId);
  const [blankSize, setBlankSize] = useState(
    sprite?.frames.length ? getSpriteSize(sprite) : undefined,
  );

  if (spriteId !== undefined && !sprite) return <RemovedState noun="sprite" />;
  if (!blankSize) return <SizeForm title={sprite?.name ?? 'New sprite'} onConfirm={setBlankSize} />;
  return (
    <DrawingEditor
      spriteId={spriteId ?? newSpriteId}
      initialFrameIndex={frameIndex}
      blankSize={blankSize}
    />
  );
}
