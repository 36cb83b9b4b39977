import {
  buildAction,
  buildCodeEvent,
  buildInstance,
  buildObject,
  buildSprite,
} from '@spritefold/core/test';

import { startGame } from '../../../test';
import {
  buildCodeProject,
  evaluateExpression,
  findCodeProblem,
  findRuntimeError,
  runCode,
} from '../../../test/runCode';

const THREE_ENEMIES = {
  objects: [buildObject({ id: 'enemy' }), buildObject({ id: 'boss' })],
  instances: [10, 20, 30].map((x) => buildInstance({ objectId: 'enemy', x })),
};

function buildEventProject(events, fields = {}) {
  return buildCodeProject('', {
    objects: [buildObject({ events, ...fields })],
    instances: [buildInstance()],
  });
}

describe('with', () => {
  it('sees the local variables around it', () => {
    expect(runCode('var sum = 0; with (enemy) sum += x; return sum;', THREE_ENEMIES)).toBe(60);
  });

  it('makes other the previous self', () => {
    const code = 'var sum = 0; with (enemy) with (enemy) if (x > other.x) sum++; return sum;';

    expect(runCode(code, THREE_ENEMIES)).toBe(3);
  });

  it('restores self after break', () => {
    expect(runCode('name = "me"; with (enemy) break; return name;', THREE_ENEMIES)).toBe('me');
  });

  it('passes self and other on to a script', () => {
    const fields = { ...THREE_ENEMIES, scripts: { report: 'other.sum += x;' } };

    expect(runCode('sum = 0; with (enemy) report(); return sum;', fields)).toBe(60);
  });

  it('skips the instances that its body creates', () => {
    const code = 'with (enemy) instance_create(0, 0, enemy); return instance_number(enemy);';

    expect(runCode(code, THREE_ENEMIES)).toBe(6);
  });

  it('skips the instances that its body destroys', () => {
    const code = 'var n = 0; with (enemy) { n++; with (enemy) instance_destroy(); } return n;';

    expect(runCode(code, THREE_ENEMIES)).toBe(1);
  });

  it('does nothing for noone', () => {
    expect(runCode('with (noone) return 1; return 2;')).toBe(2);
  });
});

describe('object.name', () => {
  it('reads the first instance', () => {
    expect(evaluateExpression('enemy.x', THREE_ENEMIES)).toBe(10);
  });

  it.each([
    ['is destroyed', 'instance_destroy(oldest);', 20],
    ['changes its object', 'with (oldest) instance_change(boss, false);', 20],
    [
      'is activated again',
      'instance_deactivate_object(oldest); a = enemy.x; instance_activate_object(oldest);',
      10,
    ],
  ])('reads the new first instance after the oldest %s', (_name, code, expectedX) => {
    expect(runCode(`oldest = enemy.id; ${code} return enemy.x;`, THREE_ENEMIES)).toBe(expectedX);
  });

  it('writes every instance', () => {
    const code = 'enemy.bag[1] = 4; var sum = 0; with (enemy) sum += bag[1]; return sum;';

    expect(runCode(code, THREE_ENEMIES)).toBe(12);
  });

  it('writes nothing if the object has no instance', () => {
    expect(() => runCode('boss.hp = 4;', THREE_ENEMIES)).not.toThrow();
  });

  it('follows a chain of ids, elements and calls', () => {
    const code =
      'a[0] = enemy.id; a[0].friend = id; n = 7; return (instance_find(enemy, 0).friend).n;';

    expect(runCode(code, THREE_ENEMIES)).toBe(7);
  });
});

describe('local variables', () => {
  it('ends a var with its Code action', () => {
    const actions = [
      buildAction('runCode', { code: 'var n = 1;' }),
      buildAction('runCode', { code: 'x = n;' }),
    ];

    expect(findRuntimeError(buildEventProject([{ kind: 'create', actions }])).code).toBe(
      'unsetVariable',
    );
  });
});

describe('after', () => {
  it('runs its body later, with the values that the locals had', () => {
    const code = 'for (var i = 1; i <= 2; i++) after (i / 60) { show_debug_message(i); }';
    const driver = startGame(buildEventProject([buildCodeEvent('create', code)]));

    expect(driver.runTicks(2).debugMessages).toEqual(['1', '2']);
  });

  it('runs its body on the instance of the with around it', () => {
    const code = 'with (enemy) { home = x; after (1 / 60) { show_debug_message(home); } }';

    const driver = startGame(buildCodeProject(code, THREE_ENEMIES));

    expect(driver.runTicks(1).debugMessages).toEqual(['10', '20', '30']);
  });

  it('remains usable as the name of a variable', () => {
    expect(runCode('after = 2; after += 1; return after;')).toBe(3);
  });
});

describe('resource names', () => {
  const SHARED_NAME = {
    sprites: [buildSprite({ id: 'first' }), buildSprite({ id: 'playerSprite', name: 'player' })],
    objects: [buildObject({ id: 'player' })],
  };

  it.each([
    ['a parameter', 'return instance_create(0, 0, player).object_index;', 0],
    ['an assignment', 'sprite_index = player; return sprite_index;', 1],
    ['a comparison', 'sprite_index = 1; return player == sprite_index;', 1],
    ['a comparison with a member', 'sprite_index = 1; return player == self.sprite_index;', 1],
    ['choose', 'sprite_index = choose(player); return sprite_index;', 1],
    ['a qualifier', 'return sprites.player;', 1],
  ])('resolves a shared name through %s', (_name, code, expected) => {
    expect(runCode(code, SHARED_NAME)).toBe(expected);
  });

  it('asks for the qualified form of an ambiguous name', () => {
    expect(findCodeProblem('a = player;', SHARED_NAME).message).toContain(
      'sprites.player or objects.player',
    );
  });

  it('lets a declared variable hide a resource', () => {
    const variables = [{ name: 'object1', initialValue: 4 }];
    const project = buildEventProject([buildCodeEvent('create', 'object1 += 1;')], { variables });

    expect(startGame(project).getVariable('object1', 'object1')).toBe(5);
  });
});
