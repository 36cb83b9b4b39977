import { describePackageError, PackageError } from '@spritefold/core';
import { Command, CommanderError } from 'commander';

import { EXIT_STATUS_BAD_INPUT } from './exitStatus';
import { addExportCommand } from './exportCommand';
import { addParseCommand } from './parseCommand';
import { addRunCommand } from './runCommand';

function reportFailure(error: unknown): void {
  if (error instanceof CommanderError) {
    // Commander has printed its message, or the help that was asked for.
    if (error.exitCode === 0) return;
  } else if (error instanceof PackageError) {
    console.error(`${describePackageError(error)}\n${error.message}`);
  } else {
    const isFileError = error instanceof Error && 'syscall' in error;
    console.error(isFileError ? error.message : error);
  }
  process.exitCode = EXIT_STATUS_BAD_INPUT;
}

// npm runs scripts in the repository's root, and the paths are relative to where npm was started.
process.chdir(process.env.INIT_CWD ?? '.');

const program = new Command('npm run game --').exitOverride();
addRunCommand(program);
addParseCommand(program);
addExportCommand(program);
program.parseAsync().catch(reportFailure);
