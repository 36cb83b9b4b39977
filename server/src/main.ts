import { runCommand } from './commands/runCommand';
import { loadEnvironment } from './config/environment';
import { startServer } from './startServer';

runCommand(async () => {
  const app = await startServer(loadEnvironment());
  app.enableShutdownHooks();
  console.log(`Content server listening on ${await app.getUrl()}`);
});
