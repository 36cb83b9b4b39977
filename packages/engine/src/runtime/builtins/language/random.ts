import type { RandomSource } from '../../script/RandomSource';
import { type BuiltinFamily, declareNumbers, defineAlias, defineFunction } from '../definition';

const SEED_COUNT = 2 ** 31;

/** Both limits are included, in either order. */
function getRandomInteger(random: RandomSource, first: number, second: number): number {
  const min = Math.trunc(Math.min(first, second));
  const max = Math.trunc(Math.max(first, second));
  return min + random.nextIndex(max - min + 1);
}

const randomize = defineFunction({
  name: 'randomize',
  parameters: [],
  returns: 'void',
  description: 'Starts a new sequence of random numbers. Every play starts with a new one anyway.',
  example: 'randomize();',
  call: ({ script }) => script.random.setSeed(script.seedSource.nextIndex(SEED_COUNT)),
});

export const RANDOM_FAMILY: BuiltinFamily = {
  title: 'Random',
  builtins: [
    defineFunction({
      name: 'random',
      parameters: declareNumbers('max'),
      returns: 'number',
      description: 'A random number with decimals, from 0 up to but not including max.',
      example: 'direction = random(360);',
      call: (game, _self, max) => game.script.random.nextFloat() * max,
    }),
    defineFunction({
      name: 'random_range',
      parameters: declareNumbers('min', 'max'),
      returns: 'number',
      description: 'A random number with decimals, between min and max.',
      example: 'speed = random_range(2, 5);',
      call: (game, _self, min, max) => min + game.script.random.nextFloat() * (max - min),
    }),
    defineFunction({
      name: 'irandom',
      parameters: declareNumbers('max'),
      returns: 'number',
      description: 'A random whole number from 0 to max, both included.',
      example: 'digit = irandom(9);',
      call: (game, _self, max) => getRandomInteger(game.script.random, 0, max),
    }),
    defineFunction({
      name: 'irandom_range',
      parameters: declareNumbers('min', 'max'),
      returns: 'number',
      description: 'A random whole number from min to max, both included.',
      example: 'dice = irandom_range(1, 6);',
      call: (game, _self, min, max) => getRandomInteger(game.script.random, min, max),
    }),
    defineFunction({
      name: 'choose',
      parameters: [
        { name: 'a', type: 'any' },
        { name: 'more', type: 'any', isRest: true },
      ],
      returns: 'any',
      description: 'One of the values, picked at random.',
      example: 'direction = choose(0, 90, 180, 270);',
      call: (game, _self, ...values) => values[game.script.random.nextIndex(values.length)],
    }),
    defineFunction({
      name: 'random_set_seed',
      parameters: declareNumbers('seed'),
      returns: 'void',
      description: 'Makes the random numbers that follow the same in every play.',
      example: 'random_set_seed(42);',
      call: (game, _self, seed) => game.script.random.setSeed(Math.trunc(seed)),
    }),
    defineFunction({
      name: 'random_get_seed',
      parameters: [],
      returns: 'number',
      description: 'The seed that started the current sequence of random numbers.',
      example: 'random_set_seed(42);\nseed = random_get_seed(); // 42',
      call: (game) => game.script.random.seed,
    }),
    randomize,
    defineAlias('randomise', randomize),
  ],
};
