import { z } from 'zod';

import { isAllowedHostAddress } from './addresses';
import { MAX_ADDRESS_COUNT, PROTOCOL_VERSION } from './limits';
import { displayNameSchema } from './messages/common';

/** The capacity of the largest QR code in byte mode. */
const MAX_OFFER_LENGTH = 2953;

/** 32 bytes in canonical base64, so that equal keys are equal strings. */
export const base64KeySchema = z.string().regex(/^[A-Za-z0-9+/]{42}[AEIMQUYcgkosw048]=$/);

const versionedOfferSchema = z.object({ v: z.int(), hostPublicKey: z.string() });

const pairingOfferSchema = z.object({
  v: z.literal(PROTOCOL_VERSION),
  hostId: z.string().regex(/^[\w-]{1,64}$/),
  hostName: displayNameSchema,
  addresses: z.array(z.string()),
  port: z.int().min(1).max(65_535),
  hostPublicKey: base64KeySchema,
  nonce: z.string().min(1).max(64),
  /** Seconds since the Unix epoch. */
  expiresAt: z.number(),
});

/** The content of the QR code, as JSON. */
export type PairingOffer = z.infer<typeof pairingOfferSchema>;

export type OfferResult =
  | { type: 'valid'; offer: PairingOffer }
  | { type: 'invalid'; reason: 'notOurCode' | 'newerVersion' | 'expired' | 'publicAddress' };

/** Validates scanned text. A valid offer keeps its private addresses only. */
export function parsePairingOffer(text: string, nowEpochMs: number): OfferResult {
  const json = parseJson(text);
  const version = versionedOfferSchema.safeParse(json).data?.v ?? 0;
  if (version > PROTOCOL_VERSION) return { type: 'invalid', reason: 'newerVersion' };

  const offer = pairingOfferSchema.safeParse(json).data;
  if (!offer) return { type: 'invalid', reason: 'notOurCode' };

  const addresses = selectHostAddresses(offer.addresses);
  if (addresses.length === 0) return { type: 'invalid', reason: 'publicAddress' };
  if (nowEpochMs >= offer.expiresAt * 1000) return { type: 'invalid', reason: 'expired' };
  return { type: 'valid', offer: { ...offer, addresses } };
}

/** Keeps the first `MAX_ADDRESS_COUNT` distinct addresses that the phone may store. */
export function selectHostAddresses(addresses: readonly string[]): string[] {
  return [...new Set(addresses.filter(isAllowedHostAddress))].slice(0, MAX_ADDRESS_COUNT);
}

function parseJson(text: string): unknown {
  if (text.length > MAX_OFFER_LENGTH) return null;
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
