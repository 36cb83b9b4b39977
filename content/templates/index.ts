import type { Project } from '@spritefold/core';

import type { AssetModule } from '../starter';
import foxPreview from '../starter/sprites/characters/fox_idle_preview.png';
import heroPreview from '../starter/sprites/characters/hero_down_preview.png';
import wallPreview from '../starter/sprites/tiles/brick_wall_preview.png';
import { MEDIA as MEDIA_3D } from './3d/media';
import project3d from './3d/project.json';
import { MEDIA as PLATFORMER_MEDIA } from './platformer/media';
import platformerProject from './platformer/project.json';
import { MEDIA as TOP_DOWN_MEDIA } from './top-down/media';
import topDownProject from './top-down/project.json';

/** A small game that a new project can start as. */
export interface ProjectTemplate {
  key: string;
  label: string;
  description: string;
  /** Enlarged already, so that a list shows it without blur. */
  picture: AssetModule;
  project: Project;
  /** The bundled file for each `fileUri` in `project`. */
  media: Readonly<Record<string, AssetModule>>;
}

// TypeScript widens the strings of a JSON module, hence the casts. A test validates each project.
export const PROJECT_TEMPLATES: readonly ProjectTemplate[] = [
  {
    key: 'platformer',
    label: 'Platformer',
    description: 'Run, jump and collect coins.',
    picture: foxPreview,
    project: platformerProject as Project,
    media: PLATFORMER_MEDIA,
  },
  {
    key: 'top-down',
    label: 'Top-down',
    description: 'Dodge a ghost on the way to the treasure.',
    picture: heroPreview,
    project: topDownProject as Project,
    media: TOP_DOWN_MEDIA,
  },
  {
    key: '3d',
    label: '3D',
    description: 'Walk through a maze in first person.',
    picture: wallPreview,
    project: project3d as Project,
    media: MEDIA_3D,
  },
];
