import type { Point } from '@spritefold/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { SWATCHES } from '../../theme/swatches';
import type { Mirroring } from './brush';
import type { PixelToolName } from './tools';

const STANDARD_COLORS = SWATCHES.map(({ color }) => color);

export interface ToolOptions extends Mirroring {
  brushSize: number;
  hasOnionSkin: boolean;
}

/** Colours are `#RRGGBB`. */
interface ToolState extends ToolOptions {
  toolName: PixelToolName;
  color: string;
  /** The frame's colours, then the standard ones. Drawing does not reorder it. */
  palette: readonly string[];
  /** The first point of a shape that is drawn with two taps, until the second. */
  shapeStart?: Point;
  setShapeStart: (point: Point | undefined) => void;
  setOptions: (options: Partial<ToolOptions>) => void;
  chooseTool: (toolName: PixelToolName) => void;
  /** Also returns from the eraser or the picker to the last tool that uses a colour. */
  chooseColor: (color: string) => void;
  setFrameColors: (colors: readonly string[]) => void;
  addPaletteColor: (color: string) => void;
}

export type ToolStore = StoreApi<ToolState>;

export function createToolStore(hasOnionSkin: boolean): ToolStore {
  let lastColorToolName: PixelToolName = 'pencil';

  return createStore<ToolState>((set, get) => ({
    toolName: lastColorToolName,
    color: STANDARD_COLORS[0],
    palette: STANDARD_COLORS,
    brushSize: 1,
    isMirroredX: false,
    isMirroredY: false,
    hasOnionSkin,
    setShapeStart: (shapeStart) => set({ shapeStart }),
    setOptions: (options) => set(options),
    chooseTool(toolName) {
      if (toolName !== 'eraser' && toolName !== 'picker') lastColorToolName = toolName;
      set({ toolName, shapeStart: undefined });
    },
    chooseColor: (color) => set({ color, toolName: lastColorToolName }),
    setFrameColors: (colors) => set({ palette: [...new Set([...colors, ...STANDARD_COLORS])] }),
    addPaletteColor(color) {
      const { palette } = get();
      if (!palette.includes(color)) set({ palette: [color, ...palette] });
    },
  }));
}
