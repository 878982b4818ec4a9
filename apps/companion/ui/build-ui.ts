import { fileURLToPath } from 'node:url';

import { build } from 'vite';

/** Bundles the companion window into `outputDirectory`, replacing its contents. */
export async function buildCompanionUi(outputDirectory: string): Promise<void> {
  await build({
    root: fileURLToPath(new URL('.', import.meta.url)),
    configFile: false,
    logLevel: 'error',
    build: {
      outDir: outputDirectory,
      emptyOutDir: true,
      // The content security policy refuses data URLs.
      assetsInlineLimit: 0,
      reportCompressedSize: false,
    },
  });
}
