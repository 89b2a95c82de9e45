/** react-native-quick-crypto: Node's crypto API, and two conversions of its own. */
import { Buffer } from 'node:buffer';

export { createCipheriv, createDecipheriv, pbkdf2, randomBytes } from 'node:crypto';
export { Buffer };

export function stringToBuffer(text: string, encoding: BufferEncoding): ArrayBuffer {
  return new Uint8Array(Buffer.from(text, encoding)).buffer;
}

export function bufferToString(
  buffer: ArrayBuffer,
  encoding: BufferEncoding,
  start?: number,
  end?: number,
): string {
  return Buffer.from(buffer).toString(encoding, start, end);
}
