import {
  describeGameError,
  type ErrorDescription,
  type GameRunner,
} from '@spritefold/engine/runtime';

import type { GameCanvas } from './GameCanvas';
import { showPanel } from './panel';

function formatErrorSite(error: ErrorDescription): string {
  const { objectName, roomName, eventLabel, actionNumber, scriptName, line } = error;
  const parts = [
    objectName ?? roomName,
    eventLabel,
    actionNumber && `action ${actionNumber}`,
    scriptName,
    line && `line ${line}`,
  ];
  return parts.filter(Boolean).join(' · ');
}

/** Advances and draws the game on each of the display's frames, until the game fails. */
export function runFrameLoop(runner: GameRunner, canvas: GameCanvas): void {
  function restartGame(): void {
    runner.restart();
    requestAnimationFrame(runFrame);
  }

  function runFrame(timeMs: number): void {
    if (runner.advanceFrame(timeMs)) canvas.renderDrawList(runner.drawList);
    const { state } = runner.game;
    if (state.kind === 'failed') {
      const error = describeGameError(state.error);
      showPanel({
        title: 'The game stopped',
        message: error.message,
        detail: formatErrorSite(error),
        button: { label: 'Start again', onPress: restartGame },
      });
      return;
    }
    requestAnimationFrame(runFrame);
  }

  requestAnimationFrame(runFrame);
}
