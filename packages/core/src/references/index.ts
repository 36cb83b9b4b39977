export { findCodeMentions } from './codeMentions';
export * from './findReferences';
export * from './mediaUris';
export type { ResourceReference } from './resourceReference';
