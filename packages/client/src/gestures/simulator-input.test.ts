import { beforeEach, expect, it } from 'vitest';

import { TouchDriver } from '../../../../dev/fakes/touch-driver';

let driver: TouchDriver;
beforeEach(() => {
  driver = new TouchDriver('simulator');
  driver.pressFinger(100, 300);
});

it('sends the touch as the finger lands', () => {
  expect(driver.messages).toEqual([{ t: 'input', kind: 'down', x: 200, y: 400 }]);
});

it('holds the touch through a long press', async () => {
  await driver.clock.advanceTime(2000);
  driver.liftFingers();
  expect(driver.listKinds()).toEqual(['down', 'up']);
});

it('sends a two-finger pan as a drag', async () => {
  driver.pressFinger(160, 300, 1);
  await driver.slideFingers(0, -100);
  driver.liftFingers();
  expect(driver.listKinds()).toEqual(['down', 'move', 'up']);
  expect(driver.messages.at(-1)).toMatchObject({ x: 200, y: 200 });
});

it('releases the touch and sends a pinch when the fingers spread', () => {
  driver.pressFinger(160, 300, 1);
  driver.moveFinger(200, 300, 1);
  driver.moveFinger(300, 300, 1);
  driver.liftFingers();
  expect(driver.messages.slice(-4)).toMatchObject([
    { kind: 'up' },
    { t: 'simulator.pinch', phase: 'begin', scale: 1 },
    { t: 'simulator.pinch', phase: 'move', scale: 2 },
    { t: 'simulator.pinch', phase: 'end', scale: 2 },
  ]);
});

it('releases the touch once when cancelled', async () => {
  driver.input.cancelGesture();
  await driver.slideFingers(50, 0);
  driver.liftFingers();
  expect(driver.messages).toMatchObject([{ kind: 'down' }, { kind: 'up' }]);
});
