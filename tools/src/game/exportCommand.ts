import { writeFile } from 'node:fs/promises';
import { extname } from 'node:path';

import {
  describeMissingSinglePage,
  type ExportFormat,
  type ExportPlan,
  planExport,
  writeExport,
} from '@spritefold/client/src/services/packages/exportPlan';
import {
  createMemoryFile,
  type GamePackage,
  type RandomAccessFile,
  readAllBytes,
} from '@spritefold/core';
import type { CompileProblem } from '@spritefold/engine';
import type { Command } from 'commander';

import { EXIT_STATUS_CODE_ERROR } from './exitStatus';
import { loadProject } from './loadProject';
import { verifyMedia } from './verifyMedia';

const FORMATS_BY_EXTENSION = new Map<string, ExportFormat>([
  ['.zip', 'package'],
  ['.html', 'singlePage'],
]);

async function readMedia({ mediaFiles }: GamePackage): Promise<ExportPlan['mediaFiles']> {
  const files = new Map<string, RandomAccessFile>();
  for (const [fileUri, file] of mediaFiles) {
    files.set(fileUri, createMemoryFile(await readAllBytes(file)));
  }
  return files;
}

function formatProblem(problem: CompileProblem): string {
  const { objectName, roomName, scriptName, eventLabel, actionLabel, line, message } = problem;
  const labels = [objectName, roomName, scriptName, eventLabel, actionLabel].filter(Boolean);
  return `${labels.join(' › ')}, line ${line}: ${message}`;
}

async function exportProject(
  path: string,
  outputPath: string,
  _options: unknown,
  command: Command,
): Promise<void> {
  const format = FORMATS_BY_EXTENSION.get(extname(outputPath).toLowerCase());
  if (!format) command.error(`error: output '${outputPath}' must end in .zip or .html`);

  const gamePackage = await loadProject(path);
  await verifyMedia(gamePackage);
  const plan = planExport(gamePackage.project, await readMedia(gamePackage));
  for (const problem of plan.problems) console.error(formatProblem(problem));
  if (format === 'singlePage' && !plan.singlePage) {
    console.error(describeMissingSinglePage(plan));
    process.exitCode = EXIT_STATUS_CODE_ERROR;
    return;
  }
  if (!plan.packagePage) console.error('The package can be imported, but has no index.html.');
  if (plan.needsWebHost) console.error('The game is too large to play without a web server.');

  const chunks: Uint8Array[] = [];
  await writeExport(plan, format, (chunk) => void chunks.push(chunk));
  await writeFile(outputPath, chunks);
}

export function addExportCommand(program: Command): void {
  program
    .command('export')
    .description('write a game package, or a single web page')
    .argument('<project>', 'a package, or a directory that holds project.json')
    .argument('<output>', 'the .zip or .html file to write')
    .action(exportProject);
}
