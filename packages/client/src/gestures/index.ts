export * from './create-touch-input';
export type { GestureFeedback, GestureOutput, TouchInput, TouchSample } from './touch-input';
export * from './touch-tracker';
