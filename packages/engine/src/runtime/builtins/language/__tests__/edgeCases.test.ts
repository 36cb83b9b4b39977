import {
  buildCodeProject,
  evaluateExpression,
  findCodeError,
  findRuntimeError,
  runCode,
} from '../../../../../test/runCode';

describe('classic results', () => {
  it.each([
    ['round(0.5)', 0],
    ['round(1.5)', 2],
    ['round(-1.5)', -2],
    ['median(4, 1, 3, 2)', 2],
    ['lengthdir_x(10, 270)', 0],
    ['angle_difference(-720, 90)', -90],
    ['string(2)', '2'],
    ['string(1.5)', '1.50'],
    ['real("")', 0],
    ['ord("")', 0],
    ['string_pos("", "abc")', 0],
    ['string_count("", "abc")', 0],
    ['string_char_at("abc", 4)', ''],
    ['string_copy("abc", 0, 2)', 'ab'],
    ['string_copy("abc", 2, -1)', ''],
    ['string_delete("abc", 0, 2)', 'abc'],
    ['string_insert("x", "abc", 9)', 'abcx'],
    ['string_replace("abc", "b", "$&$&")', 'a$&$&c'],
    ['c_red', 255],
    ['color_get_hue(c_fuchsia)', 212.5],
  ])('gives %s as %p', (expression, expected) => {
    expect(evaluateExpression(expression)).toBe(expected);
  });
});

describe('point_in_triangle', () => {
  it.each([
    ['a point on an edge', '5, 0, 0, 0, 10, 0, 0, 10', 1],
    ['a point inside, with the corners reversed', '2, 2, 0, 10, 10, 0, 0, 0', 1],
    ['a point beyond the long edge', '6, 6, 0, 0, 10, 0, 0, 10', 0],
    ['a point away from three equal corners', '50, 50, 1, 1, 1, 1, 1, 1', 0],
    ['a point beyond three corners in a line', '50, 0, 0, 0, 1, 0, 2, 0', 0],
  ])('classifies %s', (_name, argumentText, expected) => {
    expect(evaluateExpression(`point_in_triangle(${argumentText})`)).toBe(expected);
  });
});

describe('random numbers', () => {
  it('repeats a sequence after the same seed', () => {
    const [first, second] = runCode(
      'random_set_seed(5); a = random(1); random_set_seed(5); return [a, random(1)];',
    );

    expect(first).toBe(second);
  });

  it('gives irandom_range both limits and nothing beyond', () => {
    const values = runCode('for (i = 0; i < 200; i++) a[i] = irandom_range(-1, 2); return a;');

    expect(new Set(values)).toEqual(new Set([-1, 0, 1, 2]));
  });
});

describe('data structures', () => {
  it('refuses a destroyed handle', () => {
    expect(findCodeError('a = ds_map_create(); ds_map_destroy(a); a[? 1] = 1;').code).toBe(
      'noSuchResource',
    );
  });

  it('visits a key that was added between two steps through a map', () => {
    const code =
      'm = ds_map_create(); m[? 1] = 0; m[? 9] = 0; k = ds_map_find_first(m); m[? 5] = 0; return ds_map_find_next(m, k);';

    expect(runCode(code)).toBe(5);
  });

  it('skips a key that was deleted between two steps through a map', () => {
    const code = `m = ds_map_create(); m[? 1] = 0; m[? 5] = 0; m[? 9] = 0;
      k = ds_map_find_first(m); ds_map_delete(m, 5); return ds_map_find_next(m, k);`;

    expect(runCode(code)).toBe(9);
  });

  it('empties a large map by its first key within the timeout', () => {
    const project = buildCodeProject(`m = ds_map_create(); for (i = 0; i < 5000; i++) m[? i] = 0;
      while (!ds_map_empty(m)) ds_map_delete(m, ds_map_find_first(m));`);
    // The watchdog reads the clock after a fixed amount of work, so this clock measures work.
    let timeMs = 0;

    expect(findRuntimeError(project, { host: { getTimeMs: () => (timeMs += 5) } })).toBeUndefined();
  });

  it('keeps the order of a queue that is emptied and refilled', () => {
    const code = `q = ds_queue_create(); ds_queue_dequeue(q); ds_queue_enqueue(q, 1, 2, 3); ds_queue_dequeue(q);
      ds_queue_enqueue(q, 4); a = []; while (!ds_queue_empty(q)) array_push(a, ds_queue_dequeue(q)); return a;`;

    expect(runCode(code)).toEqual([2, 3, 4]);
  });

  it('does not wrap a grid column into the next row', () => {
    expect(runCode('g = ds_grid_create(2, 2); g[# 2, 0] = 7; return g[# 0, 1];')).toBe(0);
  });

  it('drops the fractions of the corners of a copied region', () => {
    const code = `g = ds_grid_create(2, 2); g[# 1, 1] = 7;
      ds_grid_set_grid_region(g, g, 1.5, 1.5, 1.5, 1.5, 0, 0); return g[# 0, 0];`;

    expect(runCode(code)).toBe(7);
  });

  it('clips a region to the grid', () => {
    const code =
      'g = ds_grid_create(2, 3); ds_grid_set_region(g, 9, 9, -9, -9, 1); return ds_grid_get_sum(g, 0, 0, 9, 9);';

    expect(runCode(code)).toBe(6);
  });
});
