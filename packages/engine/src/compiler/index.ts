export { checkProject } from './checkProject';
export * from './compileProject';
export type { CompileProblem } from './SourceSet';
