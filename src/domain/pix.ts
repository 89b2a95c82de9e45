/** Pix keys and the static BR Code, as defined by the Banco Central do Brasil. */
import Big from 'big.js';

export const PIX_CURRENCY = 'BRL';

const MAXIMUM_KEY_LENGTH = 77;
const MAXIMUM_NAME_LENGTH = 25;
const MAXIMUM_CITY_LENGTH = 15;
const EMAIL_PATTERN = /^[a-z0-9.!#$&'*+/=?^_`{|}~-]+@[a-z0-9-]+(\.[a-z0-9-]+)+$/;
const RANDOM_KEY_PATTERN =
  /^([0-9a-f]{8})-?([0-9a-f]{4})-?([0-9a-f]{4})-?([0-9a-f]{4})-?([0-9a-f]{12})$/;
const MOBILE_NUMBER_PATTERN = /^(?:\+?55|0)?([1-9]{2}9\d{8})$/;
/** A bracketed area code, or a last group of four digits, which a CPF never has. */
const PHONE_PUNCTUATION_PATTERN = /[()]|[\s-]\d{4}$/;
const CPF_PUNCTUATION_PATTERN = /-\d{2}$/;

/** Modulo 11, with weights that rise from 2 at the right and restart after `maximumWeight`. */
function calculateCheckDigit(characters: string, maximumWeight: number): number {
  const sum = [...characters].reverse().reduce((total, character, index) => {
    const weight = 2 + (index % (maximumWeight - 1));
    // Letters of an alphanumeric CNPJ count by their ASCII code too.
    return total + (character.charCodeAt(0) - '0'.charCodeAt(0)) * weight;
  }, 0);
  return sum % 11 < 2 ? 0 : 11 - (sum % 11);
}

function hasValidCheckDigits(taxId: string, maximumWeight: number): boolean {
  const base = taxId.slice(0, -2);
  const withFirstDigit = base + calculateCheckDigit(base, maximumWeight);
  const expected = withFirstDigit + calculateCheckDigit(withFirstDigit, maximumWeight);
  return taxId === expected && new Set(taxId).size > 1;
}

function isCpf(text: string): boolean {
  return /^\d{11}$/.test(text) && hasValidCheckDigits(text, 11);
}

function isCnpj(text: string): boolean {
  return /^[0-9A-Z]{12}\d{2}$/.test(text) && hasValidCheckDigits(text, 9);
}

/**
 * The registered form of a typed CPF, CNPJ, mobile number, e-mail address or random key, or null.
 * Eleven unpunctuated digits are a CPF if their check digits hold, and otherwise a mobile number.
 */
export function normalizePixKey(text: string): string | null {
  const key = text.trim().toLowerCase();
  if (key.includes('@')) {
    return EMAIL_PATTERN.test(key) && key.length <= MAXIMUM_KEY_LENGTH ? key : null;
  }
  const randomKeyGroups = RANDOM_KEY_PATTERN.exec(key);
  if (randomKeyGroups) {
    return randomKeyGroups.slice(1).join('-');
  }
  const compactKey = key.replace(/[\s()./-]/g, '').toUpperCase();
  if (!PHONE_PUNCTUATION_PATTERN.test(key) && (isCpf(compactKey) || isCnpj(compactKey))) {
    return compactKey;
  }
  const mobileNumber = MOBILE_NUMBER_PATTERN.exec(compactKey)?.[1];
  return mobileNumber && !CPF_PUNCTUATION_PATTERN.test(key) ? `+55${mobileNumber}` : null;
}

/** CRC-16/CCITT-FALSE of an ASCII string, as four hexadecimal digits. */
export function calculateChecksum(payload: string): string {
  let crc = 0xffff;
  for (const character of payload) {
    crc ^= character.charCodeAt(0) << 8;
    for (let bit = 0; bit < 8; bit += 1) {
      crc = (crc & 0x8000 ? (crc << 1) ^ 0x1021 : crc << 1) & 0xffff;
    }
  }
  return crc.toString(16).toUpperCase().padStart(4, '0');
}

function encodeField(id: string, value: string): string {
  return id + String(value.length).padStart(2, '0') + value;
}

/** Field lengths count bytes, and many banks refuse anything but ASCII. */
function toAscii(text: string, maximumLength: number): string {
  return text
    .normalize('NFKD')
    .replace(/\s+/g, ' ')
    .replace(/[^ -~]/g, '')
    .trim()
    .slice(0, maximumLength)
    .trim();
}

interface PixCharge {
  key: string;
  name: string;
  city: string;
  /** In reais. Without it, the payer types the amount. */
  amount?: number;
}

/** The copy-and-paste code, which is also the QR code's content. Null if a field is unusable. */
export function createPixCode(charge: PixCharge): string | null {
  const key = normalizePixKey(charge.key);
  const name = toAscii(charge.name, MAXIMUM_NAME_LENGTH);
  const city = toAscii(charge.city, MAXIMUM_CITY_LENGTH);
  if (!key || !name || !city) {
    return null;
  }
  const payload = [
    encodeField('00', '01'), // Payload format
    encodeField('26', encodeField('00', 'br.gov.bcb.pix') + encodeField('01', key)),
    encodeField('52', '0000'), // No merchant category
    encodeField('53', '986'), // BRL in ISO 4217
    charge.amount ? encodeField('54', new Big(charge.amount).toFixed(2)) : '',
    encodeField('58', 'BR'),
    encodeField('59', name),
    encodeField('60', city),
    encodeField('62', encodeField('05', '***')), // No transaction id
    '6304', // The checksum covers its own id and length.
  ].join('');
  return payload + calculateChecksum(payload);
}
