import { generateId } from '@spritefold/core';

import type { ImageTarget } from '../../services/images/imageTarget';
import { useImageImport } from '../imageImport';
import { Button } from '../shared';
import { ResourcePickerSheet } from './ResourcePickerSheet';

function createSpriteTarget(): ImageTarget {
  return { type: 'sprites', id: generateId() };
}

interface NewObjectSheetProps {
  isOpen: boolean;
  onSelect: (spriteId: string | undefined) => void;
  onClose: () => void;
}

/** Asks for a new object's sprite: one of the project's, or one that is imported now. */
export function NewObjectSheet({ isOpen, onSelect, onClose }: NewObjectSheetProps) {
  const { chooseSource, chooseStarter, importerElement } = useImageImport(({ id }) => {
    onClose();
    onSelect(id);
  });

  return (
    <>
      <ResourcePickerSheet
        isOpen={isOpen}
        title="New object"
        subtitle="Choose its sprite: the picture that it shows."
        type="sprites"
        noneLabel="No sprite"
        footer={
          <>
            <Button
              label="Starter library"
              icon="bookshelf"
              onPress={() => chooseStarter(createSpriteTarget())}
            />
            <Button
              label="Draw or import a picture"
              icon="pencil-outline"
              variant="secondary"
              onPress={() => chooseSource('New sprite', createSpriteTarget())}
            />
          </>
        }
        onSelect={onSelect}
        onClose={onClose}
      />
      {importerElement}
    </>
  );
}
