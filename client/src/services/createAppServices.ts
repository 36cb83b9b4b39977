import * as skia from '@shopify/react-native-skia';

import type { PlatformServices } from '../platform';
import type { TextPainter } from '../rendering';
import {
  type ActionClipboardStore,
  createActionClipboardStore,
} from '../stores/actionClipboardStore';
import { createProjectListStore, type ProjectListStore } from '../stores/projectListStore';
import { createProjectStore, type ProjectStore } from '../stores/projectStore';
import { ImageCodec } from './images/ImageCodec';
import { openStorage, type StorageServices } from './openStorage';
import { GameExporter } from './packages/GameExporter';
import { PackageImporter } from './packages/PackageImporter';
import { createTextPainterLoader } from './play/createTextPainterLoader';
import { SummaryUpdater } from './projects/SummaryUpdater';
import { createRoomPngRenderer } from './thumbnails/createRoomPngRenderer';
import { ImageThumbnails } from './thumbnails/ImageThumbnails';
import { RoomThumbnails } from './thumbnails/RoomThumbnails';
import { ThumbnailFiles } from './thumbnails/ThumbnailFiles';

/** The services and stores that live as long as the app. */
export interface AppServices extends StorageServices {
  imageCodec: ImageCodec;
  imageThumbnails: ImageThumbnails;
  roomThumbnails: RoomThumbnails;
  loadTextPainter: () => Promise<TextPainter>;
  gameExporter: GameExporter;
  packageImporter: PackageImporter;
  actionClipboardStore: ActionClipboardStore;
  projectStore: ProjectStore;
  projectListStore: ProjectListStore;
}

export async function createAppServices(platform: PlatformServices): Promise<AppServices> {
  const { fileSystem } = platform;
  const storage = await openStorage(platform);
  const imageCodec = new ImageCodec(skia.Skia, fileSystem);
  const thumbnailFiles = new ThumbnailFiles(fileSystem, storage.temporaryFiles);
  const renderRoomPng = createRoomPngRenderer(skia, fileSystem);

  return {
    ...storage,
    imageCodec,
    imageThumbnails: new ImageThumbnails(fileSystem, thumbnailFiles, imageCodec),
    loadTextPainter: createTextPainterLoader(platform, storage.temporaryFiles),
    roomThumbnails: new RoomThumbnails(thumbnailFiles, renderRoomPng),
    gameExporter: new GameExporter(fileSystem, storage.temporaryFiles),
    packageImporter: new PackageImporter(platform, storage, imageCodec),
    actionClipboardStore: createActionClipboardStore(),
    projectStore: createProjectStore(storage),
    projectListStore: createProjectListStore(
      storage,
      new SummaryUpdater(storage, fileSystem, renderRoomPng),
    ),
  };
}
