import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { createTemporaryDirectory } from '../test/temporary-directory';
import { getAppLayout } from './app-layout';
import { AD_HOC_IDENTITY, selectSigningIdentity, signMacApp } from './sign-mac-app';

const [EXPIRED_HASH, DEVELOPMENT_HASH, SELF_SIGNED_HASH] = ['A', 'B', 'C'].map((digit) =>
  digit.repeat(40),
);
const LISTING = `Policy: Code Signing
  Matching identities
  1) ${EXPIRED_HASH} "Apple Development: Café Ltd (OLD)" (CSSMERR_TP_CERT_EXPIRED)
  2) ${DEVELOPMENT_HASH} "Apple Development: Café Ltd (NEW)"
  3) ${SELF_SIGNED_HASH} "Remote Mac Local" (CSSMERR_TP_NOT_TRUSTED)
     3 identities found
`;

describe('selectSigningIdentity', () => {
  it.each([
    [undefined, DEVELOPMENT_HASH],
    [' remote mac local ', SELF_SIGNED_HASH],
    ['Apple Development', DEVELOPMENT_HASH],
    [SELF_SIGNED_HASH, SELF_SIGNED_HASH],
    ['-', '-'],
  ])('selects for the request %j', (request, expectedHash) => {
    expect(selectSigningIdentity(LISTING, request).hash).toBe(expectedHash);
  });

  it('signs ad hoc without an Apple Development identity', () => {
    expect(selectSigningIdentity('     0 identities found\n')).toBe(AD_HOC_IDENTITY);
  });

  it('refuses an identity that the keychain lacks', () => {
    expect(() => selectSigningIdentity(LISTING, 'Other')).toThrow(
      'REMOTE_MAC_SIGNING_IDENTITY is "Other"',
    );
  });
});

describe('signMacApp', () => {
  async function signApp(identity, libraryText = 'library') {
    const appPath = await createTemporaryDirectory();
    const { scriptDirectory } = getAppLayout(appPath);
    await mkdir(scriptDirectory, { recursive: true });
    await writeFile(path.join(scriptDirectory, 'keyring.node'), libraryText);
    const signedPaths = [];
    const runTool = async (_, args) => {
      if (args.includes('--sign')) signedPaths.push(path.relative(appPath, args.at(-1)));
      return '';
    };
    await signMacApp(runTool, appPath, identity);
    return {
      signedPaths,
      signatureId: await readFile(path.join(scriptDirectory, 'signature-id'), 'utf8'),
    };
  }

  it('signs nested code before the app', async () => {
    expect((await signApp(AD_HOC_IDENTITY)).signedPaths).toEqual([
      'Contents/Resources/companion/keyring.node',
      'Contents/Helpers/node',
      '',
    ]);
  });

  it('changes the signature id of an ad hoc build only with its contents', async () => {
    const [first, same, changed] = await Promise.all(
      ['a', 'a', 'b'].map((text) => signApp(AD_HOC_IDENTITY, text)),
    );
    expect([
      same.signatureId === first.signatureId,
      changed.signatureId === first.signatureId,
    ]).toEqual([true, false]);
  });

  it("keeps a certificate's signature id across builds", async () => {
    const identity = selectSigningIdentity(LISTING);
    expect((await signApp(identity, 'a')).signatureId).toBe(
      (await signApp(identity, 'b')).signatureId,
    );
  });
});
