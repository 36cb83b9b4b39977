import { writeFile } from 'node:fs/promises';

import { describeTextureError, TextureError } from '@spritefold/client/src/rendering';
import { type Command, InvalidArgumentError } from 'commander';

import { EXIT_STATUS_CODE_ERROR } from './exitStatus';
import { loadProject } from './loadProject';
import { runPackage } from './runPackage';

interface RunCommandOptions {
  ticks: number;
  screenshot?: string;
}

function parseTickCount(text: string): number {
  if (!/^\d+$/.test(text)) throw new InvalidArgumentError('It must be a whole number, 0 or more.');
  return Number(text);
}

async function runProject(
  path: string,
  options: RunCommandOptions,
  command: Command,
): Promise<void> {
  const gamePackage = await loadProject(path);
  const runOptions = {
    tickCount: options.ticks,
    takesScreenshot: options.screenshot !== undefined,
  };
  try {
    const { report, screenshot } = await runPackage(gamePackage, runOptions);
    if (options.screenshot && screenshot) await writeFile(options.screenshot, screenshot);
    console.log(JSON.stringify(report, undefined, 2));
    if (report.error) process.exitCode = EXIT_STATUS_CODE_ERROR;
  } catch (error) {
    if (!(error instanceof TextureError)) throw error;
    command.error(describeTextureError(error, gamePackage.project).message);
  }
}

export function addRunCommand(program: Command): void {
  program
    .command('run')
    .description('play a game without a screen, and print its final state as JSON')
    .argument('<project>', 'a package, or a directory that holds project.json')
    .requiredOption('--ticks <count>', 'how many ticks to run', parseTickCount)
    .option('--screenshot <path>', 'write the last frame as a PNG file')
    .action(runProject);
}
