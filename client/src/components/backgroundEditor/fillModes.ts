import type { Background } from '@spritefold/core';

export type FillMode = 'stretch' | 'tile' | 'fitHeight';

interface FillModeInfo {
  label: string;
  explanation: string;
  fields: Pick<Background, 'tile' | 'fitsHeight'>;
}

export const FILL_MODES: readonly FillMode[] = ['stretch', 'tile', 'fitHeight'];

export const FILL_MODE_INFO: Record<FillMode, FillModeInfo> = {
  stretch: {
    label: 'Stretch',
    explanation: 'One copy is stretched over the whole room.',
    fields: { tile: false, fitsHeight: undefined },
  },
  tile: {
    label: 'Tile',
    explanation: 'The picture repeats at its own size, across and down.',
    fields: { tile: true, fitsHeight: undefined },
  },
  fitHeight: {
    label: 'Fit height',
    explanation: 'The picture is as tall as the room, and repeats sideways.',
    fields: { tile: true, fitsHeight: true },
  },
};

export function getFillMode({ tile, fitsHeight }: Background): FillMode {
  if (!tile) return 'stretch';
  return fitsHeight ? 'fitHeight' : 'tile';
}
