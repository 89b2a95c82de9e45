/** Mono speech at these rates takes 22 MB for 90 minutes. */
export const AUDIO_SAMPLES_PER_SECOND = 16_000;
export const AUDIO_BITS_PER_SECOND = 32_000;
