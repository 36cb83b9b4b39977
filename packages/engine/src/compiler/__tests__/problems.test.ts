import { buildAction, buildObject, buildProject, buildSprite } from '@spritefold/core/test';

import { buildCodeProject, findCodeProblem } from '../../../test/runCode';
import { compileProject } from '../compileProject';

function compileActions(actions) {
  return compileProject(
    buildProject({ objects: [buildObject({ id: 'fox', events: [{ kind: 'step', actions }] })] }),
  );
}

describe('compile problems', () => {
  it.each([
    ['x = ;', 'A value is missing after “=”.'],
    ['if (x = 1 or = 2) {}', 'A value is missing after “or”.'],
    ['x == 1', 'To set a variable, use a single “=”.'],
    ['if (x > 1 { }', '“)” is missing before “{”.'],
    ['score + 1;', 'To change “score”, use “+=”.'],
    ['a = max(1 2);', '“,” or “)” is missing before “2”.'],
    ['if (x => 1) {}', 'A value is missing after “=”. Did you mean “>=”?'],
    ['let a = 1;', '“let” is not a word of this language. Did you mean “var”?'],
    ['If (x) {}', 'There is no function or script named “If”. Did you mean “if”?'],
    ['var default = 1;', '“default” already has a meaning in code. Use another name here.'],
    ['{ end = 1; }', '“end” already has a meaning in code. Use another name here.'],
    [
      'other.jump();',
      '“other.jump” cannot be called. To run a function on another instance, use “with”.',
    ],
    ['x = 1;\x1A', 'There is an invisible character here. Type this line again.'],
    ['\uFFFD\uFFFDx', 'A character here is unreadable. Save the text as UTF-8.'],
    ['#macro gravity 0.5', 'The name “gravity” is already taken.'],
    [
      'instance_destory();',
      'There is no function or script named “instance_destory”. Did you mean “instance_destroy”?',
    ],
    ['a = sprites.her0;', 'There is no sprite named “her0”. Did you mean “hero”?'],
    ['a = abs(1, 2);', '“abs” takes 1 value in its brackets, but has 2.'],
    ['a = max();', '“max” takes 1 or more values in its brackets, but has 0.'],
    ['id = 1;', '“id” cannot be changed.'],
    ['hero = 1;', '“hero” is the name of one of your sprites. Use another name here.'],
    ['enum mode { walk } a = mode.wolk;', '“mode” has nothing named “wolk”. Did you mean “walk”?'],
    ['enum mode { walk = x }', 'This needs a fixed number.'],
    ['function add_score() {} function add_score() {}', 'The name “add_score” is already taken.'],
  ])('describes the problem in %j', (code, message) => {
    expect(findCodeProblem(code, { sprites: [buildSprite({ id: 'hero' })] }).message).toBe(message);
  });

  it.each([
    ['file_exists("a");', 'save_value'],
    ['mp_grid_create();', 'chase_object'],
    ['window_set_fullscreen(true);', 'remove this call'],
  ])('says what to do instead of %s', (code, expectedAdvice) => {
    expect(findCodeProblem(code).message).toContain(expectedAdvice);
  });

  it('locates a problem in a nested Code action', () => {
    const action = buildAction('runCode', { code: 'x = 1;\ny = * 2;' });

    const { problems } = compileActions([buildAction('repeatActions', {}, { children: [action] })]);

    expect(problems[0]).toMatchObject({
      location: {
        kind: 'action',
        objectId: 'fox',
        eventKey: 'step',
        actionId: action.id,
        paramName: 'code',
      },
      objectName: 'fox',
      eventLabel: 'Step',
      actionNumber: 2,
      actionLabel: 'Code',
      line: 2,
      lineText: 'y = * 2;',
      lineRange: { start: 4, end: 5 },
    });
  });

  it('refuses an expression parameter that would spill into its action', () => {
    const { problems } = compileActions([
      buildAction('setMotion', { speed: '1); game_end(', direction: 0 }),
    ]);

    expect(problems[0].location.paramName).toBe('speed');
  });

  it.each(['4 // fast', '4 /* fast'])('refuses the open comment in the parameter %s', (speed) => {
    const { problems } = compileActions([buildAction('setMotion', { speed, direction: 0 })]);

    expect(problems[0].location.paramName).toBe('speed');
  });

  it('does not let the next action close a bracket', () => {
    const actions = ['if (x) {', '}'].map((code) => buildAction('runCode', { code }));

    expect(compileActions(actions).problems[0]).toMatchObject({
      code: 'unclosedBracket',
      actionNumber: 1,
    });
  });

  it('ignores the code of a disabled action', () => {
    const action = buildAction('runCode', { code: 'x = ;' }, { disabled: true });

    expect(compileActions([action]).problems).toBeUndefined();
  });
});

describe('used keys', () => {
  it.each([
    ['a constant', 'a = keyboard_check(vk_left);', [37]],
    ['a letter', 'a = keyboard_check(ord("Z"));', [90]],
    ['a variable', 'key = ord("Z"); a = keyboard_check(key);', [90]],
    ['nothing in an unrelated ord', 'a = ord("Z");', []],
  ])('finds %s', (_name, code, expected) => {
    expect(compileProject(buildCodeProject(code)).definition.usedKeyCodes).toEqual(expected);
  });
});
