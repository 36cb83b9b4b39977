import { readFile } from 'node:fs/promises';

import { getErrorMessage } from '@spritefold/engine';
import { getSourceLine, parseProgram } from '@spritefold/script';
import type { Command } from 'commander';

import { EXIT_STATUS_CODE_ERROR } from './exitStatus';

async function parseFiles(paths: string[]): Promise<void> {
  for (const path of paths) {
    const source = new TextDecoder().decode(await readFile(path));
    const { problem } = parseProgram(source);
    if (!problem) continue;
    const { line } = getSourceLine(source, problem);
    console.log(`${path}:${line}: ${getErrorMessage(problem.code, problem.details)}`);
    process.exitCode = EXIT_STATUS_CODE_ERROR;
  }
}

export function addParseCommand(program: Command): void {
  program
    .command('parse')
    .description('print the first syntax error of each script file that has one')
    .argument('<file...>', 'UTF-8 script files')
    .action(parseFiles);
}
