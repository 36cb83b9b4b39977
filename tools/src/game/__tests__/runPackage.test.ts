import { buildProject, buildRoom } from '@spritefold/core/test';

import { runPackage } from '../runPackage';

it('keeps only the first 10,000,000 characters of debug messages', async () => {
  const startCode = 'repeat (20) show_debug_message(string_repeat("a", 999999));';
  const project = buildProject({ rooms: [buildRoom({ startCode })] });

  const { report } = await runPackage({ project, mediaFiles: new Map() }, { tickCount: 0 });

  expect(report.debugMessages.length).toBe(10);
});
