import { beforeEach, expect, it } from 'vitest';

import { TouchDriver } from '../../../../dev/fakes/touch-driver';

// The pointer starts at (400, 500) in an 800×1000 window at scale 0.5.
let driver: TouchDriver;
beforeEach(() => {
  driver = new TouchDriver('trackpad');
  driver.pressFinger(20, 20);
});

it('moves the pointer by the distance of the finger, without pressing', async () => {
  await driver.slideFingers(50, 30);
  driver.liftFingers();
  expect(driver.pointer).toEqual({ x: 500, y: 560 });
  expect(driver.listKinds()).toEqual(['move']);
});

it('keeps the pointer inside the window', async () => {
  await driver.slideFingers(900, 0);
  expect(driver.pointer).toEqual({ x: 799, y: 500 });
});

it('clicks at the pointer wherever the finger taps', async () => {
  await driver.slideFingers(50, 30);
  driver.liftFingers();
  await driver.tapAt(300, 10);
  expect(driver.messages.at(-1)).toEqual({ t: 'input', kind: 'tap', x: 500, y: 560 });
});

it('drags after a hold', async () => {
  await driver.clock.advanceTime(500);
  await driver.slideFingers(50, 0);
  driver.liftFingers();
  expect(driver.listKinds()).toEqual(['down', 'move', 'up']);
  expect(driver.messages.at(-1)).toMatchObject({ x: 500, y: 500 });
});

it('right-clicks when a hold lifts without moving', async () => {
  await driver.clock.advanceTime(500);
  driver.liftFingers();
  expect(driver.messages).toEqual([{ t: 'input', kind: 'rightClick', x: 400, y: 500 }]);
});

it('right-clicks on a two-finger tap', () => {
  driver.pressFinger(80, 20, 1);
  driver.liftFingers();
  expect(driver.listKinds()).toEqual(['rightClick']);
});

it('scrolls at the pointer', async () => {
  driver.pressFinger(80, 20, 1);
  await driver.slideFingers(0, 100);
  expect(driver.messages[0]).toMatchObject({ t: 'scroll', x: 400, y: 500 });
});

it('clicks inside a window that shrank under the pointer', () => {
  driver.contentRect = { x: 0, y: 0, width: 300, height: 300 };
  driver.liftFingers();
  expect(driver.messages).toMatchObject([{ kind: 'tap', x: 299, y: 299 }]);
});
