import * as skia from '@shopify/react-native-skia';

import type { PlatformServices } from '../platform';
import type { TextPainter } from '../rendering';
import {
  type ActionClipboardStore,
  createActionClipboardStore,
} from '../stores/actionClipboardStore';
import { type ContentStores, createContentStores } from '../stores/createContentStores';
import { createProjectListStore, type ProjectListStore } from '../stores/projectListStore';
import { createProjectStore, type ProjectStore } from '../stores/projectStore';
import { createTutorialStore, type TutorialStore } from '../stores/tutorialStore';
import type { ContentApi } from './content/ContentApi';
import { HttpContentApi } from './content/HttpContentApi';
import { ImageCodec } from './images/ImageCodec';
import { ImageInspector } from './images/ImageInspector';
import { openStorage, type StorageServices } from './openStorage';
import { GameExporter } from './packages/GameExporter';
import { PackageImporter } from './packages/PackageImporter';
import { createTextPainterLoader } from './play/createTextPainterLoader';
import { SummaryUpdater } from './projects/SummaryUpdater';
import { createRoomPngRenderer } from './thumbnails/createRoomPngRenderer';
import { ImageThumbnails } from './thumbnails/ImageThumbnails';
import { RoomThumbnails } from './thumbnails/RoomThumbnails';
import { ThumbnailFiles } from './thumbnails/ThumbnailFiles';
import { TutorialProgressRepository } from './tutorials/TutorialProgressRepository';

/** The services and stores that live as long as the app. */
export interface AppServices extends StorageServices, ContentStores {
  imageCodec: ImageCodec;
  imageInspector: ImageInspector;
  imageThumbnails: ImageThumbnails;
  roomThumbnails: RoomThumbnails;
  loadTextPainter: () => Promise<TextPainter>;
  gameExporter: GameExporter;
  packageImporter: PackageImporter;
  actionClipboardStore: ActionClipboardStore;
  projectStore: ProjectStore;
  projectListStore: ProjectListStore;
  tutorialStore: TutorialStore;
}

export async function createAppServices(
  platform: PlatformServices,
  contentApi: ContentApi = new HttpContentApi(platform.contentUrl),
): Promise<AppServices> {
  const { fileSystem } = platform;
  const storage = await openStorage(platform);
  const imageCodec = new ImageCodec(skia, fileSystem);
  const imageInspector = new ImageInspector(fileSystem, imageCodec);
  const thumbnailFiles = new ThumbnailFiles(fileSystem, storage.temporaryFiles);
  const renderRoomPng = createRoomPngRenderer(skia, fileSystem);
  const packageImporter = new PackageImporter(platform, storage, imageInspector);
  const projectListStore = createProjectListStore(
    storage,
    new SummaryUpdater(storage, fileSystem, renderRoomPng),
  );

  return {
    ...storage,
    imageCodec,
    imageInspector,
    imageThumbnails: new ImageThumbnails(fileSystem, thumbnailFiles, imageCodec),
    loadTextPainter: createTextPainterLoader(platform, storage.temporaryFiles),
    roomThumbnails: new RoomThumbnails(thumbnailFiles, renderRoomPng),
    gameExporter: new GameExporter(fileSystem, storage.temporaryFiles),
    packageImporter,
    actionClipboardStore: createActionClipboardStore(),
    projectStore: createProjectStore(storage),
    projectListStore,
    tutorialStore: await createTutorialStore(new TutorialProgressRepository(storage.database)),
    ...createContentStores({
      api: contentApi,
      database: storage.database,
      settingsStorage: platform.settingsStorage,
      packageImporter,
      projectListStore,
    }),
  };
}
