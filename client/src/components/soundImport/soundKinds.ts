import type { SoundKind } from '@spritefold/core';

import type { SegmentOption } from '../shared';

export const SOUND_KIND_OPTIONS: SegmentOption<SoundKind>[] = [
  { value: 'effect', label: 'Effect', icon: 'volume-high' },
  { value: 'music', label: 'Music', icon: 'music' },
];
