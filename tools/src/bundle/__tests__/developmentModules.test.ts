import { findDevelopmentModules } from '../developmentModules';

it.each([
  '/dev/src/database.ts',
  '/client/test/FakeContentApi.ts',
  '/packages/core/test/builders.ts',
  '/client/src/stores/__tests__/fixture.ts',
])('reports %s', (modulePath) => {
  expect(findDevelopmentModules(['/client/index.js', modulePath])).toEqual([modulePath]);
});

it.each([
  '/client/src/platform/device.ts',
  '/client/src/latest/index.ts',
  '/node_modules/library/test/index.js',
  '/client/node_modules/library/__tests__/index.js',
])('accepts %s', (modulePath) => {
  expect(findDevelopmentModules([modulePath])).toEqual([]);
});
