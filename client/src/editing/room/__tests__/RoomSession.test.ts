import { buildProject, buildRoom } from '@spritefold/core/test';

import { RoomSession } from '../RoomSession';

it.each([
  { roomWidth: 1280, viewportWidth: 390, expectedPercent: 100 },
  { roomWidth: 1280, viewportWidth: 820, expectedPercent: 200 },
  { roomWidth: 768, viewportWidth: 820, expectedPercent: 98 },
])(
  'opens a room of width $roomWidth in a viewport of width $viewportWidth at $expectedPercent percent',
  ({ roomWidth, viewportWidth, expectedPercent }) => {
    const session = new RoomSession(buildProject(), buildRoom({ width: roomWidth }));

    session.setViewport({ width: viewportWidth, height: 800 });

    expect(session.store.getState().zoomPercent).toBe(expectedPercent);
  },
);
