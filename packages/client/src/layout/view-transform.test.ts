import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { computeScale } from './compute-scale';
import { computeContentRect } from './content-rect';
import { computeMinimapThumb, overflowsViewport, panToMinimapPoint } from './minimap';
import { clampTransform, computeContainScale, mapToViewport, mapToWindow } from './view-transform';
import { applyPinchStep, computeScaleRange } from './zoom';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 500 };
const VIEWPORT = { width: 400, height: 800 };

function createBounds(visibleSize, windowSize) {
  return { visibleSize, contentRect: { x: 0, y: 0, ...windowSize } };
}

const sizes = fc.record({
  width: fc.integer({ min: 100, max: 5120 }),
  height: fc.integer({ min: 100, max: 2880 }),
});
const fractions = fc.double({ min: 0, max: 1, noNaN: true });
const views = fc
  .record({
    layoutMode: fc.constantFrom('fitWidth', 'fitHeight', 'readable'),
    viewportSize: sizes,
    windowSize: sizes,
    zoom: fc.double({ min: 1, max: 4, noNaN: true }),
    offset: fc.record({
      x: fc.integer({ min: -9000, max: 9000 }),
      y: fc.integer({ min: -9000, max: 9000 }),
    }),
  })
  .map(({ layoutMode, viewportSize, windowSize, zoom, offset }) => {
    const bounds = createBounds(viewportSize, windowSize);
    const scale = computeScale(layoutMode, viewportSize, windowSize) * zoom;
    return { bounds, transform: clampTransform({ scale, offset }, bounds) };
  });

describe('computeScale', () => {
  it.each([
    ['fitWidth', { width: 800, height: 1000 }, 0.5],
    ['fitHeight', { width: 800, height: 1000 }, 0.8],
    ['readable', { width: 800, height: 1000 }, 1],
    ['readable', { width: 200, height: 120 }, 2],
  ])('%s for %j is %d', (layoutMode, windowSize, expectedScale) => {
    expect(computeScale(layoutMode, VIEWPORT, windowSize)).toBe(expectedScale);
  });
});

describe('touch mapping', () => {
  it('is (touch − offset) / scale', () => {
    const transform = { scale: 0.5, offset: { x: -20, y: 100 } };
    expect(mapToWindow({ x: 40, y: 140 }, transform)).toEqual({ x: 120, y: 80 });
  });

  it('maps a touch on any drawn point back to that point', () => {
    const property = fc.property(views, fractions, fractions, ({ bounds, transform }, u, v) => {
      const point = { x: u * bounds.contentRect.width, y: v * bounds.contentRect.height };
      const mappedPoint = mapToWindow(mapToViewport(point, transform), transform);
      expect(mappedPoint).toEqual({ x: expect.closeTo(point.x, 6), y: expect.closeTo(point.y, 6) });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('centers a window that fits, and leaves no gap beside one that does not', () => {
    const property = fc.property(views, ({ bounds, transform }) => {
      const leftGap = transform.offset.x;
      const rightGap =
        bounds.visibleSize.width - leftGap - bounds.contentRect.width * transform.scale;
      if (leftGap + rightGap >= 0) expect(leftGap).toBeCloseTo(rightGap, 6);
      else expect(Math.max(leftGap, rightGap)).toBeLessThan(1e-6);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('can bring each corner of any window on screen with the minimap', () => {
    const edges = fc.constantFrom(0, 1);
    const property = fc.property(views, edges, edges, ({ bounds, transform }, u, v) => {
      const corner = { x: u * bounds.contentRect.width, y: v * bounds.contentRect.height };
      const minimapPoint = { x: corner.x * 0.1, y: corner.y * 0.1 };
      const { x, y } = mapToViewport(
        corner,
        panToMinimapPoint(minimapPoint, transform.scale, bounds, 0.1),
      );
      expect(
        Math.min(x, y, bounds.visibleSize.width - x, bounds.visibleSize.height - y),
      ).toBeGreaterThan(-1e-6);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each([
    ['upright', { width: 402, height: 874 }, { width: 390, height: 756 }],
    ['on its side', { width: 874, height: 402 }, { width: 736, height: 369 }],
  ])('shows all four corners of a simulator %s', (_name, screenSize, viewportSize) => {
    const scale = computeContainScale(viewportSize, screenSize);
    expect(overflowsViewport(scale, viewportSize, screenSize)).toBe(false);
  });
});

describe('pinch', () => {
  const bounds = createBounds(VIEWPORT, { width: 800, height: 2000 });
  const scaleRange = computeScaleRange(0.5, bounds);
  const start = { scale: 0.5, offset: { x: 0, y: 0 } };
  const center = { x: 100, y: 200 };

  it('keeps the window point under the moving fingers', () => {
    const step = { previousCenter: center, center: { x: 120, y: 180 }, factor: 2 };
    const zoomed = applyPinchStep(start, step, scaleRange, bounds);
    expect(mapToWindow(step.center, zoomed)).toEqual({ x: 200, y: 400 });
  });

  it.each([
    ['the whole window is visible', 0.01, 0.4],
    ['four times actual size', 100, 4],
  ])('stops when %s', (_name, factor, expectedScale) => {
    const step = { previousCenter: center, center, factor };
    expect(applyPinchStep(start, step, scaleRange, bounds).scale).toBe(expectedScale);
  });
});

it('outlines the visible area on the minimap', () => {
  const bounds = createBounds(VIEWPORT, { width: 1000, height: 600 });
  const thumb = computeMinimapThumb({ scale: 1, offset: { x: -300, y: 100 } }, bounds, 0.1);
  expect(thumb).toEqual({ x: 30, y: 0, width: 40, height: 60 });
});

describe('computeContentRect', () => {
  const windowSize = { width: 901, height: 703 };

  it('leaves out the padding of an odd size', () => {
    const pixelSize = { width: 902, height: 704 };
    const geometry = { windowSize, pixelSize, captureRect: { x: 0, y: 0, ...pixelSize } };
    expect(computeContentRect(geometry)).toEqual({ x: 0, y: 0, ...windowSize });
  });

  it('includes a menu that extends past the window', () => {
    const captureRect = { x: -40, y: 0, width: 1100, height: 800 };
    const geometry = { windowSize, pixelSize: captureRect, captureRect };
    expect(computeContentRect(geometry)).toEqual(captureRect);
  });
});
