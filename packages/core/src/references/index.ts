export { findCodeMentions } from './codeMentions';
export { listCodeSources } from './codeSources';
export * from './findReferences';
export * from './isVariableUsed';
export * from './mediaUris';
export type { ResourceReference } from './resourceReference';
