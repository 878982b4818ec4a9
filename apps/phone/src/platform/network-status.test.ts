import NetInfo from '@react-native-community/netinfo';

import { createNetworkStatus } from './network-status';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const WIFI = { type: 'wifi', details: { ipAddress: '192.168.1.7', strength: 80 } };

let networkStatus, listener, reportState;

beforeEach(() => {
  networkStatus = createNetworkStatus();
  [reportState] = NetInfo.addEventListener.mock.lastCall;
  listener = jest.fn();
  networkStatus.subscribe(listener);
});

it("turns off netinfo's Internet probe before it subscribes", () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  expect(NetInfo.configure.mock.invocationCallOrder.at(-1)).toBeLessThan(
    NetInfo.addEventListener.mock.invocationCallOrder.at(-1),
  );
});

it('assumes a local network until the first state arrives', () => {
  expect(networkStatus.hasLocalNetwork()).toBe(true);
});

it.each([
  ['wifi', true],
  ['ethernet', true],
  ['vpn', true],
  ['cellular', false],
  ['none', false],
])('on %s, hasLocalNetwork is %s', (type, expectedValue) => {
  reportState({ type, details: null });
  expect(networkStatus.hasLocalNetwork()).toBe(expectedValue);
});

it('reports neither the initial state nor a change of signal strength', () => {
  reportState(WIFI);
  reportState({ ...WIFI, details: { ...WIFI.details, strength: 40 } });
  expect(listener).not.toHaveBeenCalled();
});

it.each([
  ['interface', { type: 'cellular', details: {} }],
  ['address', { type: 'wifi', details: { ipAddress: '10.0.0.7' } }],
])('reports a change of %s', (_, nextState) => {
  reportState(WIFI);
  reportState(nextState);
  expect(listener).toHaveBeenCalledTimes(1);
});
