export * from './drawCommands';
export * from './fakeHost';
export * from './GameDriver';
