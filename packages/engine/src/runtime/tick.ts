import { runBoundaryEvents } from './events/boundaryEvents';
import { runCollisionEvents } from './events/collisionEvents';
import { runInputEvents } from './events/inputEvents';
import { runTimerEvents } from './events/timerEvents';
import type { Game } from './Game';
import { moveInstances } from './motion/moveInstances';
import type { Layer } from './rooms/Layer';
import type { Room } from './rooms/Room';
import type { TickInput } from './TickInput';

function applyInput({ keyboard, touchscreen, room }: Game, input: TickInput): void {
  keyboard.startTick();
  touchscreen.startTick();
  for (const event of input) {
    if ('keyCode' in event) keyboard.applyEvent(event);
    else touchscreen.applyEvent(event, room.view.getPointSize());
  }
}

function listRunningLayers({ world, hud, isPaused }: Room): Layer[] {
  return isPaused ? [hud] : [world, hud];
}

function runAnimationEndEvents({ room, events }: Game): void {
  // Listed before any event runs, since setting `image_index` would look like a wrap.
  const instances = room.instances
    .listWithEvent('animationEnd')
    .filter(({ animation }) => animation.hasWrapped(room.ticksPerSecond));
  for (const instance of instances) {
    events.dispatch(instance.type.findEvent('animationEnd'), instance);
  }
}

/** Also follows a requested room change, since a lost life usually restarts the room. */
function handleLivesDepleted({ room, events }: Game): void {
  const instances = room.instances
    .listWithEvent('livesDepleted')
    .filter((instance) => !instance.isRemoved);
  if (instances.length === 0 && events.pendingTransition?.kind !== 'restart') {
    events.requestTransition({ kind: 'end', outcome: 'lost' });
  }
  for (const instance of instances) {
    if (instance.isRemoved) continue;
    events.trigger(instance.type.findEvent('livesDepleted'), instance, instance);
  }
}

/** Runs the phases of a tick that precede drawing. docs/tick.md describes them. */
export function simulateTick(game: Game, input: TickInput): void {
  const { room, events } = game;
  const layers = listRunningLayers(room);
  events.isWorldPaused = room.isPaused;
  applyInput(game, input);

  game.clock.advance(room.ticksPerSecond);
  room.instances.startTick();
  for (const layer of layers) layer.startTick(room.ticksPerSecond);
  room.view.advanceShake();
  if (!room.isPaused) room.backdrop.advanceScroll();
  runAnimationEndEvents(game);

  runInputEvents(game);
  events.dispatchStepEvents(room.instances.listWithEvent('step'));
  for (const layer of layers) runTimerEvents(events, layer);
  for (const layer of layers) {
    if (events.pendingTransition || layer.groups.length === 0) continue;
    const solidHits = moveInstances(layer, game.script.watchdog);
    runBoundaryEvents(events, layer);
    runCollisionEvents(events, layer.contacts, solidHits);
  }

  if (game.scoreboard.consumeLivesDepleted()) handleLivesDepleted(game);
  room.updateView();
}
