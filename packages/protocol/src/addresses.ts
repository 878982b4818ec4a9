import ipaddr from 'ipaddr.js';

const PRIVATE_RANGES = new Set(['private', 'carrierGradeNat', 'linkLocal', 'uniqueLocal']);
const MAX_HOSTNAME_LENGTH = 253;
const HOSTNAME_LABEL = /^[a-z0-9]([a-z0-9-]{0,61}[a-z0-9])?$/i;

/** Whether `address` is a private IP literal or a `.local` name. False for anything malformed. */
export function isPrivateAddress(address: string): boolean {
  return isPrivateIpAddress(address) || isNameInDomain(address, 'local');
}

export function isPrivateIpAddress(address: string): boolean {
  return PRIVATE_RANGES.has(parseIpAddress(address)?.range() ?? '');
}

/** A `.local` or MagicDNS name. Only its private results may be dialled. */
export function isResolvableName(address: string): boolean {
  return isNameInDomain(address, 'local') || isNameInDomain(address, 'ts.net');
}

/** Whether the phone may store `address` for a host. */
export function isAllowedHostAddress(address: string): boolean {
  return isPrivateIpAddress(address) || isResolvableName(address);
}

/** Whether the host accepts a connection from `address`. */
export function isAllowedSourceAddress(address: string): boolean {
  return isPrivateIpAddress(address) || parseIpAddress(address)?.range() === 'loopback';
}

/** Removes what people type around an address: spaces, capitals, IPv6 brackets and a final dot. */
export function normalizeAddress(text: string): string {
  return text
    .replace(/\s/g, '')
    .toLowerCase()
    .replace(/^\[(.*)\]$/, '$1')
    .replace(/\.$/, '');
}

function parseIpAddress(address: string): ipaddr.IPv4 | ipaddr.IPv6 | null {
  // Octal, hexadecimal and shortened IPv4 forms are refused, because parsers disagree on them.
  if (ipaddr.IPv4.isValidFourPartDecimal(address)) return ipaddr.IPv4.parse(address);
  if (!ipaddr.IPv6.isValid(address)) return null;
  if (!address.includes('.')) return ipaddr.process(address);
  // ipaddr.js also reads "::10.0.0.1" as IPv4-mapped, which sockets do not.
  const mappedAddress = /^::ffff:([\d.]+)$/i.exec(address)?.[1];
  return mappedAddress === undefined ? null : parseIpAddress(mappedAddress);
}

function isNameInDomain(address: string, domain: string): boolean {
  const name = address.replace(/\.$/, '');
  return (
    name.length <= MAX_HOSTNAME_LENGTH &&
    name.split('.').every((label) => HOSTNAME_LABEL.test(label)) &&
    name.toLowerCase().endsWith(`.${domain}`)
  );
}
