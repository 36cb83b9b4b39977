import { CancellationError } from '@spritefold/core';
import { useState } from 'react';

import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useTransfer } from '../../hooks/useTransfer';
import type { PickedFile } from '../../platform';
import { usePlatform } from '../../platform/PlatformContext';
import { useAppServices } from '../../services/AppServicesContext';
import { openDeviceFile } from '../../services/packages/deviceFiles';
import { showAlert, showError } from '../../stores/feedbackStore';
import { describeImportError } from './describeImportError';
import type { ImportProgressDialogProps } from './ImportProgressDialog';

const ERROR_TITLE = 'This game can’t be imported';

interface PackageImport {
  /** Lets the user pick a package, imports it, and explains a failure. */
  importPackage: () => void;
  dialogProps: ImportProgressDialogProps;
}

export function usePackageImport(onImported: (projectId: string) => void): PackageImport {
  const { documentPicker, fileSystem } = usePlatform();
  const { packageImporter, temporaryFiles } = useAppServices();
  const { fraction, startTransfer, cancelTransfer } = useTransfer();
  const [isOpen, setIsOpen] = useState(false);
  const [fileName, setFileName] = useState('');

  async function importFile({ name, path }: PickedFile): Promise<void> {
    const options = startTransfer();
    setFileName(name);
    setIsOpen(true);
    try {
      const archive = await openDeviceFile(fileSystem, path);
      onImported(await packageImporter.importPackage(archive, options));
    } catch (error) {
      if (error instanceof CancellationError) return;
      showAlert(ERROR_TITLE, describeImportError(error, name));
    } finally {
      setIsOpen(false);
    }
  }

  async function importPickedFile(destinationDirectory: string): Promise<void> {
    const file = await documentPicker.pickDocument({ kind: 'package', destinationDirectory });
    if (file) await importFile(file);
  }

  const { runTask: importPackage } = useExclusiveTask(() =>
    temporaryFiles
      .runWithDirectory(importPickedFile)
      .catch((error) => showError(ERROR_TITLE, error)),
  );

  return { importPackage, dialogProps: { isOpen, fileName, fraction, onCancel: cancelTransfer } };
}
