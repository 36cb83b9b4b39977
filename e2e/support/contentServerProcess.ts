// Serves content/ from a database of its own, sends its URL to the parent process, and removes the
// database when the parent disconnects.
import { join } from 'node:path';

import { runCommand } from '../../server/src/commands/runCommand';
import { startTestServer } from '../../server/test/testServer';
import { buildContent } from '../../tools/src/content/buildContent';
import { REPOSITORY_DIRECTORY } from './environment';

runCommand(async () => {
  const content = await buildContent(join(REPOSITORY_DIRECTORY, 'content'));
  const server = await startTestServer();
  process.once('disconnect', server.stop);
  await server.publishContent(content);
  process.send(server.url);
});
