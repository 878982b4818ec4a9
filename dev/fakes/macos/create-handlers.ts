import type {
  Method,
  Params,
  Result,
} from '../../../apps/companion/src/desktop/macos/bridge/messages';
import { FakeCapture } from './fake-capture';
import { translateKeys, US_LAYOUT } from './fake-keyboard-layouts';
import type { FakeMacApp } from './fake-mac-app';
import { FakePlatformError } from './fake-platform-error';

export const APP_PROCESS_ID = 999;

type Reply<Name extends Method> = Result<Name> | { payload: Uint8Array } | undefined;

export type Handlers = {
  [Name in Method]: (
    params: Params<Name>,
    payload: Buffer,
  ) => Reply<Name> | Promise<Reply<Name>> | Promise<void>;
};

/** The counterpart of RequestRouter.swift. A request with no effect here shows in `app.requests`. */
export function createHandlers(app: FakeMacApp): Handlers {
  const { desktop, server, accessibility, input, captures } = app;
  const acceptRequest = () => undefined;
  let originalClipboard = desktop.clipboard;
  const getCapture = (captureId: number) => {
    const capture = captures.get(captureId);
    if (!capture) throw new FakePlatformError(0);
    return capture;
  };

  return {
    getHostInfo: () => ({
      hostInfo: { processId: APP_PROCESS_ID, computerName: 'Test Mac', localHostName: 'Test-Mac' },
    }),
    getLoginSession: async () => ({
      loginSession: { isLocked: (await desktop.getStatus()).isLocked, isOnConsole: true },
    }),
    getSystemState: async () => {
      const { permissions } = await desktop.getStatus();
      return {
        systemState: {
          hasScreenRecording: permissions.screenRecording === 'granted',
          hasAccessibility: permissions.accessibility === 'granted',
          isOnExternalPower: app.isOnExternalPower,
          mouseDownCount: app.mouseDownCount,
        },
      };
    },
    requestPermission: acceptRequest,
    setActivity: acceptRequest,
    wakeDisplay: acceptRequest,

    listWindows: ({ isOnScreenOnly }) => ({ windows: server.listWindows(isOnScreenOnly) }),
    listApplications: ({ processIds }) => ({
      applications: processIds.map((processId) => server.describeApplication(processId)),
    }),
    listDisplays: () => ({ displays: server.displays }),
    // The flip is its own inverse.
    findWindowAtPoint: ({ appKitPoint }) => ({
      windowId: server.findWindowId(server.layout.convertToAppKit(appKitPoint)),
    }),
    activateApplication: async ({ processId }) => {
      if (processId === APP_PROCESS_ID && !server.shouldRefuseRaise) server.isOwnAppActive = true;
    },
    getAppIcon: async ({ processId }) => {
      const [window] = server.listAppWindows(processId);
      return window && { payload: (await desktop.getAppIcon(window.windowId)).data };
    },
    captureThumbnail: async ({ windowId, pixelSize }) => ({
      payload: (await desktop.captureThumbnail(windowId, pixelSize.width)).data,
    }),

    getApplicationElement: ({ processId }) => accessibility.getApplicationElement(processId),
    readAttributes: (params) => ({ values: accessibility.readAttributes(params) }),
    writeAttribute: (params) => accessibility.writeAttribute(params),
    performAction: ({ elementId }) => accessibility.performAction(elementId),
    getWindowIds: ({ elementIds }) => ({
      windowIds: elementIds.map((elementId) => accessibility.getWindowId(elementId)),
    }),
    getFocusedProcessId: () => {
      const [window] = server.visibleWindows;
      return { processId: window ? server.getProcessId(window) : 0 };
    },

    startCapture: async ({ captureId, source, pixelSize }) => {
      const capture = new FakeCapture(server, source, pixelSize, () =>
        app.sendEvent({ frameAvailable: { captureId } }),
      );
      captures.set(captureId, capture);
      capture.announceFrame();
    },
    moveCapture: async ({ captureId, sourceRect }) => getCapture(captureId).moveSource(sourceRect),
    encodeFrame: ({ captureId, options }) => getCapture(captureId).encodeFrame(options.isKeyframe),
    stopCapture: async ({ captureId }) => {
      const capture = captures.get(captureId);
      captures.delete(captureId);
      await capture?.stop();
    },

    postEvents: async ({ events }) => {
      for (const event of events) await input.postEvent(event);
    },
    translateKeys: ({ isAsciiCapable, modifierStates }) => {
      const layout = isAsciiCapable && !input.layout.plain.includes('a') ? US_LAYOUT : input.layout;
      return { characters: modifierStates.map((state) => translateKeys(layout, state)) };
    },

    listClipboardTypes: () => ({
      types: [desktop.clipboard === null ? 'public.png' : 'public.utf8-plain-text'],
    }),
    readClipboard: ({ maxBytes }) => ({
      payload: Buffer.from(desktop.clipboard ?? '').subarray(0, maxBytes),
    }),
    writeClipboard: (_, payload) => desktop.writeClipboard(payload.toString()),
    writeTemporaryClipboard: (_, payload) => {
      originalClipboard = desktop.clipboard;
      return desktop.writeClipboard(payload.toString());
    },
    restoreClipboard: async () => {
      desktop.clipboard = originalClipboard;
    },

    setStatusMenu: acceptRequest,
    showWindow: acceptRequest,
    getLoginItem: () => ({
      isEnabled: app.listRequests('setLoginItem').at(-1)?.isEnabled ?? false,
    }),
    setLoginItem: acceptRequest,
    setExitMessage: acceptRequest,
  };
}
