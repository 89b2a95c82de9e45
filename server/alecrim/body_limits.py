"""Request body limits. FastAPI buffers a body before it authenticates, so they apply first."""

import re
from collections import deque

from fastapi import Request
from fastapi.security.utils import get_authorization_scheme_param
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from alecrim.auth.tokens import decode_token
from alecrim.errors import ApiError, PayloadTooLargeError, UnauthorizedError, create_error_response

MAXIMUM_ANONYMOUS_BODY_BYTES = 16 * 1024
MAXIMUM_BODY_BYTES = 4 * 1024 * 1024
# These POST routes enforce their own, larger limits.
UPLOAD_PATH_PATTERN = re.compile(r"/consultations/[^/]+/audio|/foods/.+")


def has_valid_token(request: Request) -> bool:
    """Check the signature and the expiry only. The route also checks the device session."""
    _, token = get_authorization_scheme_param(request.headers.get("Authorization"))
    try:
        decode_token(request.app.state.services.settings, token, "access")
    except UnauthorizedError:
        return False
    return True


def create_refusal(path: str, is_authenticated: bool, maximum_bytes: int) -> ApiError:
    if is_authenticated or path.startswith("/auth/"):
        return PayloadTooLargeError(f"The request body exceeds {maximum_bytes} bytes")
    # The app treats 413 as final, whereas 401 makes it refresh the token and send the body again.
    return UnauthorizedError(f"A body over {maximum_bytes} bytes requires a valid access token")


def has_small_body(request: Request) -> bool:
    """Whether the headers fix the size within every limit; the server enforces Content-Length."""
    declared_size = request.headers.get("Content-Length", "0")
    return (
        "Transfer-Encoding" not in request.headers
        and declared_size.isdecimal()
        and int(declared_size) <= MAXIMUM_ANONYMOUS_BODY_BYTES
    )


async def read_body_messages(request: Request, maximum_bytes: int) -> deque[Message] | None:
    """Return None as soon as the declared or the received size exceeds maximum_bytes."""
    declared_size = request.headers.get("Content-Length", "")
    if declared_size.isdecimal() and int(declared_size) > maximum_bytes:
        return None
    messages: deque[Message] = deque()
    byte_count = 0
    while not messages or messages[-1].get("more_body"):
        messages.append(await request.receive())
        byte_count += len(messages[-1].get("body", b""))
        if byte_count > maximum_bytes:
            return None
    return messages


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or has_small_body(Request(scope)):
            await self.app(scope, receive, send)
            return
        request = Request(scope, receive)
        path = scope["path"].removeprefix(scope.get("root_path", ""))
        is_authenticated = has_valid_token(request)
        if is_authenticated and request.method == "POST" and UPLOAD_PATH_PATTERN.fullmatch(path):
            await self.app(scope, receive, send)
            return

        maximum_bytes = MAXIMUM_BODY_BYTES if is_authenticated else MAXIMUM_ANONYMOUS_BODY_BYTES
        messages = await read_body_messages(request, maximum_bytes)
        if messages is None:
            error = create_refusal(path, is_authenticated, maximum_bytes)
            await create_error_response(error.status_code, error.body)(scope, receive, send)
            return

        async def replay_messages() -> Message:
            return messages.popleft() if messages else await receive()

        await self.app(scope, replay_messages, send)
