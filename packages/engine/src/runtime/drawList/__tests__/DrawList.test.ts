import { listDrawCommands } from '../../../../test/drawCommands';
import { BlendMode, DrawList, Font, MAX_DRAW_COMMAND_COUNT, parseHexColor } from '..';

describe('DrawList', () => {
  it.each([
    ['setBlendMode', [BlendMode.Add]],
    ['setFogColor', [0x123456]],
    ['drawImage', [1, 2, 3]],
    ['drawTransformedImage', [1, 2, 3, 4, 5, 6, 7, 0xffffff, 0.5]],
    ['drawImageRegion', [1, 2, 3, 4, 5, 6, 7, 8, 0.5]],
    ['drawTiledImage', [1, 2, 3, 4, 5, 6, 7, 8, 0.5]],
    ['drawRectangle', [1, 2, 3, 4, 5, 6, 7, 0.5]],
    ['drawEllipse', [1, 2, 3, 4, 5, 6, 0.5]],
    ['drawLine', [1, 2, 3, 4, 5, 6, 0.5]],
    ['drawPolygon', [[1, 2, 3, 4, 5, 6], 7, 0.5]],
    ['drawText', ['Score', 1, 2, 0.5, 16, Font.Bold, 3, 1]],
    ['drawFace', [1, [1, 2, 3, 4, 5, 6, 7, 8, 9], [0, 0, 0, 8, 0, 0.5, 0, 8, 1], 3, 7, 0.5]],
  ])('replays %s with the arguments that were recorded', (type, values) => {
    const list = new DrawList();

    list[type](...values);
    list[type](...values);

    const expected = [type, ...values];
    expect(listDrawCommands(list).map(Object.values)).toEqual([expected, expected]);
  });

  it('keeps earlier commands when its storage grows', () => {
    const list = new DrawList();
    const positions = Array.from({ length: 5000 }, (_, index) => index);

    positions.forEach((x) => list.drawLine(x, 0, 0, 0, 1, 0, 1));

    expect(listDrawCommands(list).map((command) => command.x1)).toEqual(positions);
  });

  it('is empty after clear', () => {
    const list = new DrawList();
    list.drawImage(0, 0, 0);

    list.clear();

    expect(listDrawCommands(list)).toEqual([]);
  });

  it('ends the unmatched pushes and the blend mode of a nested list', () => {
    const nestedList = new DrawList();
    nestedList.pushClip(0, 0, 8, 8);
    nestedList.setBlendMode(BlendMode.Add);
    const list = new DrawList();

    list.drawNestedList(nestedList);
    list.drawImage(0, 0, 0);

    expect(listDrawCommands(list).slice(2)).toMatchObject([
      { type: 'popState' },
      { type: 'setBlendMode', blendMode: BlendMode.Normal },
      { type: 'drawImage' },
    ]);
  });

  it('throws past MAX_DRAW_COMMAND_COUNT', () => {
    const list = new DrawList();

    expect(() => {
      for (let count = 0; count <= MAX_DRAW_COMMAND_COUNT; count++) list.drawImage(0, 0, 0);
    }).toThrow('MAX_DRAW_COMMAND_COUNT');
  });

  it('counts each character of a text toward the limit', () => {
    const text = 'a'.repeat(MAX_DRAW_COMMAND_COUNT);

    expect(() => new DrawList().drawText(text, 0, 0, 0, 16, Font.Regular, 0, 1)).toThrow(
      'MAX_DRAW_COMMAND_COUNT',
    );
  });
});

describe('parseHexColor', () => {
  it('puts red in the low byte', () => {
    expect(parseHexColor('#112233')).toBe(0x332211);
  });
});
