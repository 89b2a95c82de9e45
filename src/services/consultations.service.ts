import type { UploadPart } from '../adapters/audioFiles';
import type { Language } from '../i18n/languages';
import type { Consultation } from '../types/records';
import type { HttpClient } from './httpClient';

export interface AudioUpload {
  consultationId: string;
  language: Language;
  /** In recording order. */
  segments: UploadPart[];
  /** The request has no timeout of its own; the caller aborts it. */
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress(fraction: number): void;
}

/** Starts the transcription, or retries a failed one. Otherwise the server changes nothing. */
export function uploadAudio(api: HttpClient, upload: AudioUpload): Promise<Consultation> {
  const data = new FormData();
  data.append('language', upload.language);
  // React Native's FormData also takes a file descriptor where the standard one takes a Blob.
  upload.segments.forEach(segment => data.append('segments', segment as Blob));
  return api.sendRequest({
    method: 'POST',
    url: `/consultations/${upload.consultationId}/audio`,
    data,
    // Without it axios sends its URL-encoded default, which Android refuses for a multipart body.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: 0,
    signal: upload.signal,
    onUploadProgress: ({ progress = 0 }) => upload.onProgress(progress),
  });
}
