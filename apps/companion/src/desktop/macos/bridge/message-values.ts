// The counterpart of macos/Sources/RemoteMac/Bridge/MessageValues.swift.
// Swift encodes an enum case as `{ caseName: { label: value } }` and omits nil values.
import { z } from 'zod';

export const pointSchema = z.object({ x: z.number(), y: z.number() });
export const sizeSchema = z.object({ width: z.number(), height: z.number() });
export const rectSchema = pointSchema.extend(sizeSchema.shape);
export const pixelSizeSchema = z.object({ width: z.int().positive(), height: z.int().positive() });

export const hostInfoSchema = z.object({
  /** Of the Swift app. */
  processId: z.int(),
  computerName: z.string().optional(),
  localHostName: z.string().optional(),
});
export type HostInfo = z.infer<typeof hostInfoSchema>;

export const systemStateSchema = z.object({
  hasScreenRecording: z.boolean(),
  hasAccessibility: z.boolean(),
  isOnExternalPower: z.boolean(),
  /** Presses of any mouse button since the system started. */
  mouseDownCount: z.int(),
});

export const windowInfoSchema = z.object({
  windowId: z.int(),
  processId: z.int(),
  ownerName: z.string(),
  /** Empty without the Screen Recording permission. */
  title: z.string(),
  layer: z.int(),
  alpha: z.number(),
  isOnScreen: z.boolean(),
  /** In global points: from the primary display's top-left corner, y downwards. */
  frame: rectSchema,
});
export type WindowInfo = z.infer<typeof windowInfoSchema>;

export const applicationInfoSchema = z.object({
  processId: z.int(),
  name: z.string().optional(),
  bundleId: z.string().optional(),
  executablePath: z.string().optional(),
  launchedAtEpochMs: z.int().optional(),
  /** Whether it appears in the Dock. */
  isRegular: z.boolean(),
});
export type ApplicationInfo = z.infer<typeof applicationInfoSchema>;

/** AppKit coordinates start at the primary display's bottom-left corner, y upwards. */
export const displayInfoSchema = z.object({
  displayId: z.int(),
  appKitFrame: rectSchema,
  /** Without the menu bar and the Dock. */
  appKitVisibleFrame: rectSchema,
  pixelsPerPoint: z.number().positive(),
});
export type DisplayInfo = z.infer<typeof displayInfoSchema>;

export const captureSourceSchema = z.union([
  /** The windows of some processes. `sourceRect` is in points from the display's top-left corner. */
  z.object({
    display: z.object({
      displayId: z.int(),
      processIds: z.array(z.int()),
      excludedWindowIds: z.array(z.int()),
      sourceRect: rectSchema,
    }),
  }),
  /** One window wherever it is, without its menus and dialogs. */
  z.object({ window: z.object({ windowId: z.int() }) }),
]);
export type CaptureSource = z.infer<typeof captureSourceSchema>;

/** The frame's timestamp is `frameIndex / framesPerSecond`. */
export const encodeOptionsSchema = z.object({
  frameIndex: z.int(),
  framesPerSecond: z.int().positive(),
  bitsPerSecond: z.int().positive(),
  isKeyframe: z.boolean(),
});

const mouseActionSchema = z.object({
  type: z.enum([
    'moved',
    'leftDown',
    'leftDragged',
    'leftUp',
    'rightDown',
    'rightDragged',
    'rightUp',
  ]),
  location: pointSchema,
  deltaX: z.int(),
  deltaY: z.int(),
  clickCount: z.int(),
  eventNumber: z.int(),
});
export type MouseAction = z.infer<typeof mouseActionSchema>;

export const inputEventSchema = z.object({
  action: z.union([
    z.object({ mouse: mouseActionSchema }),
    z.object({ scroll: z.object({ location: pointSchema, deltaX: z.int32(), deltaY: z.int32() }) }),
    /** `codeUnits` is UTF-16 text that replaces what the key types, unless it is empty. */
    z.object({
      key: z.object({ keyCode: z.int(), isDown: z.boolean(), codeUnits: z.array(z.int()) }),
    }),
  ]),
  /** `CGEventFlags`. */
  flags: z.int(),
  delayAfterMs: z.number(),
});
export type InputEvent = z.infer<typeof inputEventSchema>;

export const statusMenuItemSchema = z.union([
  z.object({ label: z.object({ title: z.string() }) }),
  z.object({
    command: z.object({ itemId: z.string(), title: z.string(), isChecked: z.boolean() }),
  }),
  z.object({ separator: z.object({}) }),
]);
export type StatusMenuItem = z.infer<typeof statusMenuItemSchema>;
