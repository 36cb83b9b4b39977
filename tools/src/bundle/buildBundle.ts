import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import {
  CLIENT_DIRECTORY,
  type Platform,
  resolveFromClient,
  runExpoExecutable,
} from './clientProject';
import { findDevelopmentModules } from './developmentModules';

/** These bundles are only checked, never shipped, so a reserved host name will do. */
const DEFAULT_ENVIRONMENT = { EXPO_PUBLIC_CONTENT_URL: 'https://content.invalid' };

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function bundleJavaScript(platform: Platform, bundlePath: string, sourceMapPath: string): void {
  const args = [
    'export:embed',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--entry-file=${path.join(CLIENT_DIRECTORY, 'index.js')}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ];
  runExpoExecutable('cli', args, DEFAULT_ENVIRONMENT);
}

function assertNoDevelopmentModules(sourceMapPath: string): void {
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const modulePaths = findDevelopmentModules(sourceMap.sources);
  if (modulePaths.length > 0) {
    throw new Error(`${sourceMapPath} lists development modules: ${modulePaths.join(', ')}`);
  }
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const hermescPath = resolveFromClient(
    `hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
  );
  execFileSync(hermescPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
}

/** Builds the release bundle of `platform`, and returns the path of its bytecode. */
export function buildBundle(platform: Platform): string {
  const outputDirectory = path.join(CLIENT_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  bundleJavaScript(platform, bundlePath, sourceMapPath);
  assertNoDevelopmentModules(sourceMapPath);
  compileBytecode(bundlePath, bytecodePath);
  return bytecodePath;
}
