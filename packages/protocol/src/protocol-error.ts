/** The peer broke the protocol, which closes the connection. The message never quotes a payload. */
export class ProtocolError extends Error {
  override readonly name = 'ProtocolError';
}
