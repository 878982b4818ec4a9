import { KEY_BYTES, type SecureLinkOptions } from '@remote-mac/protocol';

import { CipherState } from '../../packages/protocol/src/noise/cipher-state';
import { nodeCryptoProvider } from './node-crypto-provider';

/** The ciphers of one end of a link, with fixed keys in place of a handshake. */
export function createLinkCiphers(end: 'host' | 'phone'): SecureLinkOptions['ciphers'] {
  const hostCipher = new CipherState(nodeCryptoProvider, new Uint8Array(KEY_BYTES).fill(1));
  const phoneCipher = new CipherState(nodeCryptoProvider, new Uint8Array(KEY_BYTES).fill(2));
  return end === 'host'
    ? { sendCipher: hostCipher, receiveCipher: phoneCipher }
    : { sendCipher: phoneCipher, receiveCipher: hostCipher };
}
