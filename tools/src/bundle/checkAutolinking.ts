import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { CLIENT_DIRECTORY, type Platform, PLATFORMS, runExpoExecutable } from './clientProject';

const NODE_MODULES_DIRECTORIES = [
  path.join(CLIENT_DIRECTORY, 'node_modules'),
  path.join(CLIENT_DIRECTORY, '../node_modules'),
];

/** Every library with native code for both platforms has one of these. */
const GRADLE_FILE_PATHS = [
  'android/build.gradle',
  'android/build.gradle.kts',
  'platforms/android/build.gradle',
];

function hasNativeCode(packageName: string): boolean {
  return NODE_MODULES_DIRECTORIES.some((directory) =>
    GRADLE_FILE_PATHS.some((filePath) => existsSync(path.join(directory, packageName, filePath))),
  );
}

function listNativeDependencies(): string[] {
  const manifest: { dependencies: Record<string, string> } = JSON.parse(
    readFileSync(path.join(CLIENT_DIRECTORY, 'package.json'), 'utf8'),
  );
  return Object.keys(manifest.dependencies).filter(hasNativeCode);
}

/** Runs the two commands from which Gradle and CocoaPods take their lists of libraries. */
function listLinkedPackages(platform: Platform): string[] {
  const options = ['--json', '--platform', platform];
  const reactNativeConfig: { dependencies: Record<string, unknown> } = JSON.parse(
    runExpoExecutable('autolinking', ['react-native-config', ...options]),
  );
  const expoConfig: { modules: { packageName: string }[] } = JSON.parse(
    runExpoExecutable('autolinking', ['resolve', ...options]),
  );
  return [
    ...Object.keys(reactNativeConfig.dependencies),
    ...expoConfig.modules.map(({ packageName }) => packageName),
  ];
}

const nativeDependencies = listNativeDependencies();
for (const platform of PLATFORMS) {
  const linkedPackages = listLinkedPackages(platform);
  const unlinkedPackages = nativeDependencies.filter((name) => !linkedPackages.includes(name));
  if (unlinkedPackages.length > 0) {
    throw new Error(`Autolinking for ${platform} omits ${unlinkedPackages.join(', ')}`);
  }
  console.log(`${platform}: all ${nativeDependencies.length} native dependencies are linked`);
}
