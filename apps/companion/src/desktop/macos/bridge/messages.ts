// The counterpart of macos/Sources/RemoteMac/Bridge/Messages.swift. Both are tested against
// macos/bridge-fixtures.json. A request's header is `{ id, request: { [method]: params } }`.
import { ProtocolError } from '@remote-mac/protocol';
import { z } from 'zod';

import {
  applicationInfoSchema,
  captureSourceSchema,
  displayInfoSchema,
  encodeOptionsSchema,
  hostInfoSchema,
  inputEventSchema,
  pixelSizeSchema,
  pointSchema,
  rectSchema,
  sizeSchema,
  statusMenuItemSchema,
  systemStateSchema,
  windowInfoSchema,
} from './message-values';

const id = z.int();
const ids = z.array(id);

function defineMethod<Params extends z.ZodRawShape, Result extends z.ZodRawShape>(
  params: Params,
  result: Result,
) {
  return { params: z.object(params), result: z.object(result) };
}

const methodDefinitions = {
  getHostInfo: defineMethod({}, { hostInfo: hostInfoSchema }),
  /** `isOnConsole` is false while another user is logged in at the screen. */
  getLoginSession: defineMethod(
    {},
    { loginSession: z.object({ isLocked: z.boolean(), isOnConsole: z.boolean() }) },
  ),
  getSystemState: defineMethod({}, { systemState: systemStateSchema }),
  /** Shows the system's prompt, which it does only once. */
  requestPermission: defineMethod({ permission: z.enum(['screenRecording', 'accessibility']) }, {}),
  /** Both `keepAwake` and `streaming` keep the display on. `streaming` also prevents App Nap. */
  setActivity: defineMethod({ mode: z.enum(['idle', 'keepAwake', 'streaming']) }, {}),
  wakeDisplay: defineMethod({}, {}),

  /** The order is front to back only with `isOnScreenOnly`. */
  listWindows: defineMethod(
    { isOnScreenOnly: z.boolean() },
    { windows: z.array(windowInfoSchema) },
  ),
  /** One entry for each process id. */
  listApplications: defineMethod(
    { processIds: ids },
    { applications: z.array(applicationInfoSchema) },
  ),
  /** The primary display is first. */
  listDisplays: defineMethod({}, { displays: z.array(displayInfoSchema) }),
  /** The window that a click would hit, or 0. */
  findWindowAtPoint: defineMethod({ appKitPoint: pointSchema }, { windowId: id }),
  activateApplication: defineMethod({ processId: id }, {}),
  /** The payload is a PNG, or empty. */
  getAppIcon: defineMethod({ processId: id, sizePixels: z.int() }, {}),
  /** The payload is a JPEG, or empty. */
  captureThumbnail: defineMethod({ windowId: id, pixelSize: pixelSizeSchema }, {}),

  getApplicationElement: defineMethod({ processId: id }, { elementId: id }),
  /** One row per element: null for a missing attribute, and empty for a missing element. */
  readAttributes: defineMethod(
    { elementIds: ids, names: z.array(z.string()) },
    { values: z.array(z.array(z.unknown())) },
  ),
  writeAttribute: defineMethod(
    { elementId: id, name: z.string(), value: z.union([z.boolean(), pointSchema, sizeSchema]) },
    {},
  ),
  performAction: defineMethod({ elementId: id, name: z.string() }, {}),
  /** 0 where the window id is unknown. */
  getWindowIds: defineMethod({ elementIds: ids }, { windowIds: ids }),
  /** The process that receives keys, or 0 when it is unknown. */
  getFocusedProcessId: defineMethod({}, { processId: id }),

  startCapture: defineMethod(
    { captureId: id, source: captureSourceSchema, pixelSize: pixelSizeSchema },
    {},
  ),
  moveCapture: defineMethod({ captureId: id, sourceRect: rectSchema }, {}),
  /** The payload is the latest picture as an Annex B access unit, or empty if it was dropped. */
  encodeFrame: defineMethod(
    { captureId: id, options: encodeOptionsSchema },
    { isKeyframe: z.boolean() },
  ),
  stopCapture: defineMethod({ captureId: id }, {}),

  /** The app posts `releaseEvents` if the companion exits before its next `postEvents`. */
  postEvents: defineMethod(
    { events: z.array(inputEventSchema), releaseEvents: z.array(inputEventSchema) },
    {},
  ),
  /** For each Carbon modifier state, what key codes 0 to 127 type. */
  translateKeys: defineMethod(
    { isAsciiCapable: z.boolean(), modifierStates: z.array(z.int()) },
    { characters: z.array(z.array(z.string())) },
  ),

  listClipboardTypes: defineMethod({}, { types: z.array(z.string()) }),
  /** The payload is UTF-8, cut at `maxBytes`. */
  readClipboard: defineMethod({ maxBytes: z.int() }, {}),
  /** The request's payload is UTF-8. */
  writeClipboard: defineMethod({}, {}),
  /** Like `writeClipboard`, but the app keeps the previous contents in all their types. */
  writeTemporaryClipboard: defineMethod({}, {}),
  /** Puts them back unless something else was copied since. Also runs when the companion exits. */
  restoreClipboard: defineMethod({}, {}),

  /** `symbolName` names an SF Symbol. The app appends Quit. */
  setStatusMenu: defineMethod({ symbolName: z.string(), items: z.array(statusMenuItemSchema) }, {}),
  /** Brings the window forward. An open window loads `url` only with `shouldReload`. */
  showWindow: defineMethod({ url: z.string(), shouldReload: z.boolean() }, {}),
  getLoginItem: defineMethod({}, { isEnabled: z.boolean() }),
  setLoginItem: defineMethod({ isEnabled: z.boolean() }, {}),
  /** The app shows it in an alert once the companion has exited with status 0. */
  setExitMessage: defineMethod({ message: z.string() }, {}),
};

export type Method = keyof typeof methodDefinitions;
export type Params<Name extends Method> = z.infer<(typeof methodDefinitions)[Name]['params']>;
export type Result<Name extends Method> = z.infer<(typeof methodDefinitions)[Name]['result']>;

/** Declared as a mapped type, so that indexing it with a generic method keeps that method's types. */
export const methods: {
  [Name in Method]: { params: z.ZodType<Params<Name>>; result: z.ZodType<Result<Name>> };
} = methodDefinitions;

export const eventsSchema = z
  .object({
    /** Sent for a capture's first picture, then at most once per `encodeFrame`. */
    frameAvailable: z.object({ captureId: id }),
    /** `code` is an `SCStreamError.Code`. */
    captureStopped: z.object({ captureId: id, code: z.int() }),
    sleepChanged: z.object({ isAsleep: z.boolean() }),
    loginSessionChanged: z.object({}),
    menuItemSelected: z.object({ itemId: z.string() }),
    /** The owner opened the running app again. */
    appReopened: z.object({}),
  })
  .partial();
/** Exactly one field is set. */
export type BridgeEvent = z.infer<typeof eventsSchema>;

const appMessageSchema = z.union([
  z.object({ event: eventsSchema }),
  /** `code` is the platform's error code, or 0. */
  z.object({ id, error: z.object({ code: z.int(), message: z.string() }) }),
  z.object({ id, result: z.record(z.string(), z.unknown()) }),
]);
export type AppMessage = z.infer<typeof appMessageSchema>;

export function parseAppMessage(header: Buffer): AppMessage {
  try {
    return appMessageSchema.parse(JSON.parse(header.toString()));
  } catch {
    // The cause is omitted because it can quote a window title.
    throw new ProtocolError(`Bridge header of ${header.length} bytes is malformed`);
  }
}
