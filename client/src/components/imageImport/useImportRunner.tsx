import { CancellationError, type Rectangle } from '@spritefold/core';
import { type ReactNode, useEffect, useState } from 'react';

import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { usePrompt } from '../../hooks/usePrompt';
import { useTransfer } from '../../hooks/useTransfer';
import type { PickedFile } from '../../platform';
import { usePlatform } from '../../platform/PlatformContext';
import { useAppServices } from '../../services/AppServicesContext';
import { ImageImport, type SizeChoice, type SpriteSheet } from '../../services/images/ImageImport';
import type { ImageTarget } from '../../services/images/imageTarget';
import type { ResizeOffer } from '../../services/images/resizeOffer';
import type { StarterImage } from '../../services/images/starterImages';
import { showDialog, showError, showToast } from '../../stores/feedbackStore';
import { formatCount } from '../../text/formatting';
import { ImportProgressDialog } from '../packageImport/ImportProgressDialog';
import { PROGRESS_DELAY_MS } from '../shared';
import { SheetSlicer } from '../sheetSlicer';
import { describeRejectedFiles, PHOTO_ACCESS_DIALOG } from './importMessages';
import { ResizeDialog } from './ResizeDialog';

export type ImportInput =
  | { kind: 'photos' | 'sheet' }
  | { kind: 'starter'; starter: StarterImage }
  | { kind: 'storedSheet'; file: PickedFile };

interface ImportRunner {
  /** Tells the user about every failure, and never rejects. */
  runImport: (target: ImageTarget, input: ImportInput) => Promise<void>;
  /** The dialogs that an import opens. The caller renders it. */
  runnerElement: ReactNode;
}

export function useImportRunner(): ImportRunner {
  const services = useAppServices();
  const platform = usePlatform();
  const { fraction, startTransfer, cancelTransfer } = useTransfer();
  const sizePrompt = usePrompt<ResizeOffer, SizeChoice>();
  const cellsPrompt = usePrompt<SpriteSheet, Rectangle[]>();
  const [pendingFiles, setPendingFiles] = useState<readonly PickedFile[]>([]);
  const isImporting = pendingFiles.length > 0 && !sizePrompt.question && !cellsPrompt.question;
  const isProgressShown = useDelayedFlag(isImporting, PROGRESS_DELAY_MS);

  // After an unmount, the open project may be another one.
  useEffect(() => cancelTransfer, [cancelTransfer]);

  async function pickFiles(allowsMultiple: boolean, directory: string): Promise<PickedFile[]> {
    const options = { allowsMultiple, destinationDirectory: directory };
    const result = await platform.imagePicker.pickImages(options);
    if (result.status === 'picked') return result.files;
    if (result.status === 'permissionDenied' && (await showDialog(PHOTO_ACCESS_DIALOG))) {
      await platform.openSystemSettings();
    }
    throw new CancellationError();
  }

  async function importInput(target: ImageTarget, input: ImportInput): Promise<void> {
    const prompts = { chooseSize: sizePrompt.askQuestion, chooseCells: cellsPrompt.askQuestion };
    const imageImport = new ImageImport(services, target, prompts, startTransfer());
    if (input.kind === 'starter') return imageImport.importStarter(input.starter);

    const acceptsFrames = input.kind === 'photos' && target.type === 'sprites';
    const inspection = await services.temporaryFiles.runWithDirectory(async (directory) => {
      const files =
        input.kind === 'storedSheet' ? [input.file] : await pickFiles(acceptsFrames, directory);
      setPendingFiles(files);
      return input.kind === 'photos'
        ? imageImport.importFiles(files)
        : imageImport.importSheet(files[0]);
    });
    if (inspection.rejectedFiles.length > 0) void showDialog(describeRejectedFiles(inspection));
    const hasAnimation = inspection.sources.some(({ frameCount }) => frameCount > 1);
    if (hasAnimation && !acceptsFrames) showToast('Only the animation’s first frame was used.');
  }

  const { runTask: runImport } = useExclusiveTask(
    async (target: ImageTarget, input: ImportInput) => {
      try {
        await importInput(target, input);
      } catch (error) {
        if (!(error instanceof CancellationError)) showError('Nothing was added', error);
      } finally {
        setPendingFiles([]);
      }
    },
  );

  const runnerElement = (
    <>
      <ResizeDialog offer={sizePrompt.question} onAnswer={sizePrompt.answerQuestion} />
      <SheetSlicer sheet={cellsPrompt.question} onAnswer={cellsPrompt.answerQuestion} />
      <ImportProgressDialog
        isOpen={isProgressShown}
        fileName={
          pendingFiles.length === 1
            ? pendingFiles[0].name
            : formatCount(pendingFiles.length, 'picture')
        }
        fraction={fraction}
        onCancel={cancelTransfer}
      />
    </>
  );

  return { runImport, runnerElement };
}
