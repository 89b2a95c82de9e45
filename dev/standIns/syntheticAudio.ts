/** A tone with the rhythm of speech, which the server decodes and does not treat as silence. */
import { AUDIO_SAMPLES_PER_SECOND } from '../../src/constants/audio';

const TONE_HERTZ = 220;
const MINIMUM_FILE_SECONDS = 2;
/** WAV is uncompressed, so a longer segment is truncated to stay below the upload limit. */
const MAXIMUM_FILE_SECONDS = 10;
const HEADER_BYTE_COUNT = 44;
const BYTES_PER_SAMPLE = 2;

/** The tone's amplitude at `seconds`, from 0 to 1. */
export function getSyntheticLevel(seconds: number): number {
  return Math.abs(Math.sin(seconds * 2.3)) * (0.65 + 0.35 * Math.sin(seconds * 7.1));
}

function writeWavHeader(view: DataView): void {
  const writeText = (offset: number, text: string) =>
    new Uint8Array(view.buffer).set(new TextEncoder().encode(text), offset);
  writeText(0, 'RIFF');
  view.setUint32(4, view.byteLength - 8, true);
  writeText(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // Format chunk size.
  view.setUint16(20, 1, true); // PCM.
  view.setUint16(22, 1, true); // Channel count.
  view.setUint32(24, AUDIO_SAMPLES_PER_SECOND, true);
  view.setUint32(28, AUDIO_SAMPLES_PER_SECOND * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  writeText(36, 'data');
  view.setUint32(40, view.byteLength - HEADER_BYTE_COUNT, true);
}

export function synthesizeWavFile(fileName: string, milliseconds: number): File {
  const duration = Math.min(
    Math.max(milliseconds / 1000, MINIMUM_FILE_SECONDS),
    MAXIMUM_FILE_SECONDS,
  );
  const sampleCount = Math.floor(duration * AUDIO_SAMPLES_PER_SECOND);
  const view = new DataView(new ArrayBuffer(HEADER_BYTE_COUNT + sampleCount * BYTES_PER_SAMPLE));
  writeWavHeader(view);
  for (let index = 0; index < sampleCount; index += 1) {
    const seconds = index / AUDIO_SAMPLES_PER_SECOND;
    const sample = getSyntheticLevel(seconds) * Math.sin(2 * Math.PI * TONE_HERTZ * seconds);
    view.setInt16(HEADER_BYTE_COUNT + index * BYTES_PER_SAMPLE, sample * 16_000, true);
  }
  return new File([view], fileName, { type: 'audio/wav' });
}
