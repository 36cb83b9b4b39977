export * from './actionEdits';
export { cloneAction } from './clones';
export { addEvent, changeEventTrigger, removeEvent } from './eventEdits';
export * from './frameEdits';
export * from './instanceEdits';
export { setInstanceVariable } from './instanceVariableEdits';
export * from './projectEdits';
export * from './resourceEdits';
export * from './resourceNames';
