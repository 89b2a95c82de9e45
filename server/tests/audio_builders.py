"""Synthetic recordings in the formats that the app uploads."""

import io

import av
import numpy as np

from alecrim.transcription.decoding import SAMPLE_RATE

# Container format and codec by file type.
ENCODINGS = {
    "m4a": ("ipod", "aac"),
    "adts": ("adts", "aac"),
    "wav": ("wav", "pcm_s16le"),
    "webm": ("webm", "libopus"),
}


def build_tone(duration_seconds):
    times = np.arange(int(duration_seconds * SAMPLE_RATE)) / SAMPLE_RATE
    return (8000 * np.sin(2 * np.pi * 440 * times)).astype(np.int16)


def build_silence(duration_seconds):
    return np.zeros(int(duration_seconds * SAMPLE_RATE), dtype=np.int16)


def write_audio(output, samples, file_type, container_options=None):
    container_format, codec = ENCODINGS[file_type]
    with av.open(output, "w", container_format, container_options=container_options) as container:
        stream = container.add_stream(codec, rate=SAMPLE_RATE, layout="mono")
        frame = av.AudioFrame.from_ndarray(samples[np.newaxis], format="s16", layout="mono")
        frame.sample_rate = SAMPLE_RATE
        container.mux(stream.encode(frame))
        container.mux(stream.encode(None))


def encode_audio(samples, file_type):
    output = io.BytesIO()
    write_audio(output, samples, file_type)
    return output.getvalue()
