import { z } from 'zod';

import { decodeUtf8, encodeUtf8 } from '../bytes';
import { ProtocolError } from '../protocol-error';
import { hostMessageSchema, type HostMessage } from './host-messages';
import { helloSchema, phoneMessageSchema, type Hello, type PhoneMessage } from './phone-messages';

const envelopeSchema = z.object({ t: z.string() });
const PHONE_MESSAGE_TYPES = new Set<string>(
  phoneMessageSchema.options.map((option) => option.shape.t.value),
);
const HOST_MESSAGE_TYPES = new Set<string>(
  hostMessageSchema.options.map((option) => option.shape.t.value),
);

export function encodeMessage(message: Hello | PhoneMessage | HostMessage): Uint8Array {
  return encodeUtf8(JSON.stringify(message));
}

export function decodeHello(payload: Uint8Array): Hello {
  return validateJson(helloSchema, parseJson(payload));
}

/** Returns null for an unknown type. Throws `ProtocolError` for a malformed message. */
export function decodePhoneMessage(payload: Uint8Array): PhoneMessage | null {
  return decodeKnownMessage(phoneMessageSchema, PHONE_MESSAGE_TYPES, payload);
}

/** Returns null for an unknown type. Throws `ProtocolError` for a malformed message. */
export function decodeHostMessage(payload: Uint8Array): HostMessage | null {
  return decodeKnownMessage(hostMessageSchema, HOST_MESSAGE_TYPES, payload);
}

function decodeKnownMessage<Message>(
  schema: z.ZodType<Message>,
  knownTypes: ReadonlySet<string>,
  payload: Uint8Array,
): Message | null {
  const json = parseJson(payload);
  const envelope = validateJson(envelopeSchema, json);
  return knownTypes.has(envelope.t) ? validateJson(schema, json) : null;
}

function parseJson(payload: Uint8Array): unknown {
  try {
    return JSON.parse(decodeUtf8(payload));
  } catch {
    // The original error quotes the payload, which must not reach a log.
    throw new ProtocolError(`Message of ${payload.length} bytes is not UTF-8 JSON`);
  }
}

function validateJson<Message>(schema: z.ZodType<Message>, json: unknown): Message {
  const result = schema.safeParse(json);
  if (!result.success) {
    throw new ProtocolError(
      `Message has an invalid field "${result.error.issues[0]?.path.join('.')}"`,
    );
  }
  return result.data;
}
