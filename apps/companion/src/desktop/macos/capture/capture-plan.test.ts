import { expect, it } from 'vitest';

import { findMovedSourceRect, planCapture } from './capture-plan';

const displayFrame = { x: -1920, y: 200, width: 1920, height: 1080 };
const window = {
  windowId: 1,
  processId: 10,
  layer: 0,
  alpha: 1,
  isOnScreen: true,
  frame: { x: -1800, y: 300, width: 400, height: 300 },
};

function createPlan({
  frame = window.frame,
  attachedWindows = [],
  otherWindows = [],
  simulator = null,
  contentRect = frame,
} = {}) {
  const target = { ...window, frame };
  return planCapture({
    snapshot: {
      window: target,
      simulator,
      onScreenWindows: [...attachedWindows, target, ...otherWindows],
    },
    attachedWindows,
    contentRect,
    display: { displayId: 2, frame: displayFrame, visibleFrame: displayFrame, pixelsPerPoint: 1 },
    resolutionLimit: {
      pixelsPerPoint: 3,
      decoderLimits: { maxWidth: 4096, maxHeight: 4096, maxPixelCount: 2 ** 24 },
    },
  });
}

it('gives the source rectangle relative to a display at a negative origin', () => {
  expect(createPlan().source).toEqual({
    display: {
      displayId: 2,
      processIds: [10],
      excludedWindowIds: [],
      sourceRect: { x: 120, y: 100, width: 400, height: 300 },
    },
  });
});

it('pads an odd size instead of scaling it', () => {
  const { source, geometry } = createPlan({ frame: { ...window.frame, width: 901, height: 703 } });
  expect(geometry.pixelSize).toEqual({ width: 902, height: 704 });
  expect(source.display.sourceRect).toMatchObject({ width: 902, height: 704 });
});

it('extends the picture to a menu, as far as the edge of the display', () => {
  const menu = {
    ...window,
    windowId: 2,
    layer: 101,
    frame: { x: -2000, y: 500, width: 300, height: 200 },
  };
  expect(createPlan({ attachedWindows: [menu] }).geometry).toMatchObject({
    windowSize: { width: 400, height: 300 },
    captureRect: { x: -120, y: 0, width: 520, height: 400 },
  });
});

it('keeps its plan when macOS adds the sharing indicator to the app', () => {
  const indicator = { ...window, windowId: 2, frame: { ...window.frame, width: 66, height: 20 } };
  expect(createPlan({ otherWindows: [indicator] })).toEqual(createPlan());
});

it("excludes the app's other windows and includes no other app", () => {
  const otherWindows = [
    { ...window, windowId: 2 },
    { ...window, windowId: 3, processId: 11 },
  ];
  expect(createPlan({ otherWindows }).source.display).toMatchObject({
    processIds: [10],
    excludedWindowIds: [2],
  });
});

it("includes a file panel's process", () => {
  const attachedWindows = [{ ...window, windowId: 2, processId: 12 }];
  expect(createPlan({ attachedWindows }).source.display.processIds).toEqual([10, 12]);
});

it('captures a window that crosses the edge of its display by itself', () => {
  expect(createPlan({ frame: { ...window.frame, x: -100 } }).source).toEqual({
    window: { windowId: 1 },
  });
});

it("crops a simulator to its device screen, without the emulator's toolbar", () => {
  const contentRect = { x: -1780, y: 330, width: 200, height: 250 };
  const attachedWindows = [
    { ...window, windowId: 2, frame: { x: -1400, y: 300, width: 60, height: 300 } },
  ];
  const { source } = createPlan({ simulator: { type: 'android' }, contentRect, attachedWindows });
  expect(source.display.sourceRect).toEqual({ x: 140, y: 130, width: 200, height: 250 });
});

it('keeps the stream for a move, and not for a resize', () => {
  const findRect = (changes) =>
    findMovedSourceRect(createPlan(), createPlan({ frame: { ...window.frame, ...changes } }));
  expect(findRect({ x: -1700 })).toMatchObject({ x: 220 });
  expect(findRect({ width: 500 })).toBeNull();
});
