export interface PickedFile {
  /** A copy with an ASCII name in the `destinationDirectory` that the caller passed. */
  path: string;
  /** The name that the user knows, with its extension. */
  name: string;
}

export type ImagePickResult =
  | { status: 'picked'; files: PickedFile[] }
  | { status: 'cancelled' }
  | { status: 'permissionDenied' };

export interface ImagePickOptions {
  allowsMultiple: boolean;
  /** An existing directory, which the caller removes afterwards. */
  destinationDirectory: string;
}

export interface ImagePicker {
  /** The files keep their original bytes, and arrive in no particular order. */
  pickImages(options: ImagePickOptions): Promise<ImagePickResult>;
}

export interface DocumentPickOptions {
  kind: 'audio' | 'package';
  /** An existing directory, which the caller removes afterwards. */
  destinationDirectory: string;
}

export interface DocumentPicker {
  /** Resolves to undefined when the user cancels. */
  pickDocument(options: DocumentPickOptions): Promise<PickedFile | undefined>;
}
