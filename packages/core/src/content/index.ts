export * from './catalog';
export * from './news';
export * from './webUrl';
