import { getDialAngle } from '../dialAngles';

it.each([
  ['right', 50, 0, 0],
  ['up', 0, -50, 90],
  ['left', -50, 0, 180],
  ['down', 0, 50, 270],
  ['nearly up-right', 50, -47, 45],
  ['slightly below right', 50, 2, 0],
])('snaps a touch %s of the centre to a step', (_name, offsetX, offsetY, expectedAngle) => {
  expect(getDialAngle(offsetX, offsetY)).toBe(expectedAngle);
});
