import {
  answerHandshake,
  decodeHello,
  encodeBase64,
  type HandshakeOptions,
  type Hello,
  type ResponderHandshake,
  type TransportCiphers,
} from '@remote-mac/protocol';

import type { PeerSocket } from './peer-socket';

/** A peer that has proven its key. Whether that key is trusted is still open. */
export interface IdentifiedPeer {
  socket: PeerSocket;
  /** Base64. */
  publicKey: string;
  hello: Hello;
  ciphers: TransportCiphers;
}

interface HandshakeListener {
  /** Called synchronously, so that the next message already reaches the socket's new listener. */
  onIdentified(peer: IdentifiedPeer): void;
  onFailure(error: unknown): void;
}

/** Runs the responder's side of the handshake on `socket`. */
export function acceptHandshake(
  socket: PeerSocket,
  options: HandshakeOptions,
  listener: HandshakeListener,
): void {
  let handshake: ResponderHandshake | null = null;

  function readMessage(bytes: Uint8Array): void {
    if (!handshake) {
      handshake = answerHandshake(options, bytes);
      socket.send(handshake.message2);
      return;
    }
    const { remoteStaticKey, payload, ciphers } = handshake.readMessage3(bytes);
    const publicKey = encodeBase64(remoteStaticKey);
    listener.onIdentified({ socket, publicKey, hello: decodeHello(payload), ciphers });
  }

  socket.listener = {
    onMessage(bytes) {
      try {
        readMessage(bytes);
      } catch (error) {
        socket.close();
        listener.onFailure(error);
      }
    },
  };
}
