import { convertToColor } from '../../drawing/paints';
import type { Game } from '../../Game';
import { clampNumber } from '../../geometry/clampNumber';
import type { Instance } from '../../instances/Instance';
import {
  type Builtin,
  declareNumbers,
  defineAlias,
  defineConstant,
  defineFunction,
} from '../definition';
import { COLOR, POINT } from '../game/parameters';
import { requireOption } from '../requireOption';

/** The classic effects that start at a point. `count` and `speed` are those of the smallest size. */
const EFFECTS = [
  { name: 'ef_explosion', value: 0, count: 20, speed: 2 },
  { name: 'ef_firework', value: 3, count: 40, speed: 4 },
  { name: 'ef_smoke', value: 4, count: 6, speed: 0.6 },
  { name: 'ef_spark', value: 7, count: 8, speed: 1.5 },
];

const MAX_EFFECT_SIZE = 2;

function burstParticles(
  { room }: Game,
  self: Instance,
  x: number,
  y: number,
  color: number,
  count: number,
  speed: number,
): void {
  self.group.layer.particles.addBurst({
    x,
    y,
    z: self.z,
    color: convertToColor(color),
    count,
    speed: speed * room.ticksPerSecond,
  });
}

const createEffect = defineFunction({
  name: 'effect_create_above',
  parameters: [...declareNumbers('kind', 'x', 'y', 'size'), COLOR],
  returns: 'void',
  call(game, self, kind, x, y, size, color) {
    const { count, speed } = requireOption(EFFECTS, kind, 'kind');
    const scale = 1 + clampNumber(size, 0, MAX_EFFECT_SIZE);
    burstParticles(game, self, x, y, color, count * scale, speed * scale);
  },
  description: 'Makes a ready-made burst of particles. The size is 0, 1 or 2.',
  example: 'effect_create_above(ef_explosion, x, y, 1, c_orange);',
});

export const PARTICLE_BUILTINS: readonly Builtin[] = [
  defineFunction({
    name: 'burst_particles',
    parameters: [...POINT, COLOR, ...declareNumbers('count', 'speed')],
    returns: 'void',
    call: burstParticles,
    description: 'Sends small squares flying out from a point. It works in any event.',
    example: 'burst_particles(x, y, c_yellow, 20, 4);',
  }),
  createEffect,
  defineAlias('effect_create_below', createEffect),
  ...EFFECTS.map(({ name, value }) =>
    defineConstant({ name, value, description: 'A kind of burst for effect_create_above.' }),
  ),
];
