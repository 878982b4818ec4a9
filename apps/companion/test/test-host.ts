import { encodeBase64, generateKeyPair } from '@remote-mac/protocol';
import { onTestFinished, vi } from 'vitest';

import { PHONE_DECODER_LIMITS } from '../../../dev/fakes/client/recording-sink';
import { MemorySecretStore } from '../../../dev/fakes/companion/memory-secret-store';
import { connectProtocolPhone } from '../../../dev/fakes/companion/protocol-phone';
import { startTestCompanion } from '../../../dev/fakes/companion/start-test-companion';
import { FakeClock } from '../../../dev/fakes/fake-clock';
import { nodeCryptoProvider } from '../../../dev/fakes/node-crypto-provider';
import { waitUntil } from '../../../dev/fakes/wait-until';

/** The link and the video pace themselves on the clock, so each poll advances it by this much. */
const CLOCK_STEP_MS = 1;

/** A low resolution keeps the encoder cheap. */
export const DISPLAY = {
  viewportSize: { width: 390, height: 760 },
  pixelsPerPoint: 0.25,
  decoderLimits: PHONE_DECODER_LIMITS,
  shouldResizeWindow: false,
};

export function createKeyPair() {
  return generateKeyPair(nodeCryptoProvider);
}

export function getPublicKey(phone) {
  return encodeBase64(phone.keyPair.publicKey);
}

/** Makes calls of `object[method]` wait until `resumeCalls`, which also runs when the test ends. */
export function suspendCalls(object, method) {
  const original = object[method].bind(object);
  let resumeCalls;
  const resumed = new Promise((resolve) => (resumeCalls = resolve));
  const spy = vi.spyOn(object, method).mockImplementation(async (...parameters) => {
    await resumed;
    return original(...parameters);
  });
  onTestFinished(() => resumeCalls());
  return { spy, resumeCalls };
}

/** A real companion on `FakeDesktop` and `FakeClock`, and the steps that phones take against it. */
class TestHost {
  private nextRequestId = 1;

  constructor(testCompanion, clock) {
    Object.assign(this, testCompanion, { clock });
  }

  get state() {
    return this.companion.getState();
  }

  waitUntil(description, getValue) {
    return waitUntil(description, async () => {
      await this.clock.advanceTime(CLOCK_STEP_MS);
      return getValue();
    });
  }

  /** Each due timer fires once, so a live connection misses at most one heartbeat. */
  async jumpTime(durationMs) {
    this.clock.skipTime(durationMs);
    await this.clock.advanceTime(0);
  }

  createNonce() {
    this.companion.createOffer();
    return JSON.parse(this.state.offer.code).nonce;
  }

  /** Resolves once the host has sent its first `authentication`. */
  async connectPhone({ keyPair = createKeyPair(), ...fields } = {}) {
    const hello = { t: 'hello', deviceId: 'k3Fz9', displayName: 'Work phone', model: 'Pixel 10' };
    const phone = await connectProtocolPhone(this.companion.port, keyPair, { ...hello, ...fields });
    await this.waitForMessage(phone, 'authentication');
    return phone;
  }

  async pairPhone(fields = {}) {
    const phone = await this.connectPhone({ ...fields, nonce: this.createNonce() });
    await this.companion.approveDevice(this.state.approval.approvalId);
    await this.waitForMessage(phone, 'host.status');
    return phone;
  }

  /** The latest message of `type` that `isMatch` accepts. */
  waitForMessage(phone, type, isMatch = () => true) {
    return this.waitUntil(`${type} arrives`, () => phone.listMessages(type).findLast(isMatch));
  }

  waitForClose(phone) {
    return this.waitUntil('the connection closes', () => phone.isClosed);
  }

  waitForClosedCapture() {
    return this.waitUntil('the capture closes', () => this.desktop.openCaptureCount === 0);
  }

  sendRequest(phone, message) {
    const requestId = this.nextRequestId++;
    phone.sendMessage({ ...message, requestId });
    return this.waitUntil(`${message.t} is answered`, () =>
      phone.messages.find((reply) => reply.requestId === requestId),
    );
  }

  createStartMessage({ window = this.desktop.editor, ...fields } = {}) {
    const { windowId } = window;
    return { t: 'session.start', windowId, isUserSelection: true, display: DISPLAY, ...fields };
  }

  requestSession(phone, fields) {
    return this.sendRequest(phone, this.createStartMessage(fields));
  }

  /** Resolves with the session id after the first frame. */
  async startSession(phone, fields) {
    const frameCount = phone.frames.length;
    const { sessionId } = await this.requestSession(phone, fields);
    await this.waitForKeyframe(phone, frameCount);
    return sessionId;
  }

  waitForKeyframe(phone, firstIndex = 0) {
    return this.waitUntil('a keyframe arrives', () =>
      phone.frames.slice(firstIndex).find((frame) => frame.isKeyframe),
    );
  }

  /** Sends `messages`, and resolves when the input queue has run or discarded them. */
  async sendInput(phone, ...messages) {
    for (const message of messages) phone.sendMessage(message);
    await this.sendRequest(phone, { t: 'clip.get' });
  }

  /** Resolves when the host has received everything that `phone` sent on the control channel. */
  async waitForRoundTrip(phone) {
    await this.sendRequest(phone, { t: 'list' });
  }

  async dropConnection(phone) {
    phone.socket.terminate();
    await this.waitUntil('the host notices', () => this.state.session.status === 'disconnected');
  }
}

export async function startTestHost(overrides = {}) {
  const clock = overrides.clock ?? new FakeClock();
  const options = { secretStore: new MemorySecretStore(), ...overrides, clock };
  const testCompanion = await startTestCompanion(options);
  onTestFinished(() => testCompanion.close());
  return new TestHost(testCompanion, clock);
}

/** A paired phone that streams the editor, whose document is empty. */
export async function startStreamingHost(sessionFields, overrides) {
  const host = await startTestHost(overrides);
  host.desktop.editor.setText('');
  const phone = await host.pairPhone();
  const sessionId = await host.startSession(phone, sessionFields);
  return { host, phone, sessionId, desktop: host.desktop };
}
