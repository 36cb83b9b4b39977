import type { ImageContentFit } from 'expo-image';
import { useCallback } from 'react';

import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useAppServices } from '../../services/AppServicesContext';
import { useProjectFiles } from '../../stores/useProject';
import { AsyncPicture } from '../shared';

interface MediaPictureProps {
  fileUri: string;
  fit?: ImageContentFit;
}

/** Fills its parent with an image of the open project, keeping pixel art sharp. */
export function MediaPicture({ fileUri, fit = 'contain' }: MediaPictureProps) {
  const { imageThumbnails } = useAppServices();
  const path = useProjectFiles().getPath(fileUri);
  const url = useAsyncValue(
    useCallback(() => imageThumbnails.getUrl(path), [imageThumbnails, path]),
  );
  return <AsyncPicture url={url} fit={fit} />;
}
