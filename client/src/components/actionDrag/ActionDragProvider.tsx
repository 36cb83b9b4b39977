import type { Action } from '@spritefold/core';
import { createContext, type ReactNode, useContext, useMemo, useState } from 'react';
import type { View } from 'react-native';
import {
  type AnimatedRef,
  type SharedValue,
  useAnimatedRef,
  useSharedValue,
} from 'react-native-reanimated';

import type { DropSlot } from './dropSlots';

export interface ActiveDrag {
  action: Action;
  /** True for an action from the palette, which the event does not hold yet. */
  isNew: boolean;
  /** `pointer.x` when the drag began. */
  startX: number;
  /** The finger's distance from the top of the view that it grabbed. */
  grabOffsetY: number;
}

interface DragSession {
  /** Identifies the view that owns the drag, so that a second finger cannot start another. */
  sourceId: string;
  /** The viewport's position in the window. */
  viewportX: number;
  viewportY: number;
}

/** Connects the views that start a drag to the list that receives it. */
interface DragController {
  /** The list's visible area. */
  viewportRef: AnimatedRef<View>;
  session: SharedValue<DragSession | undefined>;
  /** The finger, relative to the viewport. */
  pointer: SharedValue<{ x: number; y: number }>;
  /** The slot at which the list shows its gap. */
  slot: SharedValue<DropSlot | undefined>;
  setActiveDrag: (drag: ActiveDrag | undefined) => void;
}

const DragControllerContext = createContext<DragController | undefined>(undefined);
const ActiveDragContext = createContext<ActiveDrag | undefined>(undefined);

/** React renders when a drag starts and ends. Everything between runs on the UI thread. */
export function ActionDragProvider({ children }: { children: ReactNode }) {
  const [activeDrag, setActiveDrag] = useState<ActiveDrag>();
  const viewportRef = useAnimatedRef<View>();
  const session = useSharedValue<DragSession | undefined>(undefined);
  const pointer = useSharedValue({ x: 0, y: 0 });
  const slot = useSharedValue<DropSlot | undefined>(undefined);
  const controller = useMemo(
    () => ({ viewportRef, session, pointer, slot, setActiveDrag }),
    [viewportRef, session, pointer, slot],
  );

  return (
    <DragControllerContext value={controller}>
      <ActiveDragContext value={activeDrag}>{children}</ActiveDragContext>
    </DragControllerContext>
  );
}

export function useDragController(): DragController {
  const controller = useContext(DragControllerContext);
  if (!controller) throw new Error('useDragController requires an ActionDragProvider ancestor');
  return controller;
}

export function useActiveDrag(): ActiveDrag | undefined {
  return useContext(ActiveDragContext);
}
