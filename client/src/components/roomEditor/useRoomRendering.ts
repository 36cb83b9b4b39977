import * as skia from '@shopify/react-native-skia';
import { DrawList, parseHexColor } from '@spritefold/engine';
import { useEffect, useState } from 'react';

import type { DrawingResources } from '../../editing/room/drawInstances';
import { drawRoomFrame } from '../../editing/room/drawRoomFrame';
import type { RoomSession } from '../../editing/room/RoomSession';
import { usePlatform } from '../../platform/PlatformContext';
import { createMediaDataLoader, FramePictures } from '../../rendering';
import { LazyTextures } from '../../rendering/LazyTextures';
import { useProject, useProjectFiles } from '../../stores/useProject';
import { LIGHT_COLORS, useColors } from '../../theme';
import { FrameScheduler, usePictureView } from '../canvas';

interface RoomRendering {
  nativeID: string;
  /** True until the images of the first frame have loaded. */
  isLoading: boolean;
}

/** Redraws a `SkiaPictureView` on `session.onRedrawNeeded`, at most once a frame, without React. */
export function useRoomRendering(session: RoomSession): RoomRendering {
  const { fileSystem } = usePlatform();
  const { directory } = useProjectFiles();
  const scaling = useProject((project) => project.settings.scaling);
  const { surfaceVariant } = useColors();
  const { nativeID, presentPicture } = usePictureView();
  const [isLoading, setIsLoading] = useState(true);

  useEffect(() => {
    const scheduler = new FrameScheduler(drawFrame);
    const textures = new LazyTextures(
      skia,
      createMediaDataLoader(skia, fileSystem, directory),
      redrawAfterLoads,
    );
    const pictures = new FramePictures({ skia, textures: textures.images, scaling });
    const list = new DrawList();
    // Guides lie on the creator's scenery, which does not change with the theme.
    const resources: DrawingResources = {
      findTexture: (fileUri) => textures.findTexture(fileUri),
      surroundColor: parseHexColor(surfaceVariant),
      accentColor: parseHexColor(LIGHT_COLORS.accent),
      markerColor: parseHexColor(LIGHT_COLORS.moveActions),
    };

    function drawFrame(): void {
      list.clear();
      drawRoomFrame(list, session, resources);
      presentPicture(pictures.recordPicture(list));
    }

    /** A room with many instances takes too long to redraw after every image. */
    function redrawAfterLoads(): void {
      // The loads can end after the cleanup, which clears `onRedrawNeeded`.
      void textures.waitForLoads().then(() => session.onRedrawNeeded?.());
    }

    session.onRedrawNeeded = () => scheduler.requestFrame();
    drawFrame();
    void textures.waitForLoads().then(() => setIsLoading(false));

    return () => {
      session.onRedrawNeeded = undefined;
      scheduler.cancelFrame();
      pictures.dispose();
      textures.dispose();
    };
  }, [session, fileSystem, directory, scaling, surfaceVariant, presentPicture]);

  return { nativeID, isLoading };
}
