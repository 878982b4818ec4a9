export const PROTOCOL_VERSION = 1;

export const OFFER_LIFETIME_MS = 120_000;
export const APPROVAL_TIMEOUT_MS = 60_000;
export const HANDSHAKE_TIMEOUT_MS = 5_000;
export const HEARTBEAT_TIMEOUT_MS = 5_000;
/** How long a paused or disconnected session can be resumed. */
export const SESSION_RESUME_TIMEOUT_MS = 30_000;

export const MAX_FRAGMENT_PAYLOAD_BYTES = 8 * 1024;
/** Upper bound of one WebSocket message: a full fragment or a handshake message. */
export const MAX_SOCKET_MESSAGE_BYTES = MAX_FRAGMENT_PAYLOAD_BYTES + 256;
export const MAX_MESSAGE_BYTES = 8 * 1024 * 1024;
export const MAX_CLIPBOARD_BYTES = 1024 * 1024;
/** UTF-16 code units in one `text` message, and its largest `deleteCount`. */
export const MAX_TEXT_LENGTH = 16_384;

export const MAX_NAME_LENGTH = 64;
export const MAX_ADDRESS_COUNT = 8;
export const MAX_WINDOW_COUNT = 500;
export const MAX_MENU_ITEM_COUNT = 5_000;
