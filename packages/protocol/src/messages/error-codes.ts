import { z } from 'zod';

/** Conditions that suspend video and input until the host clears them. */
export const hostBlockerSchema = z.enum([
  'HOST_LOCKED',
  'HOST_ASLEEP',
  'SCREEN_RECORDING_DENIED',
  'ACCESSIBILITY_DENIED',
  'PAIRING_IN_PROGRESS',
]);
export type HostBlocker = z.infer<typeof hostBlockerSchema>;

export const errorCodeSchema = z
  .enum([
    ...hostBlockerSchema.options,
    'HOST_BUSY',
    'WINDOW_NOT_FOUND',
    'SESSION_NOT_FOUND',
    'CAPTURE_FAILED',
    'FOCUS_FAILED',
    'INPUT_QUEUE_FULL',
    'MENU_ITEM_DISABLED',
    'MENU_ITEM_STALE',
    'CLIPBOARD_NOT_TEXT',
    'CLIPBOARD_TOO_LARGE',
    'UNSUPPORTED',
    'TIMEOUT',
    'INTERNAL',
  ])
  .catch('INTERNAL');
export type ErrorCode = z.infer<typeof errorCodeSchema>;
