export * from './FloatingCard';
export * from './FrameScheduler';
export * from './TouchCanvas';
export * from './usePictureView';
export * from './Workspace';
