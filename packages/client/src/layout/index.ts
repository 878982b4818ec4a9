export * from './compute-scale';
export * from './content-rect';
export * from './minimap';
export * from './view-planner';
export * from './view-transform';
export * from './zoom';
