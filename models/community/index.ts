export * from './comments';
export * from './mergePages';
export * from './players';
export * from './posts';
export * from './relations';
export * from './reports';
