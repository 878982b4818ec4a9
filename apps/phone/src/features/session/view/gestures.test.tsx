import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { renderSession } from '../../../../test/render-session';

const HIDDEN = { includeHiddenElements: true };

/**
 * iOS reports the fingers that land or lift together in one event. Android reports each in its
 * own, and on both a lifted finger is still in `allTouches`.
 */
async function renderWithTouches(options = {}) {
  const setup = await renderSession(options);
  const manager = { fail: jest.fn() };
  const activeTouches = new Map();

  async function sendEvent(handlerName, changedTouches) {
    for (const touch of changedTouches) activeTouches.set(touch.id, touch);
    const allTouches = [...activeTouches.values()];
    if (/Up|Cancelled/.test(handlerName))
      changedTouches.forEach(({ id }) => activeTouches.delete(id));
    const event = { changedTouches, allTouches, numberOfTouches: activeTouches.size };
    await setup.applyChange(() =>
      getByGestureTestId('window-gesture').handlers[handlerName](event, manager),
    );
  }

  async function sendPerPlatform(handlerName, touches) {
    const batches = Platform.OS === 'ios' ? [touches] : touches.map((touch) => [touch]);
    for (const batch of batches) await sendEvent(handlerName, batch);
  }

  const createTouches = (points) => points.map(([x, y], id) => ({ id, x, y }));
  const fingers = {
    pressAt: (...points) => sendPerPlatform('onTouchesDown', createTouches(points)),
    moveTo: (...points) => sendEvent('onTouchesMove', createTouches(points)),
    liftAll: () => sendPerPlatform('onTouchesUp', [...activeTouches.values()]),
    cancelAll: () => sendEvent('onTouchesCancelled', [...activeTouches.values()]),
    async tapAt(point) {
      await fingers.pressAt(point);
      await fingers.liftAll();
    },
  };
  return { ...setup, fingers, manager };
}

beforeEach(() => {
  useKeyboardState.mockImplementation((selector) => selector({ height: 0 }));
});

it('clicks at the mapped point, and resets the native gesture', async () => {
  const { fingers, listInput, manager } = await renderWithTouches();
  await fingers.tapAt([60, 190]);
  expect(listInput()).toMatchObject([{ kind: 'tap', x: 120, y: 80, geometryGeneration: 1 }]);
  expect(manager.fail).toHaveBeenCalledTimes(1);
});

it('calls only worklets on the UI thread', async () => {
  // Jest has one thread, so a call that would crash the phone's UI thread succeeds here.
  function listPlainFunctions(worklet) {
    return Object.entries(worklet.__closure).flatMap(([name, value]) => {
      if (typeof value !== 'function' || /^(scheduleOnRN|withTiming|on[A-Z].*)$/.test(name))
        return [];
      return value.__workletHash ? listPlainFunctions(value) : [name];
    });
  }
  const { pressControl } = await renderSession({ settings: { defaultLayout: 'readable' } });
  await pressControl('Hide toolbar');
  const handlers = ['window-gesture', 'minimap-gesture', 'handle-gesture']
    .flatMap((testId) => Object.entries(getByGestureTestId(testId).handlers))
    .filter(([name]) => name.startsWith('on'));
  expect(handlers.length).toBeGreaterThan(4);
  expect(handlers.flatMap(([, handler]) => listPlainFunctions(handler))).toEqual([]);
});

it('right-clicks on a long press, with a label and a haptic', async () => {
  const { fingers, listInput, services, advanceTime } = await renderWithTouches();
  await fingers.pressAt([60, 190]);
  await advanceTime(600);
  await fingers.liftAll();
  expect(listInput()).toMatchObject([{ kind: 'rightClick', x: 120, y: 80 }]);
  expect(screen.getByText('Right-click', HIDDEN)).toBeOnTheScreen();
  expect(services.haptics).toEqual(['impact']);
});

it('releases a drag that the system cancels', async () => {
  const { fingers, listInput, advanceTime } = await renderWithTouches();
  await fingers.pressAt([60, 190]);
  await advanceTime(100);
  await fingers.moveTo([160, 190]);
  await fingers.cancelAll();
  expect(listInput()).toMatchObject([{ kind: 'down' }, { kind: 'move' }, { kind: 'up', x: 320 }]);
});

it('does not click for a cancelled touch', async () => {
  const { fingers, listInput } = await renderWithTouches();
  await fingers.pressAt([60, 190]);
  await fingers.cancelAll();
  expect(listInput()).toEqual([]);
});

it('does not continue a drag on the next connection', async () => {
  const { fingers, listInput, host, applyChange, advanceTime } = await renderWithTouches();
  await fingers.pressAt([60, 190]);
  await advanceTime(100);
  await fingers.moveTo([160, 190]);
  await applyChange(() => host.closeConnection());
  await advanceTime(1000);
  await fingers.moveTo([200, 190]);
  await fingers.liftAll();
  expect(host.listMessages('session.resume')).toHaveLength(1);
  expect(listInput()).toMatchObject([{ kind: 'down' }, { kind: 'move' }]);
});

it('scrolls with two fingers', async () => {
  const { fingers, listInput } = await renderWithTouches();
  await fingers.pressAt([100, 400], [160, 400]);
  await fingers.moveTo([100, 300], [160, 300]);
  await fingers.liftAll();
  expect(listInput()).toMatchObject([{ t: 'scroll', x: 260, y: 500, deltaX: 0, deltaY: -200 }]);
});

describe('zoom', () => {
  async function renderZoomed() {
    const setup = await renderWithTouches();
    await setup.fingers.pressAt([150, 400], [250, 400]);
    await setup.fingers.moveTo([100, 400], [300, 400]);
    await setup.fingers.liftAll();
    return setup;
  }

  it('reports the zoom when the pinch ends, and sends no input', async () => {
    const { session, listInput } = await renderZoomed();
    expect(session.state.view.zoom).toBe(2);
    expect(listInput()).toEqual([]);
  });

  it('maps a tap through the zoomed view', async () => {
    const { fingers, listInput } = await renderZoomed();
    await fingers.tapAt([210, 420]);
    expect(listInput()).toMatchObject([{ x: 410, y: 520 }]);
  });

  it('has no minimap while the whole window is visible', async () => {
    await renderSession();
    expect(screen.queryByLabelText('Minimap')).toBeNull();
  });

  it('pans with the minimap', async () => {
    const { fingers, listInput } = await renderZoomed();
    fireGestureHandler(getByGestureTestId('minimap-gesture'), [{ state: State.BEGAN, x: 0, y: 0 }]);
    await fingers.tapAt([10, 10]);
    expect(listInput()).toMatchObject([{ x: 10, y: 10 }]);
  });

  it('pans with an accessibility action', async () => {
    const { fingers, listInput } = await renderZoomed();
    fireEvent(screen.getByLabelText('Minimap'), 'accessibilityAction', {
      nativeEvent: { actionName: 'panRight' },
    });
    await fingers.tapAt([200, 400]);
    expect(listInput()).toMatchObject([{ x: expect.closeTo(600), y: expect.closeTo(500) }]);
  });
});

it('maps taps in all four corners after the window is resized', async () => {
  const { fingers, listInput, host, applyChange } = await renderWithTouches();
  await applyChange(() => host.sendFrame({ width: 200, height: 400 }, { geometryGeneration: 2 }));
  for (const x of [2, 398]) for (const y of [2, 798]) await fingers.tapAt([x, y]);
  expect(listInput().map(({ x, y, geometryGeneration }) => [x, y, geometryGeneration])).toEqual([
    [1, 1, 2],
    [1, 399, 2],
    [199, 1, 2],
    [199, 399, 2],
  ]);
});

it('shows a context menu that extends past the window, and taps it', async () => {
  const { fingers, listInput, host, applyChange } = await renderWithTouches();
  const windowSize = { width: 800, height: 1000 };
  const captureRect = { x: 0, y: 0, width: 1000, height: 1000 };
  const geometry = { windowSize, captureRect, pixelSize: { width: 1000, height: 1000 } };
  await applyChange(() => host.sendFrame(windowSize, { geometry }));
  await fingers.tapAt([380, 400]);
  expect(listInput()).toMatchObject([{ kind: 'tap', x: 950, y: 500 }]);
});

it('keeps the last tap above the keyboard and the controls', async () => {
  const { fingers, listInput, pressControl, applyChange } = await renderWithTouches();
  await fingers.tapAt([200, 600]);
  // 300 points of it are inside the viewport, which ends above the 34-point home bar.
  useKeyboardState.mockImplementation((selector) => selector({ height: 334 }));
  await pressControl('Keyboard');
  const layout = { height: 120 };
  await applyChange(() =>
    fireEvent(screen.getByTestId('controls'), 'layout', { nativeEvent: { layout } }),
  );
  // The visible area is 380 points high, and the tap is revealed with a margin of 40.
  await fingers.tapAt([100, 340]);
  expect(listInput()).toMatchObject([{ y: 900 }, { y: 900 }]);
});

it('clicks at the moved pointer in trackpad mode', async () => {
  const setup = await renderWithTouches({ settings: { pointerMode: 'trackpad' } });
  await setup.fingers.pressAt([20, 20]);
  await setup.fingers.moveTo([70, 20]);
  await setup.fingers.liftAll();
  await setup.fingers.tapAt([300, 700]);
  expect(setup.listInput().at(-1)).toMatchObject({ kind: 'tap', x: 500, y: 500 });
});

describe('simulator', () => {
  const window = { isSimulator: true, width: 400, height: 1000 };

  it('fits the whole device screen and sends the touch as it lands', async () => {
    const { fingers, listInput } = await renderWithTouches({ window });
    await fingers.pressAt([200, 792]);
    expect(listInput()).toMatchObject([{ kind: 'down', x: 200, y: 990 }]);
  });

  it('rotates with the phone', async () => {
    const { setViewportSize, listInput } = await renderSession({ window });
    await setViewportSize({ width: 800, height: 400 });
    expect(listInput()).toMatchObject([{ t: 'simulator.rotate', orientation: 'landscape' }]);
  });
});

it.each([
  ['activate', { kind: 'tap' }],
  ['rightClick', { kind: 'rightClick' }],
  ['scrollDown', { t: 'scroll', deltaY: -240 }],
])('offers %s as an accessibility action', async (actionName, expectedMessage) => {
  const { listInput, applyChange } = await renderSession();
  const liveView = screen.getByLabelText('Live view of Editor');
  await applyChange(() =>
    fireEvent(liveView, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
  expect(listInput()).toMatchObject([{ ...expectedMessage, x: 400, y: 500 }]);
});
