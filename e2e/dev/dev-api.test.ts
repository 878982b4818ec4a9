import { describe, expect, it, onTestFinished } from 'vitest';

import { startTestCompanion } from '../../dev/fakes/companion/start-test-companion';
import { waitUntil } from '../../dev/fakes/wait-until';
import { openNodeClient, pairWithCode } from '../../dev/node-client/node-client';
import { startDevApi } from '../../dev/start-dev-api';

const PREVIEW_PORT = 8780;
const PREVIEW_ORIGIN = `http://127.0.0.1:${PREVIEW_PORT}`;
const FOREIGN_HEADERS = [
  { origin: 'http://page.example' },
  { origin: 'http://127.0.0.1:8781' },
  { origin: 'null' },
  {},
];

async function startApi(isPreapproved) {
  const { companion, close } = await startTestCompanion();
  const api = await startDevApi({ companion, port: 0, previewPort: PREVIEW_PORT, isPreapproved });
  onTestFinished(async () => {
    await api.close();
    await close();
  });
  return {
    companion,
    fetchCode: (headers = { origin: PREVIEW_ORIGIN }) =>
      fetch(`${api.url}/pairing-code`, { headers }),
    fetchPreapprovedCode: (headers = { origin: PREVIEW_ORIGIN }) =>
      fetch(`${api.url}/preapproved-code`, { method: 'POST', headers }),
  };
}

describe('/pairing-code', () => {
  it('gives the preview the current code', async () => {
    const { companion, fetchCode } = await startApi(false);
    companion.createOffer();
    const response = await fetchCode();
    expect(await response.text()).toBe(companion.getState().offer.code);
    expect(response.headers.get('access-control-allow-origin')).toBe(PREVIEW_ORIGIN);
  });

  it('is empty while the companion shows no code', async () => {
    const { fetchCode } = await startApi(false);
    expect((await fetchCode()).status).toBe(204);
  });

  it.each(FOREIGN_HEADERS)('refuses a request with the headers %j', async (headers) => {
    const { companion, fetchCode } = await startApi(false);
    companion.createOffer();
    expect((await fetchCode(headers)).status).toBe(403);
  });
});

describe('/preapproved-code', () => {
  it('pairs a phone without the owner', async () => {
    const { companion, fetchPreapprovedCode } = await startApi(true);
    const code = await (await fetchPreapprovedCode()).text();
    await pairWithCode(await openNodeClient(), code, async () => {});
    expect(companion.getState().devices).toHaveLength(1);
  });

  it('creates no code without --paired', async () => {
    const { companion, fetchPreapprovedCode } = await startApi(false);
    await fetchPreapprovedCode();
    expect(companion.getState().offer.type).toBe('none');
  });

  it.each(FOREIGN_HEADERS)('creates no code for a request with the headers %j', async (headers) => {
    const { companion, fetchPreapprovedCode } = await startApi(true);
    await fetchPreapprovedCode(headers);
    expect(companion.getState().offer.type).toBe('none');
  });

  it('leaves the decision on a later code to the owner', async () => {
    const { companion, fetchPreapprovedCode } = await startApi(true);
    await fetchPreapprovedCode();
    companion.createOffer();
    const pairing = pairWithCode(
      await openNodeClient(),
      companion.getState().offer.code,
      async () => {
        const approval = await waitUntil(
          'an approval is pending',
          () => companion.getState().approval,
        );
        companion.rejectDevice(approval.approvalId);
      },
    );
    await expect(pairing).rejects.toThrow('rejected');
  });
});
