import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  convertActionsToCode,
  findEventHint,
  findMissingValue,
  flattenActions,
  listMediaUris,
  readProjectJson,
} from '@spritefold/core';
import { ALL_INSTANCES } from '@spritefold/engine';
import { startGame } from '@spritefold/engine/test';

import { playIslands, playMaze } from '../test/autoplayers/games3d';
import { playPlatformer } from '../test/autoplayers/platformer';
import { playBreakout, playShooter, playTapGame } from '../test/autoplayers/touchGames';
import {
  getRoomName,
  recordPlaythrough,
  recordRandomInput,
  replayRecording,
  runRecordedTick,
} from '../test/recording';

const RANDOM_TICK_COUNT = 3000;

function loadSample(key, chooseControls) {
  const directory = join(__dirname, '../samples', key);
  const project = readProjectJson(readFileSync(join(directory, 'project.json')));
  let recording;
  const getRecording = () => (recording ??= recordPlaythrough(project, chooseControls));
  return { key, directory, project, getRecording };
}

const ACTION_SAMPLES = [
  loadSample('platformer', playPlatformer),
  loadSample('shooter', playShooter),
  loadSample('breakout', playBreakout),
  loadSample('tap', playTapGame),
  loadSample('maze', playMaze),
];
const SCRIPT_SAMPLE = loadSample('islands', playIslands);

function listActions(project) {
  return project.objects
    .flatMap((object) => object.events)
    .flatMap(({ kind, actions }) => flattenActions(actions).map((action) => ({ kind, action })));
}

describe.each([...ACTION_SAMPLES, SCRIPT_SAMPLE])(
  '$key',
  ({ directory, project, getRecording }) => {
    it('has exactly the media files that it uses', () => {
      const fileUris = readdirSync(join(directory, 'media')).map((name) => `media/${name}`);

      expect(new Set(fileUris)).toEqual(new Set(listMediaUris(project)));
    });

    it('has no action that the editor would flag', () => {
      const flaggedActions = listActions(project).filter(
        ({ kind, action }) => findMissingValue(project, action) ?? findEventHint(action, kind),
      );

      expect(flaggedActions).toEqual([]);
    });

    it('is won, with a saved best score, by replaying recorded input', () => {
      const driver = replayRecording(project, getRecording());

      expect(getRoomName(driver)).toBe('victory');
      expect(driver.host.savedValues.get('best_score')).toBe(driver.game.scoreboard.score);
    });

    it('survives random input', () => {
      const { frameSize } = startGame(project).game;

      const { game } = replayRecording(project, recordRandomInput(frameSize, RANDOM_TICK_COUNT, 1));

      expect(game.tickCount).toBe(RANDOM_TICK_COUNT);
    });

    it.each(project.rooms)('can be played from the room $name', (room) => {
      const driver = startGame({
        ...project,
        settings: { ...project.settings, firstRoomId: room.id },
      });

      expect(getRoomName(driver.runTicks(60))).toBe(room.name);
    });
  },
);

describe.each(ACTION_SAMPLES)('$key', ({ project, getRecording }) => {
  function convertObject(object) {
    const events = object.events.map((event) => ({
      ...event,
      actions: [convertActionsToCode(project, event.actions).codeAction],
    }));
    return { ...object, events };
  }

  function serializeState({ game, host }) {
    const { score, lives, health } = game.scoreboard;
    const instances = game.room.instances.listActive(ALL_INSTANCES);
    const positions = instances.map(({ id, x, y, spriteIndex }) => [id, x, y, spriteIndex]);
    return JSON.stringify([
      game.room.index,
      score,
      lives,
      health,
      host.audioCalls.length,
      positions,
    ]);
  }

  it('has no Code action', () => {
    expect(listActions(project).filter(({ action }) => action.type === 'runCode')).toEqual([]);
  });

  it('runs the same, tick for tick, with every event converted to code', () => {
    const original = startGame(project);
    const converted = startGame({ ...project, objects: project.objects.map(convertObject) });

    const firstDifferentTick = getRecording().findIndex((inputEvents) => {
      runRecordedTick(original, inputEvents);
      runRecordedTick(converted, inputEvents);
      return serializeState(converted) !== serializeState(original);
    });

    expect(firstDifferentTick).toBe(-1);
    expect(converted.runTicks(1).listDrawCommands()).toEqual(
      original.runTicks(1).listDrawCommands(),
    );
  });
});
