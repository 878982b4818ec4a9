import crypto from 'node:crypto';

import { createCryptoProvider, type CryptoProvider } from '@remote-mac/protocol';

export const nodeCryptoProvider: CryptoProvider = createCryptoProvider(crypto);
