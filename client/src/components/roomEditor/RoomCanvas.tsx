import { useMemo } from 'react';

import { createRoomTouchListener } from '../../editing/room/createRoomTouchListener';
import type { RoomSession } from '../../editing/room/RoomSession';
import { TouchCanvas } from '../canvas';
import { addEdgeScrolling } from './addEdgeScrolling';
import { useRoomRendering } from './useRoomRendering';

interface RoomCanvasProps {
  session: RoomSession;
}

export function RoomCanvas({ session }: RoomCanvasProps) {
  const rendering = useRoomRendering(session);
  const listener = useMemo(
    () => addEdgeScrolling(createRoomTouchListener(session), session),
    [session],
  );
  return <TouchCanvas label="Room canvas" listener={listener} {...rendering} />;
}
