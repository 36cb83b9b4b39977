import { join } from 'node:path';

import { loadEnvironment, replaceContent, runCommand } from '@spritefold/server/publishing';

import { buildContent } from './buildContent';

runCommand(async () => {
  const { DATABASE_URL } = loadEnvironment();
  const content = await buildContent(join(__dirname, '../../../content'));
  await replaceContent(DATABASE_URL, content);
  const { newsItems, catalogItems } = content;
  console.log(`Published ${newsItems.length} news items and ${catalogItems.length} projects.`);
});
