export * from './compute-text-edit';
export * from './input-composer';
export * from './modifiers';
export * from './paste-shortcut';
