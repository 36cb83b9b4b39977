import { readFile } from 'node:fs/promises';

import { getErrorMessage } from '@spritefold/engine';
import { getSourceLine, parseProgram } from '@spritefold/script';
import type { Command } from 'commander';

import { EXIT_STATUS_BAD_INPUT, EXIT_STATUS_CODE_ERROR } from './exitStatus';

/** Prints the file's first syntax error, or why it cannot be read. Returns the exit status. */
async function parseFile(path: string): Promise<number> {
  let source: string;
  try {
    source = await readFile(path, 'utf8');
  } catch (error) {
    console.error(`${path}: ${error}`);
    return EXIT_STATUS_BAD_INPUT;
  }
  const { problem } = parseProgram(source);
  if (!problem) return 0;
  const { line } = getSourceLine(source, problem);
  console.log(`${path}:${line}: ${getErrorMessage(problem.code, problem.details)}`);
  return EXIT_STATUS_CODE_ERROR;
}

async function parseFiles(paths: string[]): Promise<void> {
  let exitStatus = 0;
  for (const path of paths) exitStatus = Math.max(exitStatus, await parseFile(path));
  process.exitCode = exitStatus;
}

export function addParseCommand(program: Command): void {
  program
    .command('parse')
    .description('print the first syntax error of each script file that has one')
    .argument('<file...>', 'UTF-8 script files')
    .action(parseFiles);
}
