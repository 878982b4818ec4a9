import type { ErrorCode } from '@remote-mac/protocol';

import { DesktopError } from '../../desktop-error';
import type { Method } from './messages';

/** `AXError.cannotComplete`: the app did not answer in time. */
export const AX_CANNOT_COMPLETE = -25204;
/** `AXError.apiDisabled`. */
const AX_API_DISABLED = -25211;
/** `SCStreamError.Code.userDeclined`. */
const CAPTURE_DECLINED = -3801;

const ERROR_CODES = new Map<number, ErrorCode>([
  [AX_CANNOT_COMPLETE, 'TIMEOUT'],
  [AX_API_DISABLED, 'ACCESSIBILITY_DENIED'],
  [CAPTURE_DECLINED, 'SCREEN_RECORDING_DENIED'],
]);
const CAPTURE_METHODS: Method[] = [
  'startCapture',
  'moveCapture',
  'encodeFrame',
  'captureThumbnail',
];

/** macOS refused a request, as opposed to the bridge failing. */
export class PlatformError extends DesktopError {
  constructor(
    method: Method,
    readonly platformCode: number,
    reason: string,
  ) {
    const defaultCode = CAPTURE_METHODS.includes(method) ? 'CAPTURE_FAILED' : 'INTERNAL';
    super(
      ERROR_CODES.get(platformCode) ?? defaultCode,
      `${method} failed with code ${platformCode}: ${reason}`,
    );
  }
}

/** For `catch`, where an app may refuse a step and the caller verifies the outcome anyway. */
export function ignoreAppRefusal(error: unknown): null {
  if (error instanceof PlatformError && error.code !== 'ACCESSIBILITY_DENIED') return null;
  throw error;
}
