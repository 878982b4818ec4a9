/**
 * Returns a plain `Uint8Array` over the same memory. Expo Modules identifies a typed array by its
 * constructor's name and throws for a subclass, such as the `Buffer` that quick-crypto returns.
 */
export function createPlainView(bytes: Uint8Array): Uint8Array {
  return new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
