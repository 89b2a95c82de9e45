/** `Buffer` converts UTF-8 in a JavaScript loop, which is slow on Hermes. These calls are native. */
import { bufferToString, stringToBuffer } from 'react-native-quick-crypto';

export function encodeTextAsBase64(text: string): string {
  return bufferToString(stringToBuffer(text, 'utf8'), 'base64');
}

export function decodeUtf8(bytes: Uint8Array): string {
  const { buffer, byteOffset, byteLength } = bytes;
  return bufferToString(buffer as ArrayBuffer, 'utf8', byteOffset, byteOffset + byteLength);
}
