import { buildRoom } from '@spritefold/core/test';

import { startScene } from '../../../../test/scenes';

function listCalls({ host, game }) {
  return host.audioCalls.map(
    ({ type, soundIndex }) => `${type} ${game.definition.sounds[soundIndex].name}`,
  );
}

function startWithCode(startCode) {
  return startScene({}, { room: { startCode } });
}

it('honours the volume and loop settings of a sound', () => {
  expect(startWithCode('sound_play(beep); sound_play(theme);').host.audioCalls).toMatchObject([
    { volume: 0.5, isLooping: false },
    { volume: 1, isLooping: true },
  ]);
});

it('starts a half-second effect ten times when it is fired ten times in a second', () => {
  const events = { create: 'alarm[0] = 6;', 'alarm:0': 'sound_play(beep); alarm[0] = 6;' };

  expect(listCalls(startScene({ gun: { events } }).runTicks(60))).toEqual(
    Array(10).fill('play beep'),
  );
});

it('starts one sound at most 12 times in a tick, without holding back others', () => {
  const calls = listCalls(startWithCode('repeat (1000) sound_play(beep); sound_play(theme);'));

  expect(calls).toEqual([...Array(12).fill('play beep'), 'play theme']);
});

it('sends only the last volume of a tick', () => {
  const { host } = startWithCode(
    'repeat (1000) sound_volume(beep, random(1)); sound_volume(beep, 1);',
  );

  expect(host.audioCalls).toEqual([{ type: 'setVolume', soundIndex: 0, volume: 1 }]);
});

it('plays one music track at a time', () => {
  expect(listCalls(startWithCode('sound_play(theme); sound_play(finale);'))).toEqual([
    'play theme',
    'stop theme',
    'play finale',
  ]);
});

it.each(['sound_play(finale);', 'sound_loop(beep);'])('does not restart on a second %s', (code) => {
  expect(listCalls(startWithCode(code + code))).toHaveLength(1);
});

it.each([
  ['theme', ['play theme']],
  ['finale', ['play theme', 'stop theme', 'play finale']],
  [undefined, ['play theme', 'stop theme']],
])('changes the music for a next room that has %s', (musicId, expected) => {
  const room = { musicId: 'theme', startCode: 'room_goto_next();' };

  expect(
    listCalls(startScene({}, { room, otherRooms: [buildRoom({ id: 'room2', musicId })] })),
  ).toEqual(expected);
});

it('reports an effect as playing for its duration', () => {
  const driver = startWithCode('sound_play(beep);');

  expect(driver.runTicks(29).game.sounds.isPlaying(0)).toBe(true);
  expect(driver.runTicks(2).game.sounds.isPlaying(0)).toBe(false);
});

it('multiplies the volume of playing sounds by the global volume', () => {
  expect(
    startWithCode('sound_play(beep); sound_global_volume(0.5);').host.audioCalls.at(-1),
  ).toEqual({ type: 'setVolume', soundIndex: 0, volume: 0.25 });
});

it('stops the music but lets an effect finish when the game ends', () => {
  expect(listCalls(startWithCode('sound_play(theme); sound_play(beep); game_end();'))).toEqual([
    'play theme',
    'play beep',
    'stop theme',
  ]);
});

it('stops everything when the game is stopped', () => {
  const driver = startWithCode('sound_play(theme); sound_play(beep);');

  driver.game.stop();

  expect(listCalls(driver).slice(2)).toEqual(['stop theme', 'stop beep']);
});
