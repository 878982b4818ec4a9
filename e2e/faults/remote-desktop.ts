// A Desktop that lives in the parent process, so that its windows outlive a killed companion.
import type { EventEmitter } from 'node:events';

import type { BirpcReturn } from 'birpc';

import type {
  Desktop,
  DesktopEvent,
  EncodeRequest,
  ResolutionLimit,
  WindowCapture,
} from '../../apps/companion/src/desktop/desktop';

/** What the parent tells the child. */
export type DesktopNotification = DesktopEvent | { type: 'contentChanged' };
export type DesktopNotifications = EventEmitter<{ notification: [DesktopNotification] }>;

/** The parent's side. It has one capture at a time, as the companion does. */
export function createCaptureServer(
  desktop: Desktop,
  notifyChild: (notification: DesktopNotification) => void,
) {
  let capture: WindowCapture | null = null;
  return {
    async startCapture(windowId: number, limit: ResolutionLimit) {
      capture = await desktop.openCapture(windowId, limit, {
        onContentChanged: () => notifyChild({ type: 'contentChanged' }),
        onStopped: () => (capture = null),
      });
    },
    setResolutionLimit: (limit: ResolutionLimit) => capture?.setResolutionLimit(limit),
    encodeFrame: async (request: EncodeRequest) => (await capture?.encodeFrame(request)) ?? null,
    async stopCapture() {
      const closing = capture?.close();
      capture = null;
      await closing;
    },
  };
}

export type CaptureServer = ReturnType<typeof createCaptureServer>;
export type DesktopServer = Desktop & CaptureServer;

/** The child's side. Methods that take no callback go to the parent as they are. */
export function createRemoteDesktop(
  parent: BirpcReturn<DesktopServer, object>,
  notifications: DesktopNotifications,
): Desktop {
  function subscribeToParent(listener: (notification: DesktopNotification) => void) {
    notifications.on('notification', listener);
    return () => void notifications.off('notification', listener);
  }

  const localMembers: Pick<Desktop, 'platform' | 'subscribe' | 'openCapture'> = {
    platform: 'linux',
    subscribe: (listener) =>
      subscribeToParent((notification) => {
        if (notification.type !== 'contentChanged') listener(notification);
      }),
    async openCapture(windowId, limit, listener) {
      const unsubscribe = subscribeToParent(({ type }) => {
        if (type === 'contentChanged') listener.onContentChanged();
      });
      await parent.startCapture(windowId, limit);
      return {
        setResolutionLimit: (nextLimit) => void parent.setResolutionLimit(nextLimit),
        encodeFrame: parent.encodeFrame,
        close() {
          unsubscribe();
          return parent.stopCapture();
        },
      };
    },
  };
  return Object.setPrototypeOf(localMembers, parent);
}
