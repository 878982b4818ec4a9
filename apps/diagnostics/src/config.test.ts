import { describe, expect, it } from 'vitest';

import { readConfig } from './config';

const DATABASE_URL = 'postgres://localhost/diagnostics';

describe('readConfig', () => {
  it('listens on loopback and trusts no proxy by default', () => {
    expect(readConfig({ DATABASE_URL })).toEqual({
      databaseUrl: DATABASE_URL,
      host: '127.0.0.1',
      port: 8790,
      trustedProxies: undefined,
    });
  });

  it('names a missing DATABASE_URL', () => {
    expect(() => readConfig({})).toThrow(/^DATABASE_URL: must be set/);
  });

  it.each(['http', '', '65536'])('names the invalid PORT "%s"', (port) => {
    expect(() => readConfig({ DATABASE_URL, PORT: port })).toThrow(/^PORT: /);
  });
});
