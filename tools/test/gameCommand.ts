import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

const REPOSITORY_DIRECTORY = join(__dirname, '../..');

/** Gives each test of the calling file an empty directory, in which `npm run game` runs. */
export function setUpGameCommand() {
  let directory;
  beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), 'game-command-'));
  });
  afterEach(() => rmSync(directory, { recursive: true }));

  const getPath = (relativePath) => join(directory, relativePath);

  function writeFile(relativePath, content) {
    mkdirSync(dirname(getPath(relativePath)), { recursive: true });
    writeFileSync(getPath(relativePath), content);
  }

  function runGameCommand(argumentText) {
    const command = `npm run --silent --prefix "${REPOSITORY_DIRECTORY}" game -- ${argumentText}`;
    return spawnSync(command, { cwd: directory, encoding: 'utf8', shell: true });
  }

  return { getPath, writeFile, runGameCommand };
}
