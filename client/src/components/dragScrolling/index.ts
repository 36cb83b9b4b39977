export * from './getEdgeScrollSpeed';
export * from './useScrollPageIndex';
