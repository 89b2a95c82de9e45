"""Background jobs for accounts."""

from urllib.parse import urlencode

from alecrim.auth.reset_service import create_reset_token
from alecrim.auth.reset_texts import RESET_TEXTS
from alecrim.auth.schemas import Language
from alecrim.auth.service import find_user_by_email
from alecrim.mail import send_mail
from alecrim.services import Services

SEND_RESET_MAIL_TASK = "auth.send_reset_mail"


def send_reset_mail(services: Services, email: str, language: Language) -> None:
    """Look the address up here, so that the request is the same for an unknown one."""
    with services.database.begin_write() as session:
        user = find_user_by_email(session, email)
        if user is None:
            return
        token = create_reset_token(session, user)
    public_url = str(services.settings.public_url).rstrip("/")
    link = f"{public_url}/auth/reset/page?{urlencode({'token': token, 'language': language})}"
    texts = RESET_TEXTS[language]
    send_mail(services.settings, email, texts["mail_subject"], texts["mail_body"].format(link=link))


def register_auth_tasks(services: Services) -> None:
    def run_send_reset_mail(email: str, language: Language) -> None:
        send_reset_mail(services, email, language)

    services.jobs.celery_app.task(
        run_send_reset_mail,
        name=SEND_RESET_MAIL_TASK,
        shared=False,
        autoretry_for=(OSError,),
        retry_backoff=5,
        max_retries=6,
    )
