import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { computeViewBounds, ViewPlanner } from './view-planner';
import { mapToViewport } from './view-transform';

const VIEWPORT = { width: 400, height: 800 };
const IDENTITY = { scale: 1, offset: { x: 0, y: 0 } };

function createLayout({
  windowSize = VIEWPORT,
  overflow = {},
  keyboardHeight = null,
  scale = 1,
} = {}) {
  const contentRect = { x: 0, y: 0, ...windowSize, ...overflow };
  const obstruction = { keyboardHeight, controlsHeight: 100 };
  const bounds = computeViewBounds(VIEWPORT, windowSize, contentRect, obstruction);
  return { windowSize, bounds, scale, isKeyboardOpen: keyboardHeight !== null };
}

describe('keyboard', () => {
  const typingLayout = createLayout({ keyboardHeight: 300 });

  it('lifts the bottom edge of the window above the toolbar before any tap', () => {
    const transform = new ViewPlanner(createLayout()).planTransform(IDENTITY, typingLayout);
    expect(transform.offset.y).toBe(-400);
  });

  it('lifts a low tap above the toolbar', () => {
    const planner = new ViewPlanner(createLayout());
    planner.recordPress({ x: 200, y: 600 });
    expect(planner.planTransform(IDENTITY, typingLayout).offset.y).toBe(-240);
  });

  it('does not move a tap that stays visible', () => {
    const planner = new ViewPlanner(createLayout());
    planner.recordPress({ x: 200, y: 100 });
    expect(planner.planTransform(IDENTITY, typingLayout)).toEqual(IDENTITY);
  });

  it('moves back when the keyboard closes', () => {
    const planner = new ViewPlanner(createLayout());
    const shifted = planner.planTransform(IDENTITY, typingLayout);
    expect(planner.planTransform(shifted, createLayout())).toEqual(IDENTITY);
  });
});

describe('a menu that extends past the window', () => {
  it('is brought on screen and above the toolbar, on any side', () => {
    const margins = fc.integer({ min: 0, max: 400 });
    const property = fc.property(margins, margins, margins, margins, (left, top, right, bottom) => {
      fc.pre(left + top + right + bottom > 0);
      const overflow = { x: -left, y: -top, width: 400 + left + right, height: 800 + top + bottom };
      const planner = new ViewPlanner(createLayout());
      const transform = planner.planTransform(IDENTITY, createLayout({ overflow }));
      const start = mapToViewport({ x: -left, y: -top }, transform);
      const end = mapToViewport({ x: 400 + right, y: 800 + bottom }, transform);
      if (left > 0) expect(start.x).toBeGreaterThan(-1e-6);
      if (top > 0) expect(start.y).toBeGreaterThan(-1e-6);
      if (right > 0) expect(end.x).toBeLessThan(400 + 1e-6);
      if (bottom > 0) expect(end.y).toBeLessThan(700 + 1e-6);
    });
    fc.assert(property, { seed: 20270110, numRuns: 300 });
  });

  it('gives the zoom and pan back when it closes', () => {
    const windowSize = { width: 1000, height: 1000 };
    const panned = { scale: 1, offset: { x: -600, y: -200 } };
    const planner = new ViewPlanner(createLayout({ windowSize }));
    const revealed = planner.planTransform(
      panned,
      createLayout({ windowSize, overflow: { width: 1200 } }),
    );
    expect(revealed.scale).toBeLessThan(1);
    expect(planner.planTransform(revealed, createLayout({ windowSize }))).toEqual(panned);
  });

  it('does not undo a pinch', () => {
    const menuLayout = createLayout({ overflow: { width: 600 } });
    const planner = new ViewPlanner(createLayout());
    planner.planTransform(IDENTITY, menuLayout);
    const pinched = { scale: 2, offset: { x: -100, y: -100 } };
    expect(planner.planTransform(pinched, { ...menuLayout, scale: 2 })).toEqual(pinched);
  });
});

it('starts an overflowing window at its top-left corner', () => {
  const windowSize = { width: 800, height: 1000 };
  const fitted = { scale: 0.5, offset: { x: 0, y: 150 } };
  const planner = new ViewPlanner(createLayout({ windowSize, scale: 0.5 }));
  expect(planner.planTransform(fitted, createLayout({ windowSize }))).toEqual(IDENTITY);
});

it('pans to keep the trackpad pointer on screen', () => {
  const planner = new ViewPlanner(createLayout({ windowSize: { width: 1000, height: 800 } }));
  expect(planner.followPointer(IDENTITY, { x: 500, y: 400 }).offset).toEqual({ x: -140, y: 0 });
});
