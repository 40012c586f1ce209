export * from './callables';
export * from './entitlement';
export * from './products';
