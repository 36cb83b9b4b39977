import { StyleSheet, View } from 'react-native';

import type { ImageTarget } from '../../services/images/imageTarget';
import { SPACING } from '../../theme';
import { Sheet } from '../shared';
import { SourceTile, type SourceTileProps } from './SourceTile';

export type SourceKind = 'photos' | 'starter' | 'draw' | 'sheet';

interface SourceOption extends Omit<SourceTileProps, 'onPress'> {
  kind: SourceKind;
}

const PHOTOS = {
  kind: 'photos',
  label: 'Photos',
  icon: 'image-multiple-outline',
  color: 'moveActions',
} as const;

const STARTER = {
  kind: 'starter',
  label: 'Starter library',
  icon: 'bookshelf',
  color: 'accent',
} as const;

const SOURCE_OPTIONS: Record<ImageTarget['type'], SourceOption[]> = {
  sprites: [
    { ...PHOTOS, description: 'Pick several pictures to make an animation' },
    { ...STARTER, description: 'Heroes, enemies, ground and more' },
    {
      kind: 'draw',
      label: 'Draw',
      icon: 'pencil-outline',
      color: 'drawActions',
      description: 'Make your own pixel art',
    },
    {
      kind: 'sheet',
      label: 'Sprite sheet',
      icon: 'grid',
      color: 'mainActions',
      description: 'Cut one picture into frames',
    },
  ],
  backgrounds: [
    { ...PHOTOS, description: 'Use a picture from your phone' },
    { ...STARTER, description: 'Ready-made scenes and textures' },
  ],
};

interface SourceSheetProps {
  isOpen: boolean;
  title: string;
  type: ImageTarget['type'];
  onSelect: (kind: SourceKind) => void;
  onClose: () => void;
}

export function SourceSheet({ type, onSelect, ...sheetProps }: SourceSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <View style={styles.tiles}>
        {SOURCE_OPTIONS[type].map(({ kind, ...tileProps }) => (
          <SourceTile key={kind} {...tileProps} onPress={() => onSelect(kind)} />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
