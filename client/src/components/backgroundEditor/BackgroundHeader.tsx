import type { Background } from '@spritefold/core';
import { useCallback } from 'react';

import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useAppServices } from '../../services/AppServicesContext';
import { useProjectFiles } from '../../stores/useProject';
import { formatSize } from '../../text/formatting';
import { EditorHeader } from '../resources';

interface BackgroundHeaderProps {
  background: Background;
}

export function BackgroundHeader({ background }: BackgroundHeaderProps) {
  const { imageCodec } = useAppServices();
  const path = useProjectFiles().getPath(background.fileUri);
  const size = useAsyncValue(useCallback(() => imageCodec.measureImage(path), [imageCodec, path]));
  const details = size.value ? [formatSize(size.value)] : [];
  return <EditorHeader type="backgrounds" resource={background} details={details} />;
}
