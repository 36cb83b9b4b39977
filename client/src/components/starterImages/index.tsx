import { STARTER_BACKGROUNDS, STARTER_SPRITES } from '@spritefold/content/starter';

import type { ImageTarget } from '../../services/images/imageTarget';
import type { StarterImage } from '../../services/images/starterImages';
import { Sheet } from '../shared';
import { StarterGrid } from './StarterGrid';

const STARTERS_BY_TYPE = { sprites: STARTER_SPRITES, backgrounds: STARTER_BACKGROUNDS };

interface StarterSheetProps {
  isOpen: boolean;
  type: ImageTarget['type'];
  onSelect: (starter: StarterImage) => void;
  onClose: () => void;
}

export function StarterSheet({ isOpen, type, onSelect, onClose }: StarterSheetProps) {
  return (
    <Sheet
      isOpen={isOpen}
      layout="list"
      title="Starter library"
      subtitle="Free to use, change and sell."
      onClose={onClose}
    >
      <StarterGrid starters={STARTERS_BY_TYPE[type]} onSelect={onSelect} />
    </Sheet>
  );
}
