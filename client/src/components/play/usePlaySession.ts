import * as skia from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';

import { usePlatform } from '../../platform/PlatformContext';
import { useAppServices } from '../../services/AppServicesContext';
import { loadPlaySession, type PlayLoadResult } from '../../services/play/loadPlaySession';
import type { PlaySession } from '../../services/play/PlaySession';
import { describeError, showToast } from '../../stores/feedbackStore';
import { useProjectFiles, useProjectGetter, useProjectId } from '../../stores/useProject';

type PlayLoadState = PlayLoadResult | { status: 'loading'; fraction: number };

/** Loads the open project for playing, and frees everything when the caller unmounts. */
export function usePlaySession(roomId: string | undefined): PlayLoadState {
  const platform = usePlatform();
  const { database, loadTextPainter } = useAppServices();
  const projectId = useProjectId();
  const files = useProjectFiles();
  const getProject = useProjectGetter();
  const [state, setState] = useState<PlayLoadState>({ status: 'loading', fraction: 0 });

  useEffect(() => {
    let session: PlaySession | undefined;
    let isCancelled = false;

    function handleProgress(fraction: number): void {
      if (isCancelled) throw new Error('The Play screen closed while its game was loading');
      setState({ status: 'loading', fraction });
    }

    function handleResult(result: PlayLoadResult): void {
      if (result.status === 'ready') session = result.session;
      if (isCancelled) session?.dispose();
      else setState(result);
    }

    loadPlaySession({
      skia,
      platform,
      database,
      loadTextPainter,
      projectId,
      project: getProject(),
      files,
      roomId,
      onProgress: handleProgress,
      onWarning: showToast,
    }).then(handleResult, (error: unknown) =>
      handleResult({ status: 'failed', problems: [{ message: describeError(error) }] }),
    );
    return () => {
      isCancelled = true;
      session?.dispose();
    };
  }, [platform, database, loadTextPainter, projectId, getProject, files, roomId]);

  return state;
}
