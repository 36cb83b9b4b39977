export { getProjectJsonSize } from './jsonSize';
export {
  assertFrameCount,
  assertImageFileSize,
  assertImageSize,
  assertProjectMediaSize,
  assertSoundFileSize,
} from './media';
export { validateProjectName, validateResourceName } from './names';
export { assertValidProject } from './project';
export { validateResourceCapacity } from './resources';
export * from './ValidationError';
export * from './validationMessages';
export { validateVariableName } from './variables';
