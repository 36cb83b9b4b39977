import { NativeModules } from 'react-native';

import { resolveContentUrl } from '../contentUrl';

it.each(['https://example.com/content', 'https://example.com/content/'])(
  'returns the configured URL %s without a trailing slash',
  (configuredUrl) => {
    expect(resolveContentUrl(configuredUrl)).toBe('https://example.com/content');
  },
);

it("defaults to port 3000 on Metro's host", () => {
  const scriptURL = 'http://192.0.2.7:8081/index.bundle?platform=ios';
  NativeModules.SourceCode = { getConstants: () => ({ scriptURL }) };

  expect(resolveContentUrl(undefined)).toBe('http://192.0.2.7:3000');
});
