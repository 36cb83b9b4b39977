import { isCatalogItem, isNewsItem, isWebUrl } from '..';

describe('isNewsItem', () => {
  const newsItem = { id: 'n12', date: '2025-03-02', title: 'Release 1.2', body: 'Text' };

  it.each([newsItem, { ...newsItem, link: 'https://example.com/r12' }])('accepts %j', (value) => {
    expect(isNewsItem(value)).toBe(true);
  });

  it.each([
    null,
    '<html>',
    { ...newsItem, id: 12 },
    { ...newsItem, body: undefined },
    { ...newsItem, date: '2025-02-30' },
    { ...newsItem, date: '2025-03-02T10:00:00Z' },
    { ...newsItem, link: {} },
  ])('rejects %j', (value) => {
    expect(isNewsItem(value)).toBe(false);
  });
});

describe('isCatalogItem', () => {
  const catalogItem = {
    id: 's1',
    title: 'Maze',
    level: 'beginner',
    kind: 'sample',
    sizeBytes: 482000,
    packageKey: 'maze-1',
  };

  it('accepts an item with every field', () => {
    expect(isCatalogItem(catalogItem)).toBe(true);
  });

  it.each([
    { level: 'expert' },
    { kind: 'video' },
    { sizeBytes: '482000' },
    { sizeBytes: 0 },
    { packageKey: undefined },
  ])('rejects an item with %j', (fields) => {
    expect(isCatalogItem({ ...catalogItem, ...fields })).toBe(false);
  });
});

describe('isWebUrl', () => {
  it.each(['https://example.com/a?b=c', 'HTTP://localhost:3000'])('accepts %s', (url) => {
    expect(isWebUrl(url)).toBe(true);
  });

  it.each([
    'javascript:alert(1)//https://example.com',
    'file:///data/app.db',
    'intent://example.com',
    'data:text/html,hello',
    '//example.com',
    'https://',
  ])('rejects %s', (url) => {
    expect(isWebUrl(url)).toBe(false);
  });
});
