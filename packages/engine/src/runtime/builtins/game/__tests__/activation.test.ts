import { evaluateInScene } from '../../../../../test/scenes';

const OBJECTS = {
  coin: { positions: [100, 500].map((x) => [x, 0]) },
  button: { isHud: true },
};

describe('instance_deactivate_region', () => {
  it.each([
    [true, 500],
    [false, 100],
  ])('with inside %s leaves the coin at %d', (isInside, expectedX) => {
    const code = `instance_deactivate_region(90, 0, 200, 200, ${isInside}, true);`;

    expect(evaluateInScene(code, '[instance_number(coin), coin.x]', OBJECTS)).toEqual([
      1,
      expectedX,
    ]);
  });

  it('outside a scrolled view leaves HUD objects', () => {
    const code = 'view_xview = 400; instance_deactivate_region(400, 0, 640, 360, false, true);';

    expect(evaluateInScene(code, 'instance_exists(button)', OBJECTS)).toBe(1);
  });
});

describe('instance_activate_region', () => {
  const code =
    'instance_deactivate_all(true); instance_activate_region(view_xview, 0, 200, 200, true);';

  it('brings back only the instances in the region', () => {
    expect(evaluateInScene(code, 'instance_number(coin)', OBJECTS)).toBe(1);
  });

  it('brings back a HUD object that is over the region', () => {
    expect(evaluateInScene(`view_xview = 400; ${code}`, 'instance_exists(button)', OBJECTS)).toBe(
      1,
    );
  });
});
