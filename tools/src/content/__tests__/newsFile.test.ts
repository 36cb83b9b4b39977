import { parseNewsFile } from '../newsFile';

const ID = '2025-03-02-release';
const TEXT = '---\ntitle: Release\nlink: https://example.com/r\n---\n\nOne\ntwo.\n\nThree.\n';

it.each([
  ['Unix line ends', TEXT],
  ['Windows line ends', TEXT.replaceAll('\n', '\r\n')],
])('reads a file with %s', (_description, text) => {
  expect(parseNewsFile(ID, text)).toEqual({
    id: ID,
    date: '2025-03-02',
    title: 'Release',
    body: 'One two.\n\nThree.',
    link: 'https://example.com/r',
  });
});

it.each([
  ['a date', 'release', TEXT],
  ['a title', ID, 'Only text.'],
  ['a body', ID, '---\ntitle: Release\n---\n'],
])('refuses a file without %s', (_description, id, text) => {
  expect(() => parseNewsFile(id, text)).toThrow('a news item needs');
});

it('refuses a link that the app would not open', () => {
  expect(() => parseNewsFile(ID, TEXT.replace('https:', 'ftp:'))).toThrow('not an http or https');
});
