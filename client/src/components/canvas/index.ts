export * from './FloatingCard';
export * from './TouchCanvas';
export * from './Workspace';
