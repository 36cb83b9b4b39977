import type { Sprite } from '@spritefold/core';

import type { ImageTarget } from '../../../services/images/imageTarget';
import { useProjectFiles } from '../../../stores/useProject';
import { formatSize } from '../../../text/formatting';
import type { ImageImporter } from '../../imageImport';
import { type MenuItem, MenuSheet } from '../../shared';
import type { FrameMove } from './stripLayout';

interface FrameMenuProps {
  isOpen: boolean;
  sprite: Sprite;
  index: number;
  importer: ImageImporter;
  onMove: (move: FrameMove) => void;
  onClose: () => void;
}

export function FrameMenu({ isOpen, sprite, index, importer, onMove, onClose }: FrameMenuProps) {
  const frame = sprite.frames[index];
  const lastIndex = sprite.frames.length - 1;
  const title = `Frame ${index + 1}`;
  const file = { path: useProjectFiles().getPath(frame.fileUri), name: title };
  const target: ImageTarget = { type: 'sprites', id: sprite.id, frameIndex: index };

  const items: MenuItem[] = [
    {
      label: 'Replace picture',
      icon: 'image-sync-outline',
      onPress: () => importer.chooseSource(`Replace frame ${index + 1}`, target),
    },
    {
      label: 'Cut into frames',
      icon: 'grid',
      onPress: () => importer.importImages(target, { kind: 'storedSheet', file }),
    },
    {
      label: 'Move to the start',
      icon: 'page-first',
      isDisabled: index === 0,
      onPress: () => onMove({ fromIndex: index, toIndex: 0 }),
    },
    {
      label: 'Move to the end',
      icon: 'page-last',
      isDisabled: index === lastIndex,
      onPress: () => onMove({ fromIndex: index, toIndex: lastIndex }),
    },
  ];

  return (
    <MenuSheet
      isOpen={isOpen}
      title={title}
      subtitle={`${formatSize(frame)} pixels`}
      items={items}
      onClose={onClose}
    />
  );
}
