import type { InputPhase } from '@spritefold/core';

import type { Game } from '../Game';
import { pickInstance } from '../input/picking';
import type { Instance } from '../instances/Instance';
import type { ListedEventKind } from '../instances/InstanceRegistry';
import type { ObjectEvent } from '../instances/ObjectType';

function dispatchMatchingEvents<Kind extends ListedEventKind>(
  { room, events }: Game,
  kind: Kind,
  isMatch: (event: ObjectEvent<Kind>, instance: Instance) => boolean,
): void {
  room.instances.listWithEvent(kind).forEach((instance) => {
    for (const event of instance.type.listEvents(kind)) {
      if (isMatch(event, instance)) events.dispatch(event, instance);
    }
  });
}

function dispatchKeyPhase(game: Game, phase: InputPhase, keyCodes: number[]): void {
  if (keyCodes.length === 0) return;
  dispatchMatchingEvents(
    game,
    'key',
    (event) => event.phase === phase && keyCodes.includes(event.keyCode),
  );
}

/** After a pause, runs the releases that the world missed, or a player would keep walking. */
function runMissedKeyReleases(game: Game): void {
  const { room, events, keyboard } = game;
  if (events.isWorldPaused) room.keyCodesBeforePause ??= keyboard.listKeysDownBeforeTick();
  if (events.isWorldPaused || room.keyCodesBeforePause === undefined) return;
  const downKeyCodes = keyboard.listKeysDownBeforeTick();
  const keyCodes = room.keyCodesBeforePause.filter((keyCode) => !downKeyCodes.includes(keyCode));
  room.keyCodesBeforePause = undefined;
  dispatchMatchingEvents(
    game,
    'key',
    ({ phase, keyCode }, { type }) =>
      phase === 'released' && keyCodes.includes(keyCode) && !type.definition.isHud,
  );
}

function runKeyEvents(game: Game): void {
  const { keyboard } = game;
  const { pressed, held, released } = keyboard.keyCodes;
  if (held.size === 0 && released.size === 0) return;

  // Releases come first, so that "stop" for the old key does not undo "move" for the new one when
  // a thumb slides between them. Only the release of a press shorter than the tick comes last.
  const isShortPress = (keyCode: number) => pressed.has(keyCode) && !keyboard.isKeyDown(keyCode);
  const earlyReleases = [...released].filter((keyCode) => !isShortPress(keyCode));
  dispatchKeyPhase(game, 'released', earlyReleases);
  dispatchKeyPhase(game, 'pressed', [...pressed]);
  dispatchKeyPhase(game, 'held', [...held]);
  dispatchKeyPhase(game, 'released', [...released].filter(isShortPress));
}

function runTouchEvents(game: Game, phase: InputPhase): void {
  const { room, events, touchscreen } = game;
  const findTapEvent = (instance: Instance) =>
    instance.type.listEvents('tap').find((event) => event.phase === phase);

  const latestPosition = touchscreen.position;
  for (const position of touchscreen.listPositions(phase)) {
    // With several fingers down, `mouse_x` and `mouse_y` are those of the event's own finger.
    touchscreen.position = position;
    const candidates = room.instances
      .listWithEvent('tap')
      .filter((instance) => events.canReceiveEvents(instance) && findTapEvent(instance));
    const target = pickInstance(room, candidates, position);
    if (target) events.dispatch(findTapEvent(target), target);
    dispatchMatchingEvents(game, 'globalTap', (event) => event.phase === phase);
  }
  touchscreen.position = latestPosition;
}

export function runInputEvents(game: Game): void {
  runMissedKeyReleases(game);
  runKeyEvents(game);
  if (!game.touchscreen.hasTouches()) return;
  runTouchEvents(game, 'pressed');
  runTouchEvents(game, 'held');
  for (const swipe of game.touchscreen.swipes) {
    dispatchMatchingEvents(game, 'swipe', ({ direction }) => [swipe, 'any'].includes(direction));
  }
  runTouchEvents(game, 'released');
}
