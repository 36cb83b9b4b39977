import { findResource } from '@spritefold/core';
import { type ReactNode, useState } from 'react';

import { useAppNavigation } from '../../navigation/routes';
import type { ImageTarget } from '../../services/images/imageTarget';
import { useProjectGetter } from '../../stores/useProject';
import { StarterSheet } from '../starterImages';
import { type SourceKind, SourceSheet } from './SourceSheet';
import { type ImportInput, useImportRunner } from './useImportRunner';

interface SourceRequest {
  title: string;
  target: ImageTarget;
}

export interface ImageImporter {
  /** Asks where the images come from, in a sheet headed `title`, then imports them. */
  chooseSource: (title: string, target: ImageTarget) => void;
  chooseStarter: (target: ImageTarget) => void;
  importImages: (target: ImageTarget, input: ImportInput) => Promise<void>;
  /** The sheets and dialogs that an import opens. The caller renders it. */
  importerElement: ReactNode;
}

/** `onCreated` runs after an import that has created its target. */
export function useImageImport(onCreated?: (target: ImageTarget) => void): ImageImporter {
  const getProject = useProjectGetter();
  const navigation = useAppNavigation();
  const { runImport, runnerElement } = useImportRunner();
  const [request, setRequest] = useState<SourceRequest>();
  const [openSheet, setOpenSheet] = useState<'sources' | 'starter'>();

  function hasResource({ type, id }: ImageTarget): boolean {
    return findResource(getProject(), type, id) !== undefined;
  }

  function closeSheet(): void {
    setOpenSheet(undefined);
  }

  function chooseSource(title: string, target: ImageTarget): void {
    setRequest({ title, target });
    setOpenSheet('sources');
  }

  function chooseStarter(target: ImageTarget): void {
    setRequest({ title: '', target });
    setOpenSheet('starter');
  }

  async function importImages(target: ImageTarget, input: ImportInput): Promise<void> {
    closeSheet();
    const isNew = !hasResource(target);
    await runImport(target, input);
    if (isNew && hasResource(target)) onCreated?.(target);
  }

  function openPixelEditor(target: ImageTarget): void {
    closeSheet();
    const spriteId = hasResource(target) ? target.id : undefined;
    navigation.navigate('PixelEditor', { spriteId, frameIndex: target.frameIndex });
  }

  function selectSource(target: ImageTarget, kind: SourceKind): void {
    if (kind === 'starter') setOpenSheet('starter');
    else if (kind === 'draw') openPixelEditor(target);
    else void importImages(target, { kind });
  }

  const importerElement = (
    <>
      {request && (
        <>
          <SourceSheet
            isOpen={openSheet === 'sources'}
            title={request.title}
            type={request.target.type}
            onSelect={(kind) => selectSource(request.target, kind)}
            onClose={closeSheet}
          />
          <StarterSheet
            isOpen={openSheet === 'starter'}
            type={request.target.type}
            onSelect={(starter) => importImages(request.target, { kind: 'starter', starter })}
            onClose={closeSheet}
          />
        </>
      )}
      {runnerElement}
    </>
  );

  return { chooseSource, chooseStarter, importImages, importerElement };
}
