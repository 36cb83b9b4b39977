import { clampNumber } from '../../geometry/clampNumber';
import { type Builtin, defineAlias, defineFunction } from '../definition';

const SOUND = { name: 'sound', type: 'sound' } as const;
const VOLUME = { name: 'volume', type: 'number' } as const;

function clampVolume(value: number): number {
  return clampNumber(value, 0, 1);
}

const stopSound = defineFunction({
  name: 'sound_stop',
  parameters: [SOUND],
  returns: 'void',
  call: (game, _self, sound) => game.sounds.stopSound(sound),
  description: 'Stops a sound.',
  example: 'sound_stop(theme);',
});

const stopAllSounds = defineFunction({
  name: 'sound_stop_all',
  parameters: [],
  returns: 'void',
  call: (game) => game.sounds.stopAllSounds(),
  description: 'Stops the music and every effect.',
  example: 'sound_stop_all();',
});

const isSoundPlaying = defineFunction({
  name: 'sound_isplaying',
  parameters: [SOUND],
  returns: 'boolean',
  call: (game, _self, sound) => game.sounds.isPlaying(sound),
  description: 'Whether a sound is playing.',
  example: 'if (!sound_isplaying(jump)) sound_play(jump);',
});

export const SOUND_BUILTINS: readonly Builtin[] = [
  defineFunction({
    name: 'sound_play',
    parameters: [SOUND],
    returns: 'void',
    call: (game, _self, sound) => game.sounds.playSound(sound),
    description:
      'Plays a sound with its own volume and loop settings. Effects overlap, and music replaces other music.',
    example: 'sound_play(jump);',
  }),
  defineFunction({
    name: 'sound_loop',
    parameters: [SOUND],
    returns: 'void',
    call: (game, _self, sound) => game.sounds.playSound(sound, true),
    description: 'Plays a sound over and over until it is stopped.',
    example: 'sound_loop(theme);',
  }),
  stopSound,
  stopAllSounds,
  isSoundPlaying,
  defineFunction({
    name: 'sound_volume',
    parameters: [SOUND, VOLUME],
    returns: 'void',
    call: (game, _self, sound, volume) => game.sounds.setVolume(sound, clampVolume(volume)),
    description: 'Sets the volume of a sound, from 0 to 1.',
    example: 'sound_volume(theme, 0.5);',
  }),
  defineFunction({
    name: 'sound_global_volume',
    parameters: [VOLUME],
    returns: 'void',
    call: (game, _self, volume) => game.sounds.setMasterVolume(clampVolume(volume)),
    description: 'Sets the volume of the whole game, from 0 to 1.',
    example: 'sound_global_volume(0);',
  }),
  defineFunction({
    name: 'sound_exists',
    parameters: [SOUND],
    returns: 'boolean',
    call: (game, _self, sound) => sound in game.definition.sounds,
    description: 'Whether a number stands for one of the game’s sounds.',
    example: 'is_valid = sound_exists(jump); // 1',
  }),
  defineFunction({
    name: 'sound_get_name',
    parameters: [SOUND],
    returns: 'string',
    call: (game, _self, sound) => game.resources.getSound(sound).name,
    description: 'Returns the name of a sound.',
    example: 'name = sound_get_name(jump); // "jump"',
  }),
  defineFunction({
    name: 'audio_play_sound',
    parameters: [SOUND, { name: 'priority', type: 'number' }, { name: 'loop', type: 'boolean' }],
    returns: 'sound',
    call(game, _self, sound, _priority, forcesLoop) {
      game.sounds.playSound(sound, forcesLoop);
      return sound;
    },
    description: 'The same as sound_play, or with loop as sound_loop. The priority is not used.',
    example: 'audio_play_sound(jump, 1, false);',
  }),
  defineAlias('audio_stop_sound', stopSound),
  defineAlias('audio_stop_all', stopAllSounds),
  defineAlias('audio_is_playing', isSoundPlaying),
];
