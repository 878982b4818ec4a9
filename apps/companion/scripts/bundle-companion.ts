import { cp, readdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import { build } from 'vite';

import { RESOURCE_NAMES } from '../src/macos/app-environment';
import { buildCompanionUi } from '../ui/build-ui';

/** It loads a native library, so it is copied instead of bundled. */
const KEYRING_PACKAGE = '@napi-rs/keyring';

/** Writes `<name>.mjs` for each entry, the companion window, and everything that they load. */
export async function bundleCompanion(
  outputDirectory: string,
  entryPathsByName: Record<string, string>,
): Promise<void> {
  await build({
    root: import.meta.dirname,
    configFile: false,
    logLevel: 'error',
    ssr: { noExternal: true, external: [KEYRING_PACKAGE] },
    build: {
      ssr: true,
      target: 'node20',
      outDir: outputDirectory,
      emptyOutDir: true,
      rolldownOptions: {
        input: entryPathsByName,
        output: { entryFileNames: '[name].mjs', chunkFileNames: '[name]-[hash].mjs' },
      },
    },
  });
  await buildCompanionUi(path.join(outputDirectory, RESOURCE_NAMES.uiDirectory));
  await copyKeyringPackages(path.join(outputDirectory, 'node_modules', '@napi-rs'));
}

/** The package, and the one beside it that npm installed for this platform. */
async function copyKeyringPackages(targetDirectory: string): Promise<void> {
  const manifestPath = createRequire(import.meta.url).resolve(`${KEYRING_PACKAGE}/package.json`);
  const scopeDirectory = path.resolve(manifestPath, '../..');
  const names = (await readdir(scopeDirectory)).filter((name) => /^keyring(-|$)/.test(name));
  for (const name of names) {
    await cp(path.join(scopeDirectory, name), path.join(targetDirectory, name), {
      recursive: true,
    });
  }
}
