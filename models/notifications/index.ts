export * from './notification';
export * from './deliveryLog';
