import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import fastifyStatic from '@fastify/static';
import fastify from 'fastify';

import { OFFLINE_EXPO_ENVIRONMENT } from '../../../dev/offline-expo-environment';

const PREVIEW_PROJECT_DIRECTORY = path.join(import.meta.dirname, '../../../dev/phone');
const EXPORT_TIMEOUT_MS = 10 * 60_000;

/** Exports the preview and serves it on loopback. An export in `PREVIEW_DIRECTORY` is reused. */
export async function startPreviewServer(): Promise<{ url: string; close(): Promise<void> }> {
  const reusedDirectory = process.env.PREVIEW_DIRECTORY;
  const directory = path.resolve(
    reusedDirectory ?? (await mkdtemp(path.join(os.tmpdir(), 'remote-mac-preview-'))),
  );
  if (!existsSync(path.join(directory, 'index.html'))) await exportPreview(directory);

  const server = fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: directory });
  return {
    url: await server.listen({ host: '127.0.0.1', port: 0 }),
    async close() {
      await server.close();
      if (!reusedDirectory) await rm(directory, { recursive: true });
    },
  };
}

async function exportPreview(outputDirectory: string): Promise<void> {
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory],
    {
      cwd: PREVIEW_PROJECT_DIRECTORY,
      env: {
        ...process.env,
        ...OFFLINE_EXPO_ENVIRONMENT,
      },
      timeout: EXPORT_TIMEOUT_MS,
    },
  );
}
