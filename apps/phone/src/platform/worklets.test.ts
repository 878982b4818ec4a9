// Jest and the browser run worklets on the JavaScript thread, where any function can be called.
// A phone's UI thread can call only worklets, and sees only the values captured at import.
import * as client from '@remote-mac/client';

const isWorklet = (value) => typeof value === 'function' && '__workletHash' in value;

function listUnusableCaptures(worklet) {
  return Object.entries(worklet.__closure).flatMap(([name, value]) => {
    if (isWorklet(value)) return listUnusableCaptures(value);
    return value === undefined || typeof value === 'function' ? [name] : [];
  });
}

it.each([
  'applyPinchStep',
  'clampNumber',
  'computeMinimapThumb',
  'computePinchStep',
  'panToMinimapPoint',
  'trackTouches',
])('%s can run on the UI thread', (functionName) => {
  expect(isWorklet(client[functionName])).toBe(true);
  expect(listUnusableCaptures(client[functionName])).toEqual([]);
});
