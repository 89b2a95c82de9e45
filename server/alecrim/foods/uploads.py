"""Reads the uploaded file within its size limit.

An UploadFile parameter would store the whole body before authentication or any size check.
"""

from collections.abc import AsyncGenerator

from fastapi import Request
from python_multipart.exceptions import FormParserError
from starlette.datastructures import UploadFile
from starlette.formparsers import MultiPartException, MultiPartParser

from alecrim.errors import InvalidInputError, PayloadTooLargeError
from alecrim.foods.import_schemas import MAXIMUM_FILE_BYTES

MULTIPART_OVERHEAD_BYTES = 16 * 1024

UPLOAD_OPENAPI = {
    "requestBody": {
        "required": True,
        "content": {
            "multipart/form-data": {
                "schema": {
                    "type": "object",
                    "required": ["file"],
                    "properties": {"file": {"type": "string", "format": "binary"}},
                }
            }
        },
    }
}


def check_file_size(size_bytes: int) -> None:
    if size_bytes > MAXIMUM_FILE_BYTES:
        raise PayloadTooLargeError(f"file is larger than {MAXIMUM_FILE_BYTES} bytes")


async def stream_limited_body(request: Request) -> AsyncGenerator[bytes, None]:
    received_bytes = 0
    async for chunk in request.stream():
        received_bytes += len(chunk)
        check_file_size(received_bytes - MULTIPART_OVERHEAD_BYTES)
        yield chunk


async def read_uploaded_file(request: Request) -> bytes:
    if not request.headers.get("content-type", "").startswith("multipart/form-data"):
        raise InvalidInputError("The body must be multipart/form-data")
    check_file_size(int(request.headers.get("content-length", 0)) - MULTIPART_OVERHEAD_BYTES)
    parser = MultiPartParser(request.headers, stream_limited_body(request), max_files=1)
    try:
        form = await parser.parse()
    except (MultiPartException, FormParserError) as error:
        raise InvalidInputError("The multipart body is malformed") from error
    try:
        file = form.get("file")
        if not isinstance(file, UploadFile):
            raise InvalidInputError("The body has no file", fields={"file": "required"})
        content = await file.read()
    finally:
        await form.close()
    check_file_size(len(content))
    return content
