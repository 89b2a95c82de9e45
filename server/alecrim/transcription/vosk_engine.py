"""Vosk, bound through the functions of vosk_api.h."""

import json
import wave
from functools import cached_property
from pathlib import Path
from typing import Any

from cffi import FFI

from alecrim.transcription.transcriber import TranscriptionError

BLOCK_FRAME_COUNT = 4000
WARNING_LOG_LEVEL = -1

ffi = FFI()
ffi.cdef("""
    typedef struct VoskModel VoskModel;
    typedef struct VoskRecognizer VoskRecognizer;
    void vosk_set_log_level(int log_level);
    VoskModel *vosk_model_new(const char *model_path);
    VoskRecognizer *vosk_recognizer_new(VoskModel *model, float sample_rate);
    int vosk_recognizer_accept_waveform(VoskRecognizer *recognizer, const char *data, int length);
    const char *vosk_recognizer_result(VoskRecognizer *recognizer);
    const char *vosk_recognizer_final_result(VoskRecognizer *recognizer);
    void vosk_recognizer_free(VoskRecognizer *recognizer);
""")


def parse_result(result: Any) -> str:
    return str(json.loads(ffi.string(result))["text"])


class VoskEngine:
    """Loads the library and the model on first use, so only processes that transcribe hold them."""

    def __init__(self, library_path: Path, model_directory: Path) -> None:
        self._library_path = library_path
        self._model_directory = model_directory

    @cached_property
    def _library(self) -> Any:
        try:
            library = ffi.dlopen(str(self._library_path))
        except OSError as error:
            raise TranscriptionError("engine_error", str(error)) from error
        library.vosk_set_log_level(WARNING_LOG_LEVEL)
        return library

    @cached_property
    def _model(self) -> Any:
        model = self._library.vosk_model_new(bytes(self._model_directory))
        if model == ffi.NULL:
            raise TranscriptionError("engine_error", f"No Vosk model in {self._model_directory}")
        return model

    def recognize_speech(self, wav_path: Path) -> list[str]:
        library = self._library
        utterances = []
        with wave.open(str(wav_path)) as audio, self._create_recognizer(audio) as recognizer:
            while block := audio.readframes(BLOCK_FRAME_COUNT):
                # 1: an utterance has ended. 0: it continues. -1: an exception occurred.
                state = library.vosk_recognizer_accept_waveform(recognizer, block, len(block))
                if state < 0:
                    raise TranscriptionError("engine_error", "Vosk rejected the waveform")
                if state == 1:
                    utterances.append(parse_result(library.vosk_recognizer_result(recognizer)))
            utterances.append(parse_result(library.vosk_recognizer_final_result(recognizer)))
        return [utterance for utterance in utterances if utterance]

    def _create_recognizer(self, audio: wave.Wave_read) -> Any:
        """Return a pointer that is freed at the end of a `with` block."""
        recognizer = self._library.vosk_recognizer_new(self._model, audio.getframerate())
        if recognizer == ffi.NULL:
            raise TranscriptionError("engine_error", "vosk_recognizer_new returned NULL")
        return ffi.gc(recognizer, self._library.vosk_recognizer_free)
