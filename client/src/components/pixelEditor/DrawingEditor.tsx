import { useStore } from 'zustand';

import { Workspace } from '../canvas';
import { CameraControls } from './CameraControls';
import { DrawingHeader } from './DrawingHeader';
import { FrameBar } from './FrameBar';
import { PixelCanvas } from './PixelCanvas';
import { ToolPanel } from './ToolPanel';
import { UnavailableFrame } from './UnavailableFrame';
import { type PixelSessionOptions, usePixelSession } from './usePixelSession';
import { useSaveBeforeLeaving } from './useSaveBeforeLeaving';

export function DrawingEditor(options: PixelSessionOptions) {
  const session = usePixelSession(options);
  const { frameIndex, frameStatus, isFitted } = useStore(session.store);
  useSaveBeforeLeaving(session.spriteDocument);

  return (
    <>
      <DrawingHeader session={session} />
      <FrameBar session={session} />
      {frameStatus === 'tooLarge' || frameStatus === 'unreadable' ? (
        <UnavailableFrame
          status={frameStatus}
          size={session.spriteDocument.getFrameSize(frameIndex)}
        />
      ) : (
        <>
          <Workspace
            canvas={<PixelCanvas session={session} />}
            onResize={(size) => session.setViewport(size)}
          >
            {!isFitted && <CameraControls session={session} />}
          </Workspace>
          <ToolPanel toolStore={session.toolStore} />
        </>
      )}
    </>
  );
}
