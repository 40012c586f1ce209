export * from './details';
export * from './document';
export * from './rallies';
export * from './score';
export * from './view';
