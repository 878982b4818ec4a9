import { createHash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { RESOURCE_NAMES } from '../src/macos/app-environment';
import { getAppLayout, SWIFT_PACKAGE_DIRECTORY, type RunTool } from './app-layout';

export const IDENTITY_VARIABLE = 'REMOTE_MAC_SIGNING_IDENTITY';
export const AD_HOC_IDENTITY = { hash: '-', name: 'ad hoc' };
/** `  1) <SHA-1> "<name>"`, then the reason in parentheses if the certificate is not trusted. */
const IDENTITY_LINE = /^\s*\d+\) (?<hash>[\dA-F]{40}) "(?<name>.+)"(?<problem> \(.+\))?$/gm;

interface SigningIdentity {
  hash: string;
  name: string;
}

/** `listing` is the output of `security find-identity`. A requested identity may be self-signed. */
export function selectSigningIdentity(listing: string, requestedName = ''): SigningIdentity {
  const identities = [...listing.matchAll(IDENTITY_LINE)].map(({ groups = {} }) => ({
    hash: groups.hash ?? '',
    name: groups.name ?? '',
    isTrusted: groups.problem === undefined,
  }));
  const query = requestedName.trim().toLowerCase();
  if (query === AD_HOC_IDENTITY.hash) return AD_HOC_IDENTITY;
  if (query === '') {
    const identity = identities.find(
      ({ name, isTrusted }) => isTrusted && name.startsWith('Apple Development'),
    );
    return identity ?? AD_HOC_IDENTITY;
  }
  const matches = identities.filter(
    ({ hash, name }) => hash.toLowerCase() === query || name.toLowerCase().includes(query),
  );
  const identity = matches.find(({ isTrusted }) => isTrusted) ?? matches[0];
  if (!identity) {
    throw new Error(
      `${IDENTITY_VARIABLE} is "${requestedName}", but the keychain has no such code-signing identity.`,
    );
  }
  return identity;
}

/** Signs from the inside out, because each signature seals the code that it contains. */
export async function signMacApp(
  runTool: RunTool,
  appPath: string,
  identity: SigningIdentity,
): Promise<void> {
  const { nodePath, scriptDirectory } = getAppLayout(appPath);
  const filePaths = await listFiles(appPath);
  // macOS ties a grant to the certificate's name, or for an ad hoc signature to the exact contents.
  const signatureId = identity === AD_HOC_IDENTITY ? await hashFiles(filePaths) : identity.name;
  await writeFile(path.join(scriptDirectory, RESOURCE_NAMES.signatureId), signatureId);

  // codesign refuses files that carry Finder's extended attributes.
  await runTool('xattr', ['-cr', appPath]);
  const signArguments = [
    '--force',
    '--options',
    'runtime',
    '--timestamp=none',
    '--sign',
    identity.hash,
  ];
  for (const libraryPath of filePaths.filter((filePath) => filePath.endsWith('.node'))) {
    await runTool('codesign', [...signArguments, libraryPath]);
  }
  const entitlementsPath = path.join(SWIFT_PACKAGE_DIRECTORY, 'node.entitlements');
  await runTool('codesign', [...signArguments, '--entitlements', entitlementsPath, nodePath]);
  await runTool('codesign', [...signArguments, appPath]);
  await runTool('codesign', ['--verify', '--strict', appPath]);
}

async function listFiles(directory: string): Promise<string[]> {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .sort();
}

async function hashFiles(filePaths: string[]): Promise<string> {
  const hash = createHash('sha256');
  for (const filePath of filePaths) hash.update(await readFile(filePath));
  return hash.digest('hex');
}
