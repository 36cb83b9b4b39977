import type { Rectangle } from '@spritefold/core';

import type { SpriteSheet } from '../../services/images/ImageImport';
import { formatSize } from '../../text/formatting';
import { Sheet } from '../shared';
import { SlicerForm } from './SlicerForm';

interface SheetSlicerProps {
  /** Undefined closes the slicer. */
  sheet: SpriteSheet | undefined;
  onAnswer: (cells: Rectangle[] | undefined) => void;
}

/** Asks which cells of a sprite sheet become frames. */
export function SheetSlicer({ sheet, onAnswer }: SheetSlicerProps) {
  return (
    <Sheet
      isOpen={sheet !== undefined}
      layout="list"
      title="Cut into frames"
      subtitle={sheet && `${formatSize(sheet.pixels)} · Each outline is a frame`}
      onClose={() => onAnswer(undefined)}
    >
      {sheet && <SlicerForm key={sheet.path} sheet={sheet} onConfirm={onAnswer} />}
    </Sheet>
  );
}
