import { buildObject, buildProject, buildScript, buildSprite } from '@spritefold/core/test';
import { tokenize } from '@spritefold/script';

import { suggestArguments } from '../argumentSuggestions';
import { findCompletions, listVariableNames } from '../completions';
import { findEnclosingCall } from '../enclosingCall';

const PROJECT = buildProject({
  sprites: [buildSprite({ id: 'fox_run' })],
  objects: [buildObject({ id: 'fox', variables: [{ name: 'stamina', initialValue: 1 }] })],
  scripts: [buildScript({ code: 'global.coins = 0; jump_power = 9;' })],
});

function listCompletedNames(code) {
  const list = findCompletions(PROJECT, listVariableNames(PROJECT), tokenize(code), code.length);
  return list?.completions.map(({ name }) => name) ?? [];
}

describe('findCompletions', () => {
  it.each([
    ['a built-in', 'a = point_dir', ['point_direction']],
    ['a resource', 'a = fox_', ['fox_run']],
    ['a declared variable', 'stami', ['stamina']],
    ['a variable that other code assigns', 'jump_p', ['jump_power']],
    ['a local variable', 'var zigzag; zig', ['zigzag']],
    ['globals after global', 'global.', ['coins']],
    ['one type after its qualifier', 'sprites.f', ['fox_run']],
    ['a name by a later word', 'lettersd', ['string_lettersdigits']],
    ['nothing in a comment', '// fox_', []],
    ['nothing in a string', 'a = "fox_', []],
  ])('offers %s', (_name, code, expected) => {
    expect(listCompletedNames(code)).toEqual(expected);
  });

  it('still completes a function as a call after the code has used it', () => {
    const code = 'a = clamp(1, 2, 3); b = clam';

    const { completions } = findCompletions(PROJECT, [], tokenize(code), code.length);

    expect(completions[0].snippet).toEqual({ before: 'clamp(', after: ')' });
  });
});

describe('suggestArguments', () => {
  it.each([
    ['instance_create(', 'x'],
    ['instance_create(x, y, ', 'fox'],
    ['keyboard_check(', 'vk_left'],
  ])('follows %s with %s', (code, expected) => {
    const suggestions = suggestArguments(PROJECT, findEnclosingCall(tokenize(code)));

    expect(suggestions.map(({ name }) => name)).toContain(expected);
  });
});

describe('findEnclosingCall', () => {
  it.each([
    ['clamp(', 'clamp', 0],
    ['clamp(max(1, 2), ', 'clamp', 1],
    ['clamp(1, 2, max(', 'max', 0],
    ['clamp(1, (a[1, ', 'clamp', 1],
    ['clamp(",", ', 'clamp', 1],
  ])('finds the argument after %s', (code, name, argumentIndex) => {
    expect(findEnclosingCall(tokenize(code))).toMatchObject({ signature: { name }, argumentIndex });
  });

  it.each(['abs(1)', 'abs(1; a', 'if ('])('finds no call after %s', (code) => {
    expect(findEnclosingCall(tokenize(code))).toBeUndefined();
  });
});
