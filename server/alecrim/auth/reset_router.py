"""The password reset request, and the page that its link opens."""

from datetime import timedelta
from pathlib import Path
from typing import Annotated, Literal

from fastapi import APIRouter, Form, Query
from fastapi.responses import FileResponse, HTMLResponse
from jinja2 import Environment, PackageLoader

from alecrim.auth.passwords import hash_password
from alecrim.auth.reset_service import find_reset_user, replace_password
from alecrim.auth.reset_texts import RESET_TEXTS
from alecrim.auth.schemas import (
    MAXIMUM_PASSWORD_BYTES,
    MINIMUM_PASSWORD_LENGTH,
    Language,
    ResetRequest,
)
from alecrim.auth.tasks import SEND_RESET_MAIL_TASK
from alecrim.rate_limits.service import ClientAddress, RateLimit, record_attempt
from alecrim.services import AppServices, Services

router = APIRouter(prefix="/auth/reset", tags=["auth"])

RESET_LIMIT_PER_EMAIL = RateLimit("reset_per_email", 5, timedelta(hours=1))
RESET_LIMIT_PER_ADDRESS = RateLimit("reset_per_address", 30, timedelta(hours=1))
TEMPLATES = Environment(loader=PackageLoader("alecrim.auth"), autoescape=True)
FONT_PATH = Path(__file__).parent / "templates" / "Literata-Regular.ttf"
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; font-src 'self'; form-action 'self'; "
        "frame-ancestors 'none'"
    ),
}

PageState = Literal["form", "done", "expired"]
ResetToken = Annotated[str, Query(max_length=200)]


def render_page(state: PageState, language: Language, error_key: str | None = None) -> HTMLResponse:
    html = TEMPLATES.get_template("reset_page.html").render(
        state=state, language=language, texts=RESET_TEXTS[language], error_key=error_key
    )
    status_code = 410 if state == "expired" else 422 if error_key else 200
    return HTMLResponse(html, status_code, PAGE_HEADERS)


def is_token_usable(services: Services, token: str) -> bool:
    with services.database.begin_read() as session:
        return find_reset_user(session, token) is not None


@router.post("", status_code=204)
def request_reset(body: ResetRequest, services: AppServices, address: ClientAddress) -> None:
    record_attempt(services, RESET_LIMIT_PER_ADDRESS, address)
    record_attempt(services, RESET_LIMIT_PER_EMAIL, body.email)
    services.jobs.enqueue_job(SEND_RESET_MAIL_TASK, body.email, body.language)


@router.get("/page", response_class=HTMLResponse)
def show_reset_page(
    services: AppServices, token: ResetToken = "", language: Language = "en"
) -> HTMLResponse:
    return render_page("form" if is_token_usable(services, token) else "expired", language)


@router.post("/page", response_class=HTMLResponse)
def submit_reset_page(
    services: AppServices,
    password: Annotated[str, Form()] = "",
    token: ResetToken = "",
    language: Language = "en",
) -> HTMLResponse:
    if not is_token_usable(services, token):
        return render_page("expired", language)
    if len(password) < MINIMUM_PASSWORD_LENGTH:
        return render_page("form", language, "too_short")
    if len(password.encode()) > MAXIMUM_PASSWORD_BYTES:
        return render_page("form", language, "too_long")
    password_hash = hash_password(services.settings, password)
    with services.database.begin_write() as session:
        user = find_reset_user(session, token)
        if user is None:
            return render_page("expired", language)
        replace_password(session, user, password_hash)
    return render_page("done", language)


@router.get("/font", response_class=FileResponse)
def get_page_font() -> FileResponse:
    return FileResponse(FONT_PATH, headers={"Cache-Control": "max-age=31536000"})
