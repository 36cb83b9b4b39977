import type { StarterSound } from '../../types';
import meadowTheme from './meadow_theme.wav';
import spaceTheme from './space_theme.wav';
import dungeonTheme from './dungeon_theme.wav';
import arcadeTheme from './arcade_theme.wav';

export const MUSIC_LOOPS: readonly StarterSound[] = [
  {
    name: 'meadow_theme',
    label: 'Sunny meadow',
    audio: meadowTheme,
    kind: 'music',
    loop: true,
    durationMs: 15484,
  },
  {
    name: 'space_theme',
    label: 'Star chase',
    audio: spaceTheme,
    kind: 'music',
    loop: true,
    durationMs: 18462,
  },
  {
    name: 'dungeon_theme',
    label: 'Deep dungeon',
    audio: dungeonTheme,
    kind: 'music',
    loop: true,
    durationMs: 16364,
  },
  {
    name: 'arcade_theme',
    label: 'Arcade party',
    audio: arcadeTheme,
    kind: 'music',
    loop: true,
    durationMs: 15238,
  },
];
