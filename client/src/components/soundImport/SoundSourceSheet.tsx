import { BYTES_PER_MEGABYTE, MAX_SOUND_BYTES } from '@spritefold/core';
import { ActivityIndicator } from 'react-native';

import { useColors } from '../../theme';
import { IconCircle, ListRow, RowGroup, Sheet } from '../shared';

interface SoundSourceSheetProps {
  isOpen: boolean;
  title: string;
  isImporting: boolean;
  onChooseFile: () => void;
  onMakeEffect: () => void;
  onOpenLibrary: () => void;
  onClose: () => void;
}

export function SoundSourceSheet({
  isImporting,
  onChooseFile,
  onMakeEffect,
  onOpenLibrary,
  ...sheetProps
}: SoundSourceSheetProps) {
  const colors = useColors();
  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        <ListRow
          title="Choose a file"
          description={`MP3, WAV or M4A, up to ${MAX_SOUND_BYTES / BYTES_PER_MEGABYTE}\u00A0MB`}
          leading={<IconCircle icon="file-music-outline" color="moveActions" />}
          trailing={
            isImporting ? (
              <ActivityIndicator aria-busy aria-label="Importing" color={colors.accent} />
            ) : undefined
          }
          onPress={onChooseFile}
        />
        <ListRow
          title="Make an effect"
          description="Your own coin, jump or laser"
          leading={<IconCircle icon="dice-5-outline" color="drawActions" />}
          isDisabled={isImporting}
          onPress={onMakeEffect}
        />
        <ListRow
          title="Starter library"
          description="Ready-made effects and music"
          leading={<IconCircle icon="bookshelf" color="accent" />}
          isDisabled={isImporting}
          onPress={onOpenLibrary}
        />
      </RowGroup>
    </Sheet>
  );
}
