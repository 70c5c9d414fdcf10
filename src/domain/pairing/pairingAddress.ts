import ipaddr from 'ipaddr.js';
import { acceptInput, rejectInput, type ParseResult } from './parseResult';
import { CODE_LENGTH } from './protocol';

export interface PairingAddress {
  /** An IPv4 address in dotted decimal form. */
  host: string;
  port: number;
}

const MAX_PORT = 65535;
const MAX_INPUT_LENGTH = 200;
const LOCAL_RANGES = ['private', 'loopback'];
const EXAMPLE_ADDRESS = '192.168.1.20:50123';

/** Returns true for a private (RFC 1918) or loopback IPv4 address in dotted decimal form. */
export function isLocalHost(host: string): boolean {
  return (
    ipaddr.IPv4.isValidFourPartDecimal(host) &&
    LOCAL_RANGES.includes(ipaddr.IPv4.parse(host).range())
  );
}

export function formatAddress({ host, port }: PairingAddress): string {
  return `${host}:${port}`;
}

/** Maps full-width and Arabic-Indic digits to ASCII, and removes invisible format characters. */
function normaliseInput(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, digit => String(digit.charCodeAt(0) & 0xf))
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, '')
    .trim();
}

/** Validates a host and port that are already in canonical form. */
export function validateAddress(host: string, portText: string): ParseResult<PairingAddress> {
  const port = Number(portText);
  if (!ipaddr.IPv4.isValidFourPartDecimal(host)) {
    return rejectInput(
      `The address starts with four numbers from 0 to 255, like ${EXAMPLE_ADDRESS}`,
    );
  }
  if (!isLocalHost(host)) {
    return rejectInput('That address is not on a local network');
  }
  if (portText === '') {
    return rejectInput(`Add the port after a colon, like ${EXAMPLE_ADDRESS}`);
  }
  if (!/^\d+$/.test(portText) || port < 1 || port > MAX_PORT) {
    return rejectInput(`The port after the colon is a number from 1 to ${MAX_PORT}`);
  }
  return acceptInput({ host, port });
}

/** Parses `host:port` as typed or pasted. Zero-padded octets are decimal, never octal. */
export function parseTypedAddress(text: string): ParseResult<PairingAddress> {
  if (text.length > MAX_INPUT_LENGTH) {
    return rejectInput(`That is too long for an address. It looks like ${EXAMPLE_ADDRESS}`);
  }
  const authority = normaliseInput(text)
    .toLowerCase()
    .replace(/^(ws|http)s?\s*:\s*\/\/\s*|[\s/.]+$/g, '')
    .replace(/\s*[.,\u3002]\s*/g, '.')
    .replace(/^localhost\b/, '127.0.0.1');
  if (authority === '') {
    return rejectInput('Enter the address shown on the phone');
  }
  const [host, ...portParts] = authority
    .split(authority.includes(':') ? ':' : /\s+/)
    .map(part => part.replace(/\s/g, ''));
  return validateAddress(host.replace(/\b0+(?=\d)/g, ''), portParts.join(':'));
}

/** Parses the one-time code, which may be grouped with spaces or dashes. */
export function parseTypedCode(text: string): ParseResult<string> {
  const code = normaliseInput(text).replace(/[\s\u2010-\u2015-]/g, '');
  if (code === '') {
    return rejectInput('Enter the code shown on the phone');
  }
  if (/\D/.test(code)) {
    return rejectInput('The code has digits only');
  }
  if (code.length !== CODE_LENGTH) {
    return rejectInput(`The code has ${CODE_LENGTH} digits, and this one has ${code.length}`);
  }
  return acceptInput(code);
}
