import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { renderSession } from '../../../../test/render-session';

describe('toolbar', () => {
  it.each([
    ['Switch app', 'onExit'],
    ['Disconnect', 'onDisconnect'],
  ])('%s calls %s', async (name, callbackName) => {
    const setup = await renderSession();
    await setup.pressControl(name);
    expect(setup[callbackName]).toHaveBeenCalledTimes(1);
  });

  it('collapses to a handle that brings it back', async () => {
    const { pressControl } = await renderSession();
    await pressControl('Hide toolbar');
    expect(screen.queryByRole('button', { name: 'Keyboard' })).toBeNull();
    await pressControl('Show toolbar');
    expect(screen.getByRole('button', { name: 'Keyboard' })).toBeOnTheScreen();
  });

  it('places the handle without waiting for the controls to be measured again', async () => {
    const { pressControl } = await renderSession();
    const measureControls = (height) =>
      fireEvent(screen.getByTestId('controls'), 'layout', { nativeEvent: { layout: { height } } });
    const getHandleTop = () => getAnimatedStyle(screen.getByTestId('toolbar-handle')).top;
    await pressControl('Hide toolbar');
    const expectedTop = getHandleTop();
    await pressControl('Show toolbar');

    await measureControls(70);
    await pressControl('Hide toolbar');
    expect(getHandleTop()).toBe(expectedTop);
  });

  it('keeps a dragged handle on screen', async () => {
    const { pressControl } = await renderSession();
    await pressControl('Hide toolbar');
    fireGestureHandler(getByGestureTestId('handle-gesture'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { translationX: -2000, translationY: -2000 },
      { state: State.END },
    ]);
    await waitFor(() => {
      expect(getAnimatedStyle(screen.getByTestId('toolbar-handle'))).toMatchObject({
        left: 8,
        top: 8,
      });
    });
  });

  it('has a Home button for a simulator', async () => {
    const { pressControl, listInput } = await renderSession({ window: { isSimulator: true } });
    await pressControl('Home');
    expect(listInput()).toMatchObject([{ t: 'simulator.home' }]);
  });
});

describe('layout menu', () => {
  async function renderLayoutMenu() {
    const setup = await renderSession();
    await setup.pressControl('Layout');
    return setup;
  }

  it('changes the layout mode and resets the zoom', async () => {
    const { session, pressControl } = await renderLayoutMenu();
    await pressControl('Zoom in');
    await pressControl('Fit height', 'radio');
    expect(session.state.view).toEqual({ layoutMode: 'fitHeight', zoom: 1 });
  });

  it('asks the host for more pixels after zooming in', async () => {
    const { host, pressControl } = await renderLayoutMenu();
    await pressControl('Zoom in');
    const [before, after] = host.listMessages('display.update').slice(-2);
    expect(after.display.pixelsPerPoint).toBeCloseTo(before.display.pixelsPerPoint * 1.25);
  });

  it('does not zoom out past the whole window', async () => {
    const { session, pressControl } = await renderLayoutMenu();
    await pressControl('Zoom out');
    expect(session.state.view.zoom).toBe(1);
  });

  it('tells the host to stop resizing the window', async () => {
    const { host, pressControl } = await renderLayoutMenu();
    await pressControl('Resize window to phone', 'switch');
    expect(host.listMessages('display.update').at(-1).display.shouldResizeWindow).toBe(false);
  });

  it('switches to the trackpad and draws its pointer', async () => {
    const { client, pressControl } = await renderLayoutMenu();
    await pressControl('Trackpad', 'radio');
    expect(client.settings.state.pointerMode).toBe('trackpad');
    expect(
      screen.getByTestId('trackpad-pointer', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it('reopens the gesture guide', async () => {
    const { pressControl } = await renderLayoutMenu();
    await pressControl('Gestures');
    expect(screen.getByText('Touch and hold')).toBeOnTheScreen();
  });

  it('closes with the back button on Android, and with a tap outside on iOS', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const { applyChange, pressControl } = await renderLayoutMenu();
    if (Platform.OS === 'android') await applyChange(addListener.mock.lastCall[1]);
    else await pressControl('Close layout menu');
    expect(screen.queryByText('Fit height')).toBeNull();
  });
});

// Only Android has a Back button.
if (Platform.OS === 'android') {
  it.each([
    [false, 0],
    [true, 1],
  ])('asks before Back leaves a live window: answer %s', async (shouldConfirm, exitCount) => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const { services, applyChange, onExit } = await renderSession();
    services.shouldConfirm = shouldConfirm;
    await applyChange(() => expect(addListener.mock.lastCall[1]()).toBe(true));
    expect(services.confirmationRequests).toMatchObject([{ title: 'Leave Editor?' }]);
    expect(onExit).toHaveBeenCalledTimes(exitCount);
  });
}

it('shows the gesture guide in the first session only', async () => {
  const { client, pressControl } = await renderSession({
    settings: { hasSeenGestureGuide: false },
  });
  await pressControl('Got it');
  expect(screen.queryByText('Control the window')).toBeNull();
  expect(client.settings.state.hasSeenGestureGuide).toBe(true);
});
