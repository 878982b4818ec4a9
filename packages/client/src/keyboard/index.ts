export * from './compute-text-edit';
export * from './input-composer';
export * from './modifiers';
