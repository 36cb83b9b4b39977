import type { StarterBackground } from '../../types';
import meadow from './meadow.png';
import night from './night.png';
import desert from './desert.png';
import cave from './cave.png';
import mountains from './mountains.png';
import sky from './sky.png';
import starfield from './starfield.png';

export const SCENE_BACKGROUNDS: readonly StarterBackground[] = [
  {
    name: 'meadow',
    label: 'Meadow',
    category: 'scenes',
    image: meadow,
    preview: meadow,
    width: 780,
    height: 360,
    tile: true,
  },
  {
    name: 'night',
    label: 'Night',
    category: 'scenes',
    image: night,
    preview: night,
    width: 780,
    height: 360,
    tile: true,
  },
  {
    name: 'desert',
    label: 'Desert sunset',
    category: 'scenes',
    image: desert,
    preview: desert,
    width: 780,
    height: 360,
    tile: true,
  },
  {
    name: 'cave',
    label: 'Cave',
    category: 'scenes',
    image: cave,
    preview: cave,
    width: 780,
    height: 360,
    tile: true,
  },
  {
    name: 'mountains',
    label: 'Snowy mountains',
    category: 'scenes',
    image: mountains,
    preview: mountains,
    width: 780,
    height: 360,
    tile: true,
  },
  {
    name: 'sky',
    label: 'Sky',
    category: 'scenes',
    image: sky,
    preview: sky,
    width: 780,
    height: 360,
    tile: true,
  },
  {
    name: 'starfield',
    label: 'Starfield',
    category: 'scenes',
    image: starfield,
    preview: starfield,
    width: 780,
    height: 360,
    tile: true,
  },
];
