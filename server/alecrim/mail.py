"""Outgoing mail over SMTP."""

import ipaddress
import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from urllib.parse import unquote

from alecrim.settings import Settings

SMTP_TIMEOUT_SECONDS = 20


def is_loopback_host(host: str) -> bool:
    try:
        return ipaddress.ip_address(host).is_loopback
    except ValueError:
        return host == "localhost"


def send_mail(settings: Settings, recipient: str, subject: str, text: str) -> None:
    """Send a plain-text message. Any host outside loopback must offer verified TLS."""
    message = EmailMessage()
    message["From"] = settings.mail_sender or f"Alecrim <no-reply@{settings.public_url.host}>"
    message["To"] = recipient
    message["Subject"] = subject
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=settings.public_url.host)
    message.set_content(text)

    url = settings.smtp_url
    host = (url.host or "").strip("[]")
    tls_context = ssl.create_default_context()
    has_implicit_tls = url.scheme == "smtps"
    connection = (
        smtplib.SMTP_SSL(host, url.port or 465, timeout=SMTP_TIMEOUT_SECONDS, context=tls_context)
        if has_implicit_tls
        else smtplib.SMTP(host, url.port or 587, timeout=SMTP_TIMEOUT_SECONDS)
    )
    with connection:
        if not has_implicit_tls and not is_loopback_host(host):
            connection.starttls(context=tls_context)
        if url.username:
            connection.login(unquote(url.username), unquote(url.password or ""))
        connection.send_message(message)
