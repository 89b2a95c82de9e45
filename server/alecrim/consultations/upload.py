"""Streams a multipart audio upload to disk.

FastAPI's form parameters are not used: they spool the whole body to a temporary directory before
the request is authenticated.
"""

from collections.abc import AsyncIterator
from contextlib import AsyncExitStack
from dataclasses import dataclass
from pathlib import Path
from typing import cast, get_args

import aiofiles
import aiofiles.os
from fastapi import Request
from python_multipart.exceptions import MultipartParseError
from python_multipart.multipart import MultipartParser, parse_options_header
from starlette.requests import ClientDisconnect

from alecrim.auth.schemas import Language
from alecrim.consultations.audio_store import get_segment_path
from alecrim.errors import InvalidInputError, PayloadTooLargeError

MAXIMUM_SEGMENT_COUNT = 1000
MAXIMUM_LANGUAGE_BYTES = 16


@dataclass(frozen=True)
class PartStart:
    field_name: bytes


class MultipartReader:
    """Turns the callbacks of MultipartParser into events: a PartStart, then that part's bytes."""

    def __init__(self, boundary: bytes) -> None:
        self.is_complete = False
        self._events: list[PartStart | bytes] = []
        self._header_name = b""
        self._header_value = b""
        self._field_name = b""
        self._parser = MultipartParser(
            boundary,
            {
                "on_header_field": self._append_header_name,
                "on_header_value": self._append_header_value,
                "on_header_end": self._finish_header,
                "on_headers_finished": self._start_part,
                "on_part_data": self._append_part_data,
                "on_end": self._finish_body,
            },
        )

    def parse_block(self, block: bytes) -> list[PartStart | bytes]:
        self._events = []
        self._parser.write(block)
        return self._events

    def _append_header_name(self, data: bytes, start: int, end: int) -> None:
        self._header_name += data[start:end]

    def _append_header_value(self, data: bytes, start: int, end: int) -> None:
        self._header_value += data[start:end]

    def _finish_header(self) -> None:
        if self._header_name.lower() == b"content-disposition":
            self._field_name = parse_options_header(self._header_value)[1].get(b"name", b"")
        self._header_name = self._header_value = b""

    def _start_part(self) -> None:
        self._events.append(PartStart(self._field_name))
        self._field_name = b""

    def _append_part_data(self, data: bytes, start: int, end: int) -> None:
        self._events.append(data[start:end])

    def _finish_body(self) -> None:
        self.is_complete = True


def check_body_size(byte_count: int, maximum_bytes: int) -> None:
    if byte_count > maximum_bytes:
        raise PayloadTooLargeError(f"The request body exceeds {maximum_bytes} bytes")


async def read_multipart_events(
    request: Request, maximum_bytes: int
) -> AsyncIterator[PartStart | bytes]:
    check_body_size(int(request.headers.get("content-length", 0)), maximum_bytes)
    media_type, options = parse_options_header(request.headers.get("content-type"))
    boundary = options.get(b"boundary", b"")
    if media_type != b"multipart/form-data" or not 0 < len(boundary) <= 70:
        raise InvalidInputError("Content-Type must be multipart/form-data with a boundary")

    reader = MultipartReader(boundary)
    byte_count = 0
    try:
        async for block in request.stream():
            byte_count += len(block)
            check_body_size(byte_count, maximum_bytes)
            for event in reader.parse_block(block):
                yield event
    except (MultipartParseError, ClientDisconnect) as error:
        raise InvalidInputError("The multipart body is malformed or incomplete") from error
    if not reader.is_complete:
        raise InvalidInputError("The multipart body has no closing boundary")


def parse_language(value: bytes) -> Language:
    language = value.decode(errors="replace")
    if language not in get_args(Language):
        raise InvalidInputError("language must be en or pt-BR", fields={"language": "invalid"})
    return cast(Language, language)


async def store_upload(request: Request, job_directory: Path, maximum_bytes: int) -> Language:
    """Write the `segments` parts to job_directory in order and return the `language` part."""
    await aiofiles.os.makedirs(job_directory, mode=0o700)
    language = b""
    field_name = b""
    segment_count = 0
    async with AsyncExitStack() as open_files:
        async for event in read_multipart_events(request, maximum_bytes):
            if isinstance(event, PartStart):
                await open_files.aclose()
                field_name = event.field_name
                if field_name == b"segments":
                    if segment_count == MAXIMUM_SEGMENT_COUNT:
                        raise PayloadTooLargeError(f"More than {MAXIMUM_SEGMENT_COUNT} segments")
                    path = get_segment_path(job_directory, segment_count)
                    segment_file = await open_files.enter_async_context(aiofiles.open(path, "wb"))
                    segment_count += 1
                elif field_name != b"language" or language:
                    raise InvalidInputError("The body takes one language part and segments parts")
            elif field_name == b"segments":
                await segment_file.write(event)
            else:
                language = (language + event)[:MAXIMUM_LANGUAGE_BYTES]
    if segment_count == 0:
        raise InvalidInputError("The body has no segments part", fields={"segments": "missing"})
    return parse_language(language)
