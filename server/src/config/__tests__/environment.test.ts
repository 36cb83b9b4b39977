import { parseEnvironment } from '../environment';

it('listens on loopback port 3000 by default', () => {
  expect(parseEnvironment({})).toMatchObject({ HOST: '127.0.0.1', PORT: 3000 });
});

it('uses the local database by default', () => {
  expect(parseEnvironment({}).DATABASE_URL).toContain('@localhost/spritefold');
});

it('converts numeric variables', () => {
  expect(parseEnvironment({ PORT: '8080' }).PORT).toBe(8080);
});

it.each([
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['HOST', ''],
  ['TRUSTED_PROXY_COUNT', '-1'],
  ['DATABASE_URL', 'mysql://localhost/spritefold'],
  ['DATABASE_URL', 'postgres://localhost'],
])('names %s when it is "%s"', (name, value) => {
  expect(() => parseEnvironment({ [name]: value })).toThrow(`Invalid environment: ${name}`);
});
