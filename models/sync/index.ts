export * from './callables';
export * from './clock';
export * from './edits';
export * from './outbox';
export * from './record';
export * from './server';
export * from './view';
