const DEVELOPMENT_PATH_PATTERN = /^\/dev\/|\/(test|__tests__)\//;

/**
 * Returns those of `modulePaths` that are our own preview or test code. Metro gives each path from
 * the workspace root, with a leading slash.
 */
export function findDevelopmentModules(modulePaths: string[]): string[] {
  return modulePaths.filter(
    (modulePath) =>
      !modulePath.includes('/node_modules/') && DEVELOPMENT_PATH_PATTERN.test(modulePath),
  );
}
