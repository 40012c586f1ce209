export * from './callables';
export * from './profile';
export * from './signIn';
export * from './username';
