export * from './DragHandle';
export * from './ImageCanvas';
export * from './ImageStage';
export * from './PauseButton';
export * from './stageDrawing';
export * from './stageLayout';
export * from './useAnimationFrames';
