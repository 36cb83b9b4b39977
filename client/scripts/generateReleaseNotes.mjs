// Converts CHANGELOG.md to the data of the Release notes screen. A level 2 heading starts a release,
// a level 3 heading starts a section of it, and the list below holds the section's changes.
import { mkdir, readFile, writeFile } from 'node:fs/promises';

import { lexer } from 'marked';

const markdown = await readFile(new URL('../../CHANGELOG.md', import.meta.url), 'utf8');
const outputDirectory = new URL('../generated/', import.meta.url);

const releases = [];
for (const token of lexer(markdown)) {
  if (token.type === 'heading' && token.depth === 2) {
    releases.push({ version: token.text, sections: [] });
  } else if (token.type === 'heading' && token.depth === 3) {
    releases.at(-1).sections.push({ title: token.text, changes: [] });
  } else if (token.type === 'list') {
    const section = releases.at(-1)?.sections.at(-1);
    if (!section) throw new Error('CHANGELOG.md has a list that is not below a level 3 heading');
    section.changes.push(...token.items.map((item) => item.text.replace(/\s+/g, ' ')));
  }
}

await mkdir(outputDirectory, { recursive: true });
await writeFile(new URL('releaseNotes.json', outputDirectory), JSON.stringify(releases));
