import { type Sound, updateResource } from '@spritefold/core';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useSoundPreview } from '../../hooks/useSoundPreview';
import { useUndoableEdit } from '../../hooks/useUndoableEdit';
import { usePlatform } from '../../platform/PlatformContext';
import { useProjectFiles, useResource, useResourceUpdater } from '../../stores/useProject';
import { formatDuration } from '../../text/formatDuration';
import { formatFileSize } from '../../text/formatting';
import { SPACING } from '../../theme';
import { EditorHeader, RemovedState } from '../resources';
import { Button, FormScrollView } from '../shared';
import { type SoundSheetName, useSoundImport } from '../soundImport';
import { PreviewCard } from './PreviewCard';
import { SoundSettings } from './SoundSettings';

interface SoundEditorProps {
  soundId: string;
}

export function SoundEditor({ soundId }: SoundEditorProps) {
  const sound = useResource('sounds', soundId);
  return sound ? <ExistingSoundEditor sound={sound} /> : <RemovedState noun="sound" />;
}

function ExistingSoundEditor({ sound }: { sound: Sound }) {
  const { fileSystem } = usePlatform();
  const updateSound = useResourceUpdater('sounds', sound.id);
  const applyUndoableEdit = useUndoableEdit();
  const path = useProjectFiles().getPath(sound.fileUri);
  const fileSize = useAsyncValue(
    useCallback(() => fileSystem.getFileSize(path), [fileSystem, path]),
  );

  const preview = useSoundPreview();
  const [draggedVolume, setDraggedVolume] = useState<number>();
  const volume = draggedVolume ?? sound.volume;
  useEffect(() => preview.setSettings({ volume, loop: sound.loop }), [preview, volume, sound.loop]);
  // Undo and Redo can replace the file while it plays.
  useEffect(() => preview.stop(), [preview, path]);

  const { openSheet, sheetsElement } = useSoundImport(
    'Replace sound',
    ({ fileUri, durationMs }) =>
      applyUndoableEdit(
        (project) => updateResource(project, 'sounds', sound.id, { fileUri, durationMs }),
        'Sound replaced',
      ),
    sound.kind,
  );

  function startReplacing(sheetName: SoundSheetName): void {
    preview.stop();
    openSheet(sheetName);
  }

  const details = [formatDuration(sound.durationMs)];
  if (fileSize.status === 'loaded') details.push(formatFileSize(fileSize.value));

  return (
    <>
      <EditorHeader type="sounds" resource={sound} details={details} />
      <FormScrollView>
        <PreviewCard
          preview={preview}
          path={path}
          durationMs={sound.durationMs}
          isLooping={sound.loop}
        />
        <SoundSettings sound={sound} onChange={updateSound} onPreviewVolume={setDraggedVolume} />
        <View style={styles.buttons}>
          <Button
            label="Replace"
            icon="file-music-outline"
            variant="secondary"
            onPress={() => startReplacing('sources')}
            style={styles.button}
          />
          <Button
            label="Make an effect"
            icon="dice-5-outline"
            variant="secondary"
            onPress={() => startReplacing('effect')}
            style={styles.button}
          />
        </View>
      </FormScrollView>
      {sheetsElement}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '48%' },
});
