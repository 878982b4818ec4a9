export * from './fold-text';
export * from './menu-cache';
export * from './menu-search';
export * from './menu-tree';
