import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const CLIENT_DIRECTORY = path.resolve(__dirname, '../../../client');

/** Without these the Expo CLI contacts Expo's servers. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export function resolveFromClient(request: string): string {
  return require.resolve(request, { paths: [CLIENT_DIRECTORY] });
}

/** Runs one of the `expo` package's executables in the client, and returns its standard output. */
export function runExpoExecutable(
  name: 'cli' | 'autolinking',
  args: string[],
  defaultEnvironment: NodeJS.ProcessEnv = {},
): string {
  return execFileSync(process.execPath, [resolveFromClient(`expo/bin/${name}`), ...args], {
    cwd: CLIENT_DIRECTORY,
    env: { ...defaultEnvironment, ...process.env, ...OFFLINE_ENVIRONMENT },
    encoding: 'utf8',
  });
}
