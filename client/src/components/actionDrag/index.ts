export * from './ActionDragProvider';
export * from './DragSource';
export * from './dropSlots';
