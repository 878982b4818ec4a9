import { beforeEach, describe, expect, it } from 'vitest';

import { TouchDriver } from '../../../../dev/fakes/touch-driver';

// The driver shows an 800×1000 window at scale 0.5, 100 points below the viewport's top edge.
let driver: TouchDriver;
beforeEach(() => {
  driver = new TouchDriver('touch');
});

function pressTwoFingers() {
  driver.pressFinger(100, 300, 0);
  driver.pressFinger(160, 300, 1);
}

describe('tap', () => {
  it('clicks at the mapped point on lift, with no delay', async () => {
    await driver.tapAt(60, 140);
    expect(driver.messages).toEqual([{ t: 'input', kind: 'tap', x: 120, y: 80 }]);
  });

  it('clicks where a slightly moving finger landed', () => {
    driver.pressFinger(60, 140);
    driver.moveFinger(66, 144);
    driver.liftFingers();
    expect(driver.messages).toEqual([{ t: 'input', kind: 'tap', x: 120, y: 80 }]);
  });

  it('sends nothing outside the window', async () => {
    await driver.tapAt(60, 99);
    expect(driver.messages).toEqual([]);
  });

  it('reaches a menu that extends past the window', async () => {
    driver.contentRect = { x: 0, y: -100, width: 800, height: 1100 };
    await driver.tapAt(60, 80);
    expect(driver.messages).toMatchObject([{ kind: 'tap', x: 120, y: -40 }]);
  });

  it('sends a double and a triple tap at the point of the first', async () => {
    await driver.tapAt(60, 140);
    await driver.tapAt(68, 146);
    await driver.tapAt(55, 132);
    expect(driver.messages).toEqual(Array(3).fill({ t: 'input', kind: 'tap', x: 120, y: 80 }));
    expect(driver.feedbackKinds).toEqual(['click', 'doubleClick', 'tripleClick']);
  });

  it('sends a quick tap 200 points from a double tap as a single click', async () => {
    await driver.tapAt(60, 140);
    await driver.tapAt(60, 140);
    await driver.tapAt(260, 140);
    expect(driver.messages.at(-1)).toMatchObject({ kind: 'tap', x: 520, y: 80 });
    expect(driver.feedbackKinds).toEqual(['click', 'doubleClick', 'click']);
  });

  it('sends a slow second tap at its own point', async () => {
    await driver.tapAt(60, 140);
    await driver.clock.advanceTime(400);
    await driver.tapAt(64, 140);
    expect(driver.messages.at(-1)).toMatchObject({ x: 128 });
  });
});

describe('long press', () => {
  it('right-clicks at 500 ms and sends nothing on lift', async () => {
    driver.pressFinger(60, 140);
    await driver.clock.advanceTime(500);
    driver.liftFingers();
    expect(driver.messages).toEqual([{ t: 'input', kind: 'rightClick', x: 120, y: 80 }]);
  });

  it('is a tap at 499 ms', async () => {
    driver.pressFinger(60, 140);
    await driver.clock.advanceTime(499);
    driver.liftFingers();
    await driver.clock.advanceTime(1000);
    expect(driver.listKinds()).toEqual(['tap']);
  });

  it('does not press into the context menu when the finger then slides', async () => {
    driver.pressFinger(60, 140);
    await driver.clock.advanceTime(600);
    await driver.slideFingers(50, 50);
    driver.liftFingers();
    expect(driver.listKinds()).toEqual(['rightClick']);
  });
});

describe('drag', () => {
  it('presses where the finger landed, moves, and releases where it lifted', async () => {
    driver.pressFinger(60, 140);
    await driver.slideFingers(100, 50);
    await driver.clock.advanceTime(1000);
    driver.liftFingers();
    expect(driver.listKinds()).toEqual(['down', 'move', 'up']);
    expect(driver.messages[0]).toMatchObject({ x: 120, y: 80 });
    expect(driver.messages.at(-1)).toMatchObject({ x: 320, y: 180 });
  });

  it('sends a flick that ends before a second finger could land', () => {
    driver.pressFinger(60, 140);
    driver.moveFinger(120, 140);
    driver.liftFingers();
    expect(driver.listKinds()).toEqual(['down', 'move', 'up']);
  });

  it('releases inside the window when the finger leaves it', async () => {
    driver.pressFinger(60, 140);
    await driver.slideFingers(0, -120);
    driver.liftFingers();
    expect(driver.messages.at(-1)).toMatchObject({ kind: 'up', x: 120, y: 0 });
  });

  it('sends nothing when it starts outside the window', async () => {
    driver.pressFinger(60, 50);
    await driver.slideFingers(0, 200);
    driver.liftFingers();
    expect(driver.messages).toEqual([]);
  });

  it('releases the button when cancelled, and ignores the rest of the gesture', async () => {
    driver.pressFinger(60, 140);
    await driver.slideFingers(100, 0);
    driver.input.cancelGesture();
    await driver.slideFingers(100, 0);
    driver.liftFingers();
    expect(driver.listKinds()).toEqual(['down', 'move', 'up']);
  });

  it('releases the button when a second finger lands', async () => {
    driver.pressFinger(60, 140);
    await driver.slideFingers(100, 0);
    driver.pressFinger(220, 140, 1);
    expect(driver.listKinds()).toEqual(['down', 'move', 'up']);
  });
});

describe('two fingers', () => {
  it('scrolls 200 window points for a 100-point pan at scale 0.5', async () => {
    pressTwoFingers();
    await driver.slideFingers(0, -100);
    await driver.clock.advanceTime(200);
    driver.liftFingers();
    await driver.clock.advanceTime(5000);
    expect(driver.sumScroll()).toEqual({ x: 0, y: -200 });
    expect(driver.messages[0]).toMatchObject({ t: 'scroll', x: 260, y: 400 });
  });

  it('keeps the fractions of a slow pan', async () => {
    driver.transform = { scale: 3, offset: { x: 0, y: 0 } };
    pressTwoFingers();
    await driver.slideFingers(0, 20);
    expect(driver.sumScroll().y).toBeCloseTo(20 / 3);
  });

  it('only scrolls when the second finger lands 40 ms after a moving first', async () => {
    driver.pressFinger(100, 300, 0);
    driver.moveFinger(100, 320, 0);
    await driver.clock.advanceTime(40);
    driver.pressFinger(160, 320, 1);
    await driver.slideFingers(0, 100);
    await driver.clock.advanceTime(600);
    driver.liftFingers();
    expect(driver.listKinds()).toEqual(['scroll']);
  });

  it('continues after a flick, slows down and stops', async () => {
    pressTwoFingers();
    await driver.slideFingers(0, 200);
    driver.liftFingers();
    await driver.clock.advanceTime(3000);
    const [secondToLast, last] = driver.messages.slice(-2);
    expect(driver.sumScroll().y).toBeGreaterThan(900);
    expect(last.deltaY).toBeLessThan(secondToLast.deltaY);
    expect(driver.clock.pendingTimerCount).toBe(0);
  });

  it('stops the momentum and clicks once at a tap that follows a pan', async () => {
    pressTwoFingers();
    await driver.slideFingers(0, 200);
    driver.liftFingers();
    await driver.clock.advanceTime(50);
    await driver.tapAt(300, 150);
    await driver.clock.advanceTime(3000);
    expect(driver.listKinds()).toEqual(['scroll', 'tap']);
    expect(driver.messages.at(-1)).toMatchObject({ x: 600, y: 100 });
  });

  it('ignores the finger that stays down after a pan', async () => {
    pressTwoFingers();
    await driver.slideFingers(0, 100);
    driver.liftFingers(1);
    await driver.slideFingers(80, 0);
    await driver.clock.advanceTime(600);
    driver.liftFingers();
    expect(driver.listKinds()).toEqual(['scroll']);
  });

  it('sends nothing for a pinch', async () => {
    pressTwoFingers();
    driver.moveFinger(220, 300, 1);
    await driver.slideFingers(0, 100);
    driver.liftFingers();
    expect(driver.messages).toEqual([]);
  });

  it('sends nothing for a two-finger tap', () => {
    pressTwoFingers();
    driver.liftFingers();
    expect(driver.messages).toEqual([]);
  });
});
