import { startPreviewServer } from './preview-server';

/** Serves the preview for the whole run. Workers inherit its address in `PREVIEW_URL`. */
export default async function setUpPreview(): Promise<() => Promise<void>> {
  const server = await startPreviewServer();
  process.env.PREVIEW_URL = server.url;
  return server.close;
}
