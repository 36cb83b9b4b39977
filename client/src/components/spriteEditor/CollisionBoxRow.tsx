import type { Sprite } from '@spritefold/core';
import { useState } from 'react';

import { formatSize } from '../../text/formatting';
import { ListRow, Sheet } from '../shared';
import { CollisionBoxForm } from './CollisionBoxForm';

interface CollisionBoxRowProps {
  sprite: Sprite;
  onChange: (changes: Partial<Sprite>, mergeKey?: string) => void;
}

export function CollisionBoxRow({ sprite, onChange }: CollisionBoxRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title="Collision box"
        value={sprite.collisionBox ? formatSize(sprite.collisionBox) : 'Whole picture'}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title="Collision box"
        subtitle="The part that bumps into things. Drag its corners."
        onClose={() => setIsOpen(false)}
      >
        <CollisionBoxForm
          sprite={sprite}
          onChange={(collisionBox, mergeKey) => onChange({ collisionBox }, mergeKey)}
        />
      </Sheet>
    </>
  );
}
