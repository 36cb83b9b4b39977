import type { Orientation, Project } from '@spritefold/core';

export interface SeedProject {
  project: Project;
  /** Base64 file contents by `fileUri`. */
  media: Record<string, string>;
}

/** What the stand-ins share with the phone frame around them, and with browser tests. */
declare global {
  interface Window {
    /** Set by the frame or a test, to rotate the screen. */
    onOrientationRequest?: (orientation: Orientation) => void;
    /** Set by the frame or a test, to make the image picker report refused access. */
    isPhotoAccessDenied?: boolean;
    /** Set by the frame or a test, to make every write fail. */
    isStorageFull?: boolean;
    /** Set by a test, to delay or fail database queries: each one first awaits its result. */
    interceptQuery?: () => Promise<void>;
    /** Set by a test that runs its own content server. */
    contentUrl?: string;
    /** Set by a test: returns the projects to store before the app starts. */
    takeSeedProjects?: () => Promise<SeedProject[]>;
    /** Returns what the database holds, the most recently modified project first. */
    readStoredProjects?: () => Promise<Project[]>;
    /** Presses Android's Back button. */
    pressBackButton?: () => void;
  }
}

/** Returns the frame's window when the app runs inside the frame, and else its own. */
export function getHostWindow(): Window {
  return window.parent;
}
