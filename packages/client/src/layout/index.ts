export * from './compute-scale';
