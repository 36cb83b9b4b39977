import { parseEnvironment } from '../src/config/environment';
import { type PublishedContent, replaceContent } from '../src/publishing';
import { startServer } from '../src/startServer';
import { createTestDatabase, type TestDatabase } from './testDatabase';

export interface TestServer {
  url: string;
  database: TestDatabase;
  publishContent(content: Partial<PublishedContent>): Promise<void>;
  stop(): Promise<void>;
}

/** Starts the server on a free loopback port and an empty database of its own. */
export async function startTestServer(variables: Record<string, string> = {}): Promise<TestServer> {
  const database = await createTestDatabase();
  const app = await startServer(
    parseEnvironment({ DATABASE_URL: database.url, PORT: '0', ...variables }),
  );
  return {
    url: await app.getUrl(),
    database,
    publishContent: (content) =>
      replaceContent(database.url, { newsItems: [], catalogItems: [], ...content }),
    async stop() {
      await app.close();
      await database.drop();
    },
  };
}
