import PQueue from 'p-queue';
import { pino } from 'pino';
import { describe, expect, it, vi } from 'vitest';

import { FakeDesktop } from '../../../../dev/fakes/desktop/fake-desktop';
import { FakeClock } from '../../../../dev/fakes/fake-clock';
import { waitUntil } from '../../../../dev/fakes/wait-until';
import { startStreamingHost, suspendCalls } from '../../test/test-host';
import { InputQueue } from './input-queue';

const createPointer = (kind, x, y, fields) => ({ t: 'input', kind, x, y, ...fields });
const createScroll = (x, deltaY) => ({ t: 'scroll', x, y: 100, deltaX: 0, deltaY });

function createQueue(windowName = 'editor') {
  const clock = new FakeClock();
  const desktop = new FakeDesktop({ clock });
  desktop.editor.setText('');
  const executor = new PQueue({ concurrency: 1 });
  const refusals = [];
  const queue = new InputQueue({
    context: { desktop, clock, logger: pino({ enabled: false }) },
    executor,
    window: desktop[windowName].getInfo(),
    getGeometryGeneration: () => 3,
    onRefused: (code, inputEpoch) => refusals.push({ code, inputEpoch }),
  });
  async function runInput(...messages) {
    for (const message of messages) queue.enqueueInput(message);
    await executor.onIdle();
  }
  /** As "type x,y", followed by "×count" for a repeated click. */
  function listPointerEvents() {
    return desktop.inputLog
      .filter(({ kind }) => kind === 'pointer')
      .map(({ type, point, clickCount }) => {
        return `${type} ${point.x},${point.y}${clickCount > 1 ? ` ×${clickCount}` : ''}`;
      });
  }
  return { clock, desktop, queue, refusals, runInput, listPointerEvents };
}

describe('pointer', () => {
  it('sends a right-click with its modifiers', async () => {
    const { desktop, runInput } = createQueue();
    await runInput(createPointer('rightClick', 50, 60, { modifiers: ['shift'] }));
    const press = { point: { x: 50, y: 60 }, button: 'right', modifiers: ['shift'] };
    expect(desktop.inputLog).toMatchObject([
      { type: 'down', ...press },
      { type: 'up', ...press },
    ]);
  });

  it('sends a double-click, then a single click for a quick tap 200 points away', async () => {
    const { runInput, listPointerEvents } = createQueue();
    await runInput(
      createPointer('tap', 100, 100),
      createPointer('tap', 106, 97),
      createPointer('tap', 300, 100),
    );
    expect(listPointerEvents().filter((event) => event.startsWith('down'))).toEqual([
      'down 100,100',
      'down 100,100 ×2',
      'down 300,100',
    ]);
  });

  it('counts clicks by their arrival, not by their injection', async () => {
    const { clock, desktop, queue, runInput, listPointerEvents } = createQueue();
    const { resumeCalls } = suspendCalls(desktop, 'focusWindow');
    queue.enqueueInput(createPointer('tap', 100, 100));
    await clock.advanceTime(501);
    resumeCalls();
    await runInput(createPointer('tap', 100, 100));
    expect(listPointerEvents().at(-1)).toBe('up 100,100');
  });

  it('sends one click for a tap that follows a scroll', async () => {
    const { runInput, listPointerEvents } = createQueue();
    await runInput(
      createPointer('tap', 100, 100),
      createScroll(100, 5),
      createPointer('tap', 104, 100),
    );
    expect(listPointerEvents().slice(2)).toEqual(['down 104,100', 'up 104,100']);
  });

  it('keeps the points of quick taps on a simulator', async () => {
    const { runInput, listPointerEvents } = createQueue('simulator');
    await runInput(createPointer('tap', 100, 100), createPointer('tap', 110, 100));
    expect(listPointerEvents().slice(2)).toEqual(['down 110,100', 'up 110,100']);
  });

  it('coalesces the waiting moves of a drag, and keeps its press and release', async () => {
    const { runInput, listPointerEvents } = createQueue();
    await runInput(
      createPointer('down', 10, 50),
      ...[20, 30, 40].map((x) => createPointer('move', x, 50)),
      createPointer('up', 45, 50),
    );
    expect(listPointerEvents()).toEqual(['down 10,50', 'move 40,50', 'up 45,50']);
  });

  it('adds up waiting scrolls at one point, fractions included', async () => {
    const { desktop, runInput } = createQueue();
    await runInput(
      createScroll(100, 1),
      createScroll(100, 99.25),
      createScroll(100, 100.5),
      createScroll(200, 7),
    );
    expect(desktop.inputLog.map(({ delta }) => delta.y)).toEqual([1, 199.75, 7]);
  });

  it('drops a press of a stale geometry, and the release that belongs to it', async () => {
    const { desktop, runInput } = createQueue();
    await runInput(
      createPointer('tap', 10, 50, { geometryGeneration: 2 }),
      createPointer('down', 10, 50, { geometryGeneration: 2 }),
      createPointer('up', 10, 50, { geometryGeneration: 2 }),
    );
    expect(desktop.inputLog).toEqual([]);
  });

  it('never drops the release of a held button', async () => {
    const { runInput, listPointerEvents } = createQueue();
    await runInput(
      createPointer('down', 10, 50, { geometryGeneration: 3 }),
      createPointer('up', 20, 50, { geometryGeneration: 2 }),
    );
    expect(listPointerEvents()).toEqual(['down 10,50', 'up 20,50']);
  });

  it('releases a held button before the next press', async () => {
    const { runInput, listPointerEvents } = createQueue();
    await runInput(createPointer('down', 10, 50), createPointer('down', 200, 50));
    expect(listPointerEvents()).toEqual(['down 10,50', 'up 10,50', 'down 200,50']);
  });

  it('skips a hover over a point that the window does not own', async () => {
    const { desktop, refusals, runInput } = createQueue();
    await runInput(createPointer('move', -50, -50), { t: 'text', s: 'a' });
    expect(desktop.inputLog).toMatchObject([{ kind: 'text' }]);
    expect(refusals).toEqual([]);
  });
});

describe('keyboard', () => {
  it('applies each step of a composition', async () => {
    const { desktop, runInput } = createQueue();
    await runInput(
      { t: 'text', s: 'ㅎ' },
      { t: 'text', s: '하', deleteCount: 1 },
      { t: 'text', s: '한', deleteCount: 1 },
    );
    expect(desktop.editor.text).toBe('한');
  });

  it('types 2,000 mixed-script characters in order before the tap behind them', async () => {
    const { desktop, runInput } = createQueue();
    const focusWindow = vi.spyOn(desktop, 'focusWindow');
    const text = `x= --flag "a" 'b'  héllo 你好 שלום 👍🏽\tПривет, мир!\n`.repeat(40);
    await runInput({ t: 'text', s: text }, createPointer('tap', 100, 100));

    expect(desktop.editor.text).toBe(text);
    expect(desktop.inputLog.slice(-3).map(({ kind }) => kind)).toEqual([
      'key',
      'pointer',
      'pointer',
    ]);
    // Two text chunks and two keys for each line, then the tap.
    expect(focusWindow).toHaveBeenCalledTimes(40 * 4 + 1);
  });

  it('passes keys and modifiers on unchanged', async () => {
    const { desktop, runInput } = createQueue('terminal');
    await runInput({ t: 'key', key: 'c', modifiers: ['control'] }, { t: 'key', key: 'Escape' });
    expect(desktop.inputLog).toMatchObject([
      { key: 'c', modifiers: ['control'] },
      { key: 'Escape', modifiers: [] },
    ]);
  });

  it('stops in the middle of a text when another window takes the focus', async () => {
    const { desktop, refusals, runInput } = createQueue();
    desktop.editor.events.once('contentChanged', () => (desktop.shouldFailFocus = true));
    await runInput({ t: 'text', s: 'a'.repeat(200) });
    expect(desktop.editor.text).toBe('a'.repeat(64));
    expect(refusals).toEqual([{ code: 'FOCUS_FAILED', inputEpoch: 1 }]);
  });
});

describe('refusal', () => {
  it.each([
    createPointer('tap', 10, 50),
    createScroll(100, 5),
    { t: 'text', s: '', deleteCount: 1 },
    { t: 'key', key: 'Enter' },
    { t: 'simulator.home' },
  ])('injects no $t into a window that is covered', async (message) => {
    const { desktop, runInput } = createQueue('simulator');
    desktop.shouldFailFocus = true;
    await runInput(message);
    expect(desktop.inputLog).toEqual([]);
  });

  it('discards the input and the commands behind a failure', async () => {
    const { desktop, queue, refusals, runInput } = createQueue();
    queue.enqueueInput(createPointer('tap', -50, -50));
    const command = queue.enqueueCommand(async () => 'ran').catch((error) => error.code);
    await runInput({ t: 'text', s: 'rm -rf' });
    expect(await command).toBe('FOCUS_FAILED');
    expect(desktop.inputLog).toEqual([]);
    expect(refusals).toHaveLength(1);
  });

  it('discards everything when the queue overflows', async () => {
    const { desktop, refusals, runInput } = createQueue();
    await runInput(...Array.from({ length: 4098 }, () => ({ t: 'key', key: 'a' })));
    expect(desktop.inputLog).toEqual([]);
    expect(refusals).toEqual([{ code: 'INPUT_QUEUE_FULL', inputEpoch: 1 }]);
  });

  it('bounds the queued text', async () => {
    const { refusals, runInput } = createQueue();
    await runInput(...Array.from({ length: 258 }, () => ({ t: 'text', s: 'a'.repeat(16_384) })));
    expect(refusals).toEqual([{ code: 'INPUT_QUEUE_FULL', inputEpoch: 1 }]);
  });

  it('drops input that was sent before the phone learned of the refusal', async () => {
    const { host, phone, desktop } = await startStreamingHost();
    await host.sendInput(phone, createPointer('tap', -50, -50, { inputEpoch: 0 }));
    await host.sendInput(
      phone,
      { t: 'text', s: 'old', inputEpoch: 0 },
      { t: 'text', s: 'new', inputEpoch: 1 },
    );
    expect(desktop.editor.text).toBe('new');
  });
});

describe('disconnection', () => {
  it('releases a button that is held with a modifier', async () => {
    const { host, phone, desktop } = await startStreamingHost();
    await host.sendInput(phone, createPointer('down', 10, 50, { modifiers: ['shift'] }));
    expect(desktop.heldButtons.size).toBe(1);
    await host.dropConnection(phone);
    expect(desktop.heldButtons.size).toBe(0);
  });

  it('releases a press that was still being injected', async () => {
    const { desktop, queue, runInput } = createQueue();
    const { spy, resumeCalls } = suspendCalls(desktop, 'sendPointer');
    queue.enqueueInput(createPointer('down', 10, 50));
    await waitUntil('the press is running', () => spy.mock.calls.length > 0);
    queue.close();
    resumeCalls();
    await runInput();
    expect(desktop.heldButtons.size).toBe(0);
  });

  it('stops repeated backspaces', async () => {
    const { desktop, queue, runInput } = createQueue();
    desktop.editor.events.once('contentChanged', () => queue.close());
    await runInput({ t: 'text', s: '', deleteCount: 50 }, { t: 'key', key: 'Backspace' });
    expect(desktop.inputLog).toHaveLength(1);
  });
});

it('passes simulator commands on, with waiting pinch moves coalesced', async () => {
  const { desktop, runInput } = createQueue('simulator');
  await runInput(
    { t: 'simulator.rotate', orientation: 'landscape' },
    { t: 'simulator.pinch', phase: 'begin', scale: 1 },
    { t: 'simulator.pinch', phase: 'move', scale: 1.2 },
    { t: 'simulator.pinch', phase: 'move', scale: 1.4 },
    { t: 'simulator.pinch', phase: 'end', scale: 1.4 },
  );
  expect(desktop.inputLog.map(({ command }) => command)).toEqual([
    { type: 'rotate', orientation: 'landscape' },
    { type: 'pinch', phase: 'begin', scale: 1 },
    { type: 'pinch', phase: 'move', scale: 1.4 },
    { type: 'pinch', phase: 'end', scale: 1.4 },
  ]);
});
