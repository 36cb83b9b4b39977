import type { SoundKind } from '@spritefold/core';
import { type ReactNode, useState } from 'react';

import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { usePlatform } from '../../platform/PlatformContext';
import { useAppServices } from '../../services/AppServicesContext';
import { describeSoundFileError, SoundFileError } from '../../services/sounds/SoundFileError';
import { type ImportedSound, SoundImporter } from '../../services/sounds/SoundImporter';
import { describeError, showAlert } from '../../stores/feedbackStore';
import { useProjectFiles } from '../../stores/useProject';
import { EffectSheet } from './EffectSheet';
import { SoundSourceSheet } from './SoundSourceSheet';
import { StarterSoundSheet } from './StarterSoundSheet';

export type SoundSheetName = 'sources' | 'effect' | 'starter';

interface SoundImportControls {
  openSheet: (name: SoundSheetName) => void;
  /** The caller renders it. */
  sheetsElement: ReactNode;
}

/** Gets audio from a file, the synthesizer or the starter library into the open project's files. */
export function useSoundImport(
  title: string,
  onImported: (sound: ImportedSound) => void,
  starterKind: SoundKind = 'effect',
): SoundImportControls {
  const importer = new SoundImporter(
    usePlatform(),
    useAppServices().temporaryFiles,
    useProjectFiles(),
  );
  const [sheetName, setSheetName] = useState<SoundSheetName>();

  const { isRunning, runTask: runImport } = useExclusiveTask(
    async (importSound: () => Promise<ImportedSound | undefined>) => {
      try {
        const sound = await importSound();
        if (!sound) return;
        setSheetName(undefined);
        onImported(sound);
      } catch (error) {
        const message =
          error instanceof SoundFileError ? describeSoundFileError(error) : describeError(error);
        showAlert('That sound can’t be used', message);
      }
    },
  );

  // The sheet stays open during an import, so that the project cannot be left before the edit.
  function closeSheet(): void {
    if (!isRunning) setSheetName(undefined);
  }

  const sheetsElement = (
    <>
      <SoundSourceSheet
        isOpen={sheetName === 'sources'}
        title={title}
        isImporting={isRunning}
        onChooseFile={() => runImport(() => importer.pickFile())}
        onMakeEffect={() => setSheetName('effect')}
        onOpenLibrary={() => setSheetName('starter')}
        onClose={closeSheet}
      />
      <EffectSheet
        isOpen={sheetName === 'effect'}
        onSelect={(effect) => runImport(() => importer.importEffect(effect))}
        onClose={closeSheet}
      />
      <StarterSoundSheet
        key={starterKind}
        isOpen={sheetName === 'starter'}
        initialKind={starterKind}
        onSelect={(sound) => runImport(() => importer.importStarterSound(sound))}
        onClose={closeSheet}
      />
    </>
  );

  return { openSheet: setSheetName, sheetsElement };
}
