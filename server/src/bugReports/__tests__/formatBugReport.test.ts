import { formatBugReport } from '../formatBugReport';

it('indents the description below a heading of the fields that are set', () => {
  const text = formatBugReport({
    id: 7,
    createdAt: new Date('2025-03-02T10:00:00Z'),
    appVersion: '1.0.0 (1)',
    device: 'Pixel 8',
    email: '',
    description: 'No sound\nafter Exit',
  });

  expect(text.split('\n')).toEqual([
    '#7 | 2025-03-02T10:00:00.000Z | 1.0.0 (1) | Pixel 8',
    '    No sound',
    '    after Exit',
  ]);
});
