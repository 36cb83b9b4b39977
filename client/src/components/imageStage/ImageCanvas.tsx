import { useIsFocused } from '@react-navigation/native';
import * as skia from '@shopify/react-native-skia';
import type { ScalingMode } from '@spritefold/core';
import { DrawList } from '@spritefold/engine';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../../platform/PlatformContext';
import { createMediaDataLoader, FramePictures } from '../../rendering';
import { LazyTextures } from '../../rendering/LazyTextures';
import { SPACING } from '../../theme';
import { usePictureView } from '../canvas';
import { Banner, Card } from '../shared';
import { useAnimationFrames } from './useAnimationFrames';

interface ImageCanvasProps {
  /** What a screen reader announces. */
  label: string;
  directory: string;
  /** The images to load, relative to `directory`. Must be memoized. */
  fileUris: readonly string[];
  scaling: ScalingMode;
  /** Runs after every render, and whenever an image has loaded. */
  drawScene: (list: DrawList, textures: LazyTextures) => void;
  /** While it is given, it runs on every display frame, and the scene is drawn again. */
  onAdvance?: (deltaSeconds: number) => void;
}

/** Fills its parent with a scene. While its screen is covered, it releases its textures. */
export function ImageCanvas(props: ImageCanvasProps) {
  return useIsFocused() ? <FocusedImageCanvas {...props} /> : null;
}

function FocusedImageCanvas(props: ImageCanvasProps) {
  const { label, directory, fileUris, scaling, drawScene, onAdvance } = props;
  const { fileSystem } = usePlatform();
  const { nativeID, presentPicture } = usePictureView();
  const [list] = useState(() => new DrawList());
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const texturesRef = useRef<LazyTextures>(undefined);
  const picturesRef = useRef<FramePictures>(undefined);

  function presentScene(): void {
    if (!texturesRef.current || !picturesRef.current) return;
    list.clear();
    drawScene(list, texturesRef.current);
    presentPicture(picturesRef.current.recordPicture(list));
  }

  const handleTextureLoad = useEffectEvent(presentScene);

  useEffect(() => {
    const loadData = createMediaDataLoader(skia, fileSystem, directory);
    const textures = new LazyTextures(skia, loadData, () => handleTextureLoad());
    texturesRef.current = textures;
    return () => textures.dispose();
  }, [fileSystem, directory]);

  useEffect(() => {
    const pictures = new FramePictures({
      skia,
      textures: texturesRef.current?.images ?? [],
      scaling,
    });
    picturesRef.current = pictures;
    return () => pictures.dispose();
    // A change of `fileSystem` or `directory` replaces the textures.
  }, [fileSystem, directory, scaling]);

  useEffect(() => {
    void texturesRef.current
      ?.loadAll(fileUris)
      .then((isComplete) => setStatus(isComplete ? 'loaded' : 'failed'));
  }, [fileSystem, directory, fileUris]);

  useEffect(presentScene);

  useAnimationFrames(onAdvance !== undefined, (deltaSeconds) => {
    onAdvance?.(deltaSeconds);
    presentScene();
  });

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={label}
        aria-busy={status === 'loading'}
        style={styles.canvas}
      >
        <skia.SkiaPictureView nativeID={nativeID} style={styles.canvas} />
      </View>
      {status === 'failed' && (
        <Card style={styles.error}>
          <Banner
            tone="error"
            message="A picture is missing, damaged or too large to show. Replace it."
          />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  error: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    left: SPACING.sm,
    zIndex: 1,
    pointerEvents: 'none',
  },
});
