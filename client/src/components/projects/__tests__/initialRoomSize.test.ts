import { getInitialRoomSize } from '../initialRoomSize';

it.each([
  [{ width: 390, height: 844 }, 'landscape', { width: 768, height: 352 }],
  [{ width: 390, height: 844 }, 'portrait', { width: 352, height: 768 }],
  [{ width: 1180, height: 820 }, 'landscape', { width: 512, height: 352 }],
])('fits a screen of %j in %s with a room of %j', (screenSize, orientation, expected) => {
  expect(getInitialRoomSize(screenSize, orientation)).toEqual(expected);
});
