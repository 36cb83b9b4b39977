import { evaluateInScene } from '../../../../../test/scenes';

describe('event_perform', () => {
  const coin = { events: { 'alarm:2': 'x = 2;', step: 'x = 3;', destroy: 'x = 4;' } };

  it.each([
    ['ev_alarm, 2', 2],
    ['ev_step, ev_step_normal', 3],
    ['ev_destroy, 0', 4],
    ['ev_alarm, 0', 0],
  ])('with %s sets x to %d', (eventArguments, expectedX) => {
    const code = `with (coin) event_perform(${eventArguments});`;

    expect(evaluateInScene(code, 'coin.x', { coin })).toBe(expectedX);
  });

  it.each([
    ['5, 0', 'invalidArgument'],
    ['ev_alarm, 12', 'indexOutOfRange'],
  ])('with %s reports %s', (eventArguments, code) => {
    expect(() => evaluateInScene(`event_perform(${eventArguments});`, '0')).toThrow(
      expect.objectContaining({ code }),
    );
  });
});

it('event_perform_object runs the event of another object on this instance', () => {
  const coin = { events: { step: 'x = 3;' } };

  expect(
    evaluateInScene('event_perform_object(coin, ev_step, 0);', '[x, coin.x]', { coin }),
  ).toEqual([3, 0]);
});
