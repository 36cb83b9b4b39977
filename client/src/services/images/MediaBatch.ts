import type { AssetModule } from '../../platform';
import type { ProjectFiles } from '../projects/ProjectFiles';

/** Adds media files to a project, and can remove them again if the import as a whole fails. */
export class MediaBatch {
  private readonly fileUris: string[] = [];

  constructor(private readonly files: ProjectFiles) {}

  async addBytes(bytes: Uint8Array, extension: string): Promise<string> {
    return this.recordFile(await this.files.addBytes(bytes, extension));
  }

  async addBundledAsset(asset: AssetModule, extension: string): Promise<string> {
    return this.recordFile(await this.files.addBundledAsset(asset, extension));
  }

  removeAll(): Promise<void> {
    return this.files.removeMedia(this.fileUris);
  }

  private recordFile(fileUri: string): string {
    this.fileUris.push(fileUri);
    return fileUri;
  }
}
