export { SLUG_PATTERN } from '../catalog/slug.pipe';
export { runCommand } from '../commands/runCommand';
export { loadEnvironment } from '../config/environment';
export * from './replaceContent';
