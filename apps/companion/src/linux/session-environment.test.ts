import { describe, expect, it } from 'vitest';

import { getDisplayName } from './session-environment';

describe('getDisplayName', () => {
  it.each([':0', ':12.0', 'unix:1'])('accepts the local display %s', (displayName) => {
    expect(getDisplayName({ DISPLAY: displayName, XDG_SESSION_TYPE: 'x11' })).toBe(displayName);
  });

  it.each([{ XDG_SESSION_TYPE: 'wayland' }, { WAYLAND_DISPLAY: 'wayland-0' }])(
    'refuses Xwayland with %o',
    (environment) => {
      expect(() => getDisplayName({ DISPLAY: ':0', ...environment })).toThrow(/Wayland session/);
    },
  );

  it('refuses a missing display', () => {
    expect(() => getDisplayName({})).toThrow(/DISPLAY is not set/);
  });

  it('refuses a forwarded display', () => {
    expect(() => getDisplayName({ DISPLAY: 'localhost:10.0' })).toThrow(/not a local display/);
  });
});
