import { findResourceMentions } from '../mentions';

const RESOURCES = {
  sprites: [{ name: 'fox' }],
  sounds: [],
  backgrounds: [],
  objects: [{ name: 'fox' }, { name: 'coin' }],
  rooms: [],
  scripts: [{ name: 'heal' }],
};

function listMentions(source) {
  return findResourceMentions(source, RESOURCES).map(
    ({ qualifier, start, end }) => `${qualifier}.${source.slice(start, end)}`,
  );
}

describe('findResourceMentions', () => {
  it.each([
    ['a bare name', 'a = coin;', ['objects.coin']],
    ['a name in an expression', 'coin.x + 1', ['objects.coin']],
    ['a call and its arguments', 'heal(unknown(coin));', ['scripts.heal', 'objects.coin']],
    [
      'the name of a #define section',
      '#define heal\nwith (coin) {}',
      ['scripts.heal', 'objects.coin'],
    ],
    ['a shared name by its position', 'with (fox) {}', ['objects.fox']],
    ['a qualified name', 'a = sprites.fox;', ['sprites.fox']],
    ['every meaning of an ambiguous name', 'a = fox;', ['sprites.fox', 'objects.fox']],
    ['a name in code with a syntax error', 'a = coin +; b.coin', ['objects.coin']],
  ])('finds %s', (_name, source, expected) => {
    expect(listMentions(source)).toEqual(expected);
  });

  it.each(['a = "coin";', '// coin', 'a.coin = 1;', 'global.coin = 1;', 'var coin = 1; a = coin;'])(
    'finds nothing in %s',
    (source) => {
      expect(listMentions(source)).toEqual([]);
    },
  );
});
