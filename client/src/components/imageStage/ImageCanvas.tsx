import * as skia from '@shopify/react-native-skia';
import type { ScalingMode } from '@spritefold/core';
import { DrawList } from '@spritefold/engine';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../../platform/PlatformContext';
import { createMediaDataLoader, FramePictures } from '../../rendering';
import { LazyTextures } from '../../rendering/LazyTextures';
import { usePictureView } from '../canvas';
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

/** Fills its parent with a scene, drawn by the renderer that Play uses. */
export function ImageCanvas(props: ImageCanvasProps) {
  const { label, directory, fileUris, scaling, drawScene, onAdvance } = props;
  const { fileSystem } = usePlatform();
  const { nativeID, presentPicture } = usePictureView();
  const [list] = useState(() => new DrawList());
  const [isLoading, setIsLoading] = useState(true);
  const resourcesRef = useRef<{ textures: LazyTextures; pictures: FramePictures }>(undefined);

  function presentScene(): void {
    if (!resourcesRef.current) return;
    list.clear();
    drawScene(list, resourcesRef.current.textures);
    presentPicture(resourcesRef.current.pictures.recordPicture(list));
  }

  const handleTextureLoad = useEffectEvent(presentScene);

  useEffect(() => {
    const loadData = createMediaDataLoader(skia, fileSystem, directory);
    const textures = new LazyTextures(skia, loadData, () => handleTextureLoad());
    const pictures = new FramePictures({ skia, textures: textures.images, scaling });
    resourcesRef.current = { textures, pictures };
    return () => {
      resourcesRef.current = undefined;
      pictures.dispose();
      textures.dispose();
    };
  }, [fileSystem, directory, scaling]);

  useEffect(() => {
    const textures = resourcesRef.current?.textures;
    fileUris.forEach((fileUri) => textures?.findTexture(fileUri));
    void textures?.waitForLoads().then(() => setIsLoading(false));
    // A change of `directory` or `scaling` replaces the textures.
  }, [fileUris, directory, scaling]);

  useEffect(presentScene);

  useAnimationFrames(onAdvance !== undefined, (deltaSeconds) => {
    onAdvance?.(deltaSeconds);
    presentScene();
  });

  return (
    <View accessible role="img" aria-label={label} aria-busy={isLoading} style={styles.canvas}>
      <skia.SkiaPictureView nativeID={nativeID} style={styles.canvas} />
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
