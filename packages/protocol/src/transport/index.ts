export type { Channel } from './fragment';
export * from './secure-link';
